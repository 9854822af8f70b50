import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Icon } from '@/components/ui/Icon';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/contexts/theme';
import { formatMg } from '@/domain/amountText';
import type { CalendarDate } from '@/domain/calendarDate';
import { calculateEntrySodiumMg } from '@/domain/entry';
import type { RecentFood } from '@/domain/recentFoods';
import { useIsWritePending } from '@/hooks/queries/controlWrite';
import { getLogAgainKey, useLogAgain } from '@/hooks/ui/useLogAgain';

const MAX_CHIP_WIDTH = 256;

interface LogAgainChipsProps {
  recentFoods: RecentFood[];
  date: CalendarDate | undefined;
}

export function LogAgainChips({ recentFoods, date }: LogAgainChipsProps) {
  const { chips, logAgain } = useLogAgain(recentFoods, date);
  if (chips.length === 0) return null;
  return (
    <>
      <SectionHeader title="Log again" />
      <ChipRow>
        {chips.map((food) => (
          <LogAgainChip key={food.key} food={food} onPress={logAgain} />
        ))}
      </ChipRow>
    </>
  );
}

function LogAgainChip({ food, onPress }: { food: RecentFood; onPress(food: RecentFood): void }) {
  const { isLargeText } = useTheme();
  const isPending = useIsWritePending([getLogAgainKey(food.key)]);
  const { nameSnapshot: name, baseMg, multiplier } = food.draft;
  const amount = formatMg(calculateEntrySodiumMg(baseMg, multiplier));
  return (
    <Chip
      label={`Log again: ${name}, ${amount}`}
      maxWidth={MAX_CHIP_WIDTH}
      isBusy={isPending}
      onPress={() => onPress(food)}
    >
      {isPending ? <Spinner /> : <Icon name="add" color="accent" />}
      <View style={[styles.texts, !isLargeText && styles.inlineTexts]}>
        <Text weight="medium" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <Text color="textMuted" style={styles.amount}>
          {amount}
        </Text>
      </View>
    </Chip>
  );
}

const styles = StyleSheet.create({
  texts: { flexShrink: 1 },
  inlineTexts: { flexDirection: 'row', gap: 6 },
  amount: { flexShrink: 0 },
  name: { flexShrink: 1 },
});
