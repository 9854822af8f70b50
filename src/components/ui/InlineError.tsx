import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';

import { Icon } from './Icon';
import { Text } from './Text';

interface InlineErrorProps {
  message: string;
  /** Changes with each failed attempt, so that a repeated error is announced again. */
  attemptCount: number;
}

export function InlineError({ message, attemptCount }: InlineErrorProps) {
  useAnnouncement(message, attemptCount);
  return (
    <View accessible role="alert" style={styles.error}>
      <Icon name="alert-circle" size={18} color="danger" />
      <Text variant="secondary" weight="medium" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.xs },
  message: { flex: 1 },
});
