import { hideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/ui/EmptyState';
import { SCREEN_SCROLL_PROPS } from '@/components/ui/ScreenScrollView';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';

interface FailureScreenProps {
  title: string;
  message: string;
  attemptCount?: number;
  onRetry(): void;
}

/** Replaces the whole app, so it uses nothing from the navigator. */
export function FailureScreen({ title, message, attemptCount, onRetry }: FailureScreenProps) {
  useAnnouncement(title, attemptCount);
  useEffect(() => void hideAsync(), []);
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView {...SCREEN_SCROLL_PROPS}>
        <EmptyState
          icon="alert-circle-outline"
          title={title}
          message={message}
          action={{ label: 'Retry', onPress: onRetry }}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
