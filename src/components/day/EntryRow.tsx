import { router } from 'expo-router';

import { FoodIcon } from '@/components/food/FoodIcon';
import { Amount } from '@/components/ui/Amount';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroupItem } from '@/components/ui/RowGroup';
import { getDeleteActionProps, SwipeToDelete } from '@/components/ui/SwipeToDelete';
import { useClock } from '@/contexts/clock';
import { formatMg } from '@/domain/amountText';
import { formatTimeOfDay } from '@/domain/dateText';
import { formatServing, type Entry } from '@/domain/entry';
import { getEntryTime } from '@/domain/entryTime';
import { splitEntryName } from '@/domain/foodNames';
import { useControlWrite, useIsWritePending } from '@/hooks/queries/controlWrite';
import { createDeleteEntryWrite } from '@/hooks/queries/entries';

export function EntryRow({
  entry,
  isFirst,
  isLast,
}: {
  entry: Entry;
  isFirst: boolean;
  isLast: boolean;
}) {
  const { uses24HourClock } = useClock();
  const submitWrite = useControlWrite();
  const isPending = useIsWritePending([entry.id]);
  const handleDelete = () => submitWrite(createDeleteEntryWrite(entry));

  const subtitle = formatSubtitle(entry, uses24HourClock);
  const { title, qualifiers } = splitEntryName(entry);

  return (
    <RowGroupItem isFirst={isFirst} isLast={isLast}>
      <SwipeToDelete onDelete={handleDelete}>
        <ListRow
          label={`${entry.nameSnapshot}, ${formatMg(entry.sodiumMg)}, ${subtitle}`}
          title={title}
          qualifiers={qualifiers}
          subtitle={subtitle}
          leading={
            <FoodIcon
              name={entry.nameSnapshot}
              category={entry.categorySnapshot}
              source={entry.source}
            />
          }
          trailing={<Amount sodiumMg={entry.sodiumMg} />}
          isBusy={isPending}
          onPress={() => router.navigate({ pathname: '/entry/[id]', params: { id: entry.id } })}
          {...getDeleteActionProps(handleDelete)}
        />
      </SwipeToDelete>
    </RowGroupItem>
  );
}

function formatSubtitle(entry: Entry, uses24HourClock: boolean): string {
  const time = formatTimeOfDay(getEntryTime(entry.loggedAt).time, uses24HourClock);
  // No-break spaces keep the multiplier and the time each on one line when a long serving wraps.
  const serving = formatServing(entry)?.replace(/× (?=\S$)/, '×\u00A0');
  return [serving, time.replace(' ', '\u00A0')].filter(Boolean).join(' · ');
}
