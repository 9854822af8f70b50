import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';

import { Text } from './Text';

/** A name and its value on one line, or on two if they do not fit. */
export function KeyValueRow({ name, value }: { name: string; value: string }) {
  return (
    <View accessible aria-label={`${name}: ${value}`} style={styles.row}>
      <Text color="textMuted" style={styles.text}>
        {name}
      </Text>
      <Text weight="semibold" style={styles.text}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  text: { flexShrink: 1 },
});
