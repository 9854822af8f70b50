import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';

import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  /** Removes the space above a section that starts the screen. */
  isFirst?: boolean;
}

export function SectionHeader({ title, detail, isFirst = false }: SectionHeaderProps) {
  return (
    <View style={[styles.header, isFirst && styles.firstHeader]}>
      <Text
        role="heading"
        variant="secondary"
        weight="semibold"
        color="textMuted"
        style={styles.text}
      >
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="secondary" weight="medium" color="textMuted" style={styles.text}>
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  firstHeader: { paddingTop: 0 },
  text: { flexShrink: 1 },
});
