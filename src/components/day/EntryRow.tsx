import { router } from 'expo-router';

import { FoodIcon } from '@/components/food/FoodIcon';
import { Amount } from '@/components/ui/Amount';
import { ListRow } from '@/components/ui/ListRow';
import { memoByValue } from '@/components/ui/memoByValue';
import { getDeleteActionProps, SwipeToDelete } from '@/components/ui/SwipeToDelete';
import { useClock } from '@/contexts/clock';
import { formatMg, formatMultiplier } from '@/domain/amountText';
import { formatTimeOfDay } from '@/domain/dateText';
import type { Entry } from '@/domain/entry';
import { getEntryTime } from '@/domain/entryTime';
import { runWithRetryToast } from '@/hooks/runWithRetryToast';
import { useEntryActions } from '@/hooks/useEntryActions';

export const EntryRow = memoByValue(function EntryRow({ entry }: { entry: Entry }) {
  const { uses24HourClock } = useClock();
  const { deleteEntry } = useEntryActions();
  const handleDelete = () => runWithRetryToast(() => deleteEntry(entry));

  const subtitle = formatSubtitle(entry, uses24HourClock);

  return (
    <SwipeToDelete onDelete={handleDelete}>
      <ListRow
        label={`${entry.nameSnapshot}, ${formatMg(entry.sodiumMg)}, ${subtitle}`}
        title={entry.nameSnapshot}
        subtitle={subtitle}
        leading={<FoodIcon category={entry.categorySnapshot} isQuickAdd={entry.foodRef === null} />}
        trailing={<Amount sodiumMg={entry.sodiumMg} />}
        onPress={() => router.navigate(`/entry/${encodeURIComponent(entry.id)}`)}
        {...getDeleteActionProps(handleDelete)}
      />
    </SwipeToDelete>
  );
});

function formatSubtitle(entry: Entry, uses24HourClock: boolean): string {
  const time = formatTimeOfDay(getEntryTime(entry.loggedAt).time, uses24HourClock);
  if (entry.servingTextSnapshot === null) return time;
  // No-break spaces keep the multiplier and the time on one line when a long serving wraps.
  const suffix = `× ${formatMultiplier(entry.multiplier)} · ${time}`.replaceAll(' ', '\u00A0');
  return `${entry.servingTextSnapshot} ${suffix}`;
}
