import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';

import { BUTTON_HEIGHT } from './Button';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

export function LabelledProgress({ label, fraction }: { label: string; fraction: number }) {
  useAnnouncement(label);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={styles.progress}
    >
      <Text weight="medium">{label}</Text>
      <ProgressBar fraction={fraction} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { minHeight: BUTTON_HEIGHT, justifyContent: 'center', gap: SPACING.sm },
});
