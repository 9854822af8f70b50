import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';
import { useTheme } from '@/contexts/theme';
import { useRetryReads } from '@/hooks/queries/screenQuery';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { InlineError } from './InlineError';
import { ScreenScrollView } from './ScreenScrollView';

const READ_ERROR_MESSAGE = "Couldn't load your diary";

/** Most reads end sooner than this, and a spinner would only flicker. */
const SPINNER_DELAY_MS = 250;

/** What a screen shows while its query has no data. */
export function QueryFallback({ errorCount }: { errorCount: number }) {
  return errorCount === 0 ? <LoadingState /> : <ReadErrorState errorCount={errorCount} />;
}

/** For a read that is only one part of a screen. It renders nothing unless the read has failed. */
export function InlineReadError({
  errorCount,
  message = READ_ERROR_MESSAGE,
}: {
  errorCount: number;
  message?: string;
}) {
  const retryReads = useRetryReads();
  if (errorCount === 0) return null;
  return (
    <View style={styles.inline}>
      <View style={styles.inlineMessage}>
        <InlineError message={message} attemptCount={errorCount} />
      </View>
      <Button label="Retry" variant="plain" onPress={retryReads} />
    </View>
  );
}

function LoadingState() {
  const { colors } = useTheme();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return (
    <View style={styles.loading}>
      {isVisible && <ActivityIndicator aria-label="Loading" size="large" color={colors.accent} />}
    </View>
  );
}

function ReadErrorState({ errorCount }: { errorCount: number }) {
  const retryReads = useRetryReads();
  useAnnouncement(READ_ERROR_MESSAGE, errorCount);
  return (
    <ScreenScrollView>
      <EmptyState
        icon="alert-circle-outline"
        title={READ_ERROR_MESSAGE}
        message="Nothing has been changed or deleted."
        action={{ label: 'Retry', onPress: retryReads }}
      />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  loading: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  inline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  inlineMessage: { flex: 1 },
});
