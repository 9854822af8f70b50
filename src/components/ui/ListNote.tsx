import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/spacing';

import { Text } from './Text';

/** A remark between the rows of a list. */
export function ListNote({ text }: { text: string }) {
  return (
    <Text variant="secondary" color="textMuted" style={styles.note}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
});
