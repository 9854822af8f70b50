import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/spacing';

import { Text } from './Text';

export function FieldLabel({ text }: { text: string }) {
  return (
    <Text variant="secondary" weight="semibold" color="textMuted" style={styles.label}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ label: { paddingHorizontal: SPACING.xs } });
