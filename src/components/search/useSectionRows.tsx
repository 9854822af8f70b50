import { Fragment, useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { RowGroupItem } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { CalendarDate } from '@/domain/calendarDate';
import type { SearchResults } from '@/hooks/queries/foodSearch';
import { useSettings } from '@/hooks/queries/settings';
import { listShownMatches, type SearchSection } from '@/services/foodSearch';

import { SearchResultRow } from './SearchResultRow';

/** Returns one element for each row. With index keys, a keystroke updates rows instead of replacing them. */
export function useSectionRows(
  sections: SearchSection[],
  { text, category, context }: SearchResults,
  date: CalendarDate | undefined,
): ReactNode[] {
  const { cooksWithoutSalt } = useSettings();
  const [expandedKeys, setExpandedKeys] = useState<string[]>([]);
  const rows = sections.flatMap((section) => {
    const key = `${section.title}:${category}:${text}`;
    const matches = listShownMatches(section, expandedKeys.includes(key));
    const expandLabel =
      matches.length < section.matches.length ? section.collapsed?.expandLabel : undefined;
    return matches.map((match, index) => ({
      ...match,
      key,
      expandLabel,
      title: index === 0 ? section.title : null,
      isLast: index === matches.length - 1,
    }));
  });

  return rows.map(({ food, matchedSynonym, key, title, isLast, expandLabel }, index) => (
    <Fragment key={index}>
      {title !== null && <SectionHeader title={title} />}
      <SearchResultRow
        food={food}
        matchedSynonym={matchedSynonym}
        lastEntry={context.lastEntryByFoodId.get(food.id)}
        prefersUnsalted={cooksWithoutSalt}
        date={date}
        isFirst={title !== null}
        isLast={isLast && !expandLabel}
      />
      {isLast && expandLabel && (
        <RowGroupItem isFirst={false} isLast>
          <Button
            label={expandLabel}
            variant="plain"
            onPress={() => setExpandedKeys([...expandedKeys, key])}
          />
        </RowGroupItem>
      )}
    </Fragment>
  ));
}
