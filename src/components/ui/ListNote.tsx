import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/spacing';

import { Text } from './Text';

/** A remark between the rows of a list. */
export function ListNote({ text, isAfterRows = false }: { text: string; isAfterRows?: boolean }) {
  return (
    <Text
      variant="secondary"
      color="textMuted"
      style={[styles.note, isAfterRows && styles.afterRows]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.sm },
  afterRows: { paddingTop: SPACING.sm },
});
