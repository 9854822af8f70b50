import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/spacing';
import type { CalendarDate } from '@/domain/calendarDate';
import { openQuickAdd, openSearch } from '@/hooks/ui/navigation';

export function AddButtons({ date }: { date: CalendarDate | undefined }) {
  return (
    <View style={styles.row}>
      <Button
        label="Add food"
        icon="search"
        onPress={() => openSearch(date)}
        style={styles.button}
      />
      <Button
        label="Quick add"
        icon="flash"
        variant="secondary"
        onPress={() => openQuickAdd(date)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
});
