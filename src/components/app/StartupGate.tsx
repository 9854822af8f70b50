import { hideAsync } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryFallback } from '@/components/ui/QueryFallback';
import { useAppFonts } from '@/hooks/ui/useAppFonts';
import { retryDiaryQueries } from '@/hooks/useDiaryQuery';
import { useDiaryStoreSync, type DiaryFailure } from '@/hooks/useDiaryStoreSync';

import { FailureScreen } from './FailureScreen';

const FAILURE_TEXTS: Record<DiaryFailure, { title: string; message: string }> = {
  unreadable: {
    title: "Couldn't open your diary",
    message:
      'Nothing has been changed or deleted. If this keeps happening, free up some storage and restart your phone.',
  },
  newerVersion: {
    title: 'Update Sodiary to open your diary',
    message: 'It was saved by a newer version of the app. Nothing has been changed or deleted.',
  },
};

/** Keeps the splash screen up until the fonts and the diary have loaded. */
export function StartupGate({ children }: { children: ReactNode }) {
  const areFontsLoaded = useAppFonts();
  const { isLoaded, failure } = useDiaryStoreSync();
  const isReady = areFontsLoaded && isLoaded;

  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  if (!areFontsLoaded || (!isLoaded && !failure)) return <QueryFallback status="loading" />;
  return (
    <>
      {/* After a later failure the screens stay mounted, so that Retry preserves form state. */}
      {isLoaded && <View style={failure ? styles.hidden : styles.visible}>{children}</View>}
      {failure && <FailureScreen {...FAILURE_TEXTS[failure]} onRetry={retryDiaryQueries} />}
    </>
  );
}

const styles = StyleSheet.create({ visible: { flex: 1 }, hidden: { display: 'none' } });
