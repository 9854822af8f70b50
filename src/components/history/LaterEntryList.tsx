import { FlatList } from 'react-native';

import { EntryRow } from '@/components/day/EntryRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { SCREEN_SCROLL_PROPS } from '@/components/ui/ScreenScrollView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/domain/dateText';
import type { Entry } from '@/domain/entry';

export function LaterEntryList({ entries }: { entries: Entry[] }) {
  return (
    <FlatList
      {...SCREEN_SCROLL_PROPS}
      data={entries}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item: entry, index }) => {
        const isFirst = entry.date !== entries[index - 1]?.date;
        return (
          <>
            {isFirst && <SectionHeader title={formatDate(entry.date, 'weekdayMonthDayYear')} />}
            <EntryRow
              entry={entry}
              isFirst={isFirst}
              isLast={entry.date !== entries[index + 1]?.date}
            />
          </>
        );
      }}
      ListHeaderComponent={
        entries.length > 0 ? (
          <Text color="textMuted">
            This happens after travel, or when the phone’s clock was wrong. Each counts once its day
            comes. Tap an entry to move or delete it.
          </Text>
        ) : undefined
      }
      ListEmptyComponent={
        <EmptyState
          icon="checkmark-circle-outline"
          title="No later entries"
          message="Every entry is dated today or earlier."
        />
      }
    />
  );
}
