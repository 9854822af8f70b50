import { router } from 'expo-router';
import { memo } from 'react';

import { FoodIcon } from '@/components/food/FoodIcon';
import { Amount } from '@/components/ui/Amount';
import { ListRow } from '@/components/ui/ListRow';
import { getDeleteActionProps, SwipeToDelete } from '@/components/ui/SwipeToDelete';
import { formatMg, formatMultiplier } from '@/domain/amountText';
import { formatTimeOfDay } from '@/domain/dateText';
import type { Entry } from '@/domain/entry';
import { getEntryTime } from '@/domain/entryTime';
import { runWithRetryToast } from '@/hooks/runWithRetryToast';
import { useClock } from '@/hooks/useClock';
import { useEntryActions } from '@/hooks/useEntryActions';

export const EntryRow = memo(function EntryRow({ entry }: { entry: Entry }) {
  const { uses24HourClock } = useClock();
  const { deleteEntry } = useEntryActions();
  const handleDelete = () => runWithRetryToast(() => deleteEntry(entry));

  const time = formatTimeOfDay(getEntryTime(entry.loggedAt).time, uses24HourClock);
  const subtitle =
    entry.servingTextSnapshot === null
      ? time
      : `${entry.servingTextSnapshot} × ${formatMultiplier(entry.multiplier)} · ${time}`;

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
