import { hideAsync } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryFallback } from '@/components/ui/QueryFallback';
import { useRetryReads } from '@/hooks/queries/screenQuery';
import { useSettingsQuery } from '@/hooks/queries/settings';
import { useCurrentTargetSync, useTargetsQuery } from '@/hooks/queries/targets';
import { useAppFonts } from '@/hooks/ui/useAppFonts';
import { isNewerDatabaseError } from '@/repositories/diaryRepository';

import { FailureScreen } from './FailureScreen';

const FAILURE_TEXTS = {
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
  const retryReads = useRetryReads();
  const targetsQuery = useTargetsQuery();
  const queries = [targetsQuery, useSettingsQuery()];
  useCurrentTargetSync(targetsQuery.data);
  const isLoaded = queries.every(({ data }) => data !== undefined);
  const failure = queries.find(({ isError }) => isError);
  const isReady = areFontsLoaded && isLoaded;

  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  if (!areFontsLoaded || (!isLoaded && !failure)) return <QueryFallback errorCount={0} />;
  return (
    <>
      {/* After a later failure the screens stay mounted, so that Retry preserves form state. */}
      {isLoaded && <View style={failure ? styles.hidden : styles.visible}>{children}</View>}
      {failure && (
        <FailureScreen
          {...FAILURE_TEXTS[isNewerDatabaseError(failure.error) ? 'newerVersion' : 'unreadable']}
          attemptCount={failure.errorUpdateCount}
          onRetry={retryReads}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ visible: { flex: 1 }, hidden: { display: 'none' } });
