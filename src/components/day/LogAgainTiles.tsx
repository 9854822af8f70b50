import { View } from 'react-native';

import { BackfillTimeControl } from '@/components/entry/DayPartControl';
import { Amount } from '@/components/ui/Amount';
import { ChipRow } from '@/components/ui/ChipRow';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/spacing';
import { useClock } from '@/contexts/clock';
import { createStylesHook, useTheme } from '@/contexts/theme';
import { formatMg } from '@/domain/amountText';
import type { CalendarDate } from '@/domain/calendarDate';
import { getDayPart } from '@/domain/dayParts';
import { sumEntryMg } from '@/domain/entry';
import { getHour } from '@/domain/entryTime';
import { listRepeatTiles, MEAL_TILE_KEY, type RepeatTile } from '@/domain/repeatTiles';
import { useIsWritePending } from '@/hooks/queries/controlWrite';
import { useEntryTimeOfDay } from '@/hooks/ui/entryTime';
import { getLogAgainKey, useLogAgain } from '@/hooks/ui/useLogAgain';
import { useStableCallback } from '@/hooks/ui/useStableCallback';
import type { Day } from '@/services/diaryQueries/readDay';

/** Three tiles and the edge of a fourth fit 390 pt. */
const TILE_WIDTH = 112;
const MAX_TILE_SCALE = 2;

interface LogAgainTilesProps extends Pick<Day, 'recentFoods' | 'usualMeals'> {
  date: CalendarDate | undefined;
}

export function LogAgainTiles({ recentFoods, usualMeals, date }: LogAgainTilesProps) {
  const { today } = useClock();
  const styles = useStyles();
  const part = getDayPart(getHour(useEntryTimeOfDay(date)));
  const usualMeal = usualMeals.find((meal) => meal.part === part);
  const { tiles, logAgain } = useLogAgain(
    listRepeatTiles(recentFoods, usualMeal, today),
    date,
    part,
  );
  if (tiles.length === 0) return null;
  return (
    <>
      <SectionHeader title="Log again" />
      {date !== undefined && date < today && (
        <BackfillTimeControl date={date} style={styles.backfill} />
      )}
      <ChipRow minChipWidth={TILE_WIDTH}>
        {(maxCount) =>
          tiles
            .slice(0, maxCount)
            .map((tile) => <LogAgainTile key={tile.key} tile={tile} onPress={logAgain} />)
        }
      </ChipRow>
    </>
  );
}

function LogAgainTile({ tile, onPress }: { tile: RepeatTile; onPress(tile: RepeatTile): void }) {
  const styles = useStyles();
  const { fontScale } = useTheme();
  const isPending = useIsWritePending([getLogAgainKey(tile.key)]);
  const { key, name, shortName, amountText, drafts } = tile;
  const handlePress = useStableCallback(() => onPress(tile));
  const sodiumMg = sumEntryMg(drafts);
  return (
    <Pressable
      label={`Log again: ${name}, ${formatMg(sodiumMg)}`}
      accessibilityHint={amountText}
      disabled={isPending}
      aria-busy={isPending}
      onPress={handlePress}
      style={[
        styles.tile,
        { width: TILE_WIDTH * Math.min(Math.max(fontScale, 1), MAX_TILE_SCALE) },
      ]}
    >
      <Text variant="secondary" weight="semibold" numberOfLines={2}>
        {shortName}
      </Text>
      <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.amountText}>
        {amountText}
      </Text>
      <View style={styles.sodium}>
        {isPending ? (
          <Spinner />
        ) : (
          <Icon name={key === MEAL_TILE_KEY ? 'repeat' : 'add'} size={16} color="accent" />
        )}
        <Amount sodiumMg={sodiumMg} />
      </View>
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  backfill: { paddingBottom: SPACING.sm },
  tile: {
    alignSelf: 'stretch',
    padding: SPACING.sm,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  amountText: { flexGrow: 1 },
  sodium: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.xs },
}));
