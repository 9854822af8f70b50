import { StyleSheet, View } from 'react-native';

import { Button, BUTTON_HEIGHT } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { RADIUS, SPACING } from '@/constants/spacing';
import { useTheme } from '@/contexts/theme';
import type { CalendarDate } from '@/domain/calendarDate';
import { openQuickAdd, openScan, openSearch } from '@/hooks/ui/navigation';

export function AddButtons({ date }: { date: CalendarDate | undefined }) {
  // A narrow screen has no room for both the icons and the labels.
  const { showsIconTiles } = useTheme();
  return (
    <View style={styles.row}>
      <Button
        label="Add food"
        icon={showsIconTiles ? 'search' : undefined}
        onPress={() => openSearch({ date })}
        style={styles.button}
      />
      <Button
        label="Quick add"
        icon={showsIconTiles ? 'flash' : undefined}
        variant="secondary"
        onPress={() => openQuickAdd({ date })}
        style={styles.button}
      />
      <IconButton
        label="Scan a barcode"
        icon="barcode-outline"
        color="accent"
        background="accentTint"
        onPress={() => openScan({ date })}
        style={styles.scanButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
  scanButton: { width: BUTTON_HEIGHT, borderRadius: RADIUS.button },
});
