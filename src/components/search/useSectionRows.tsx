import { Fragment, useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ListNote } from '@/components/ui/ListNote';
import { RowGroupItem } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { Destination } from '@/domain/destination';
import type { SearchResults } from '@/hooks/queries/foodSearch';
import { usePrefersUnsalted } from '@/hooks/ui/useDestinationParams';
import { useStableCallback } from '@/hooks/ui/useStableCallback';
import {
  countMatches,
  listShownMatches,
  MAX_RESULT_COUNT,
  type SearchSection,
} from '@/services/foodSearch';

import { SearchResultRow } from './SearchResultRow';

/** Returns one element for each row. With index keys, a keystroke updates rows instead of replacing them. */
export function useSectionRows(
  sections: SearchSection[],
  { text, amount, category, context }: SearchResults,
  destination: Destination,
): ReactNode[] {
  const prefersUnsalted = usePrefersUnsalted(destination);
  const [expandedKeys, setExpandedKeys] = useState<string[]>([]);
  const searchText = amount && { foodText: text, amount };
  const cutSection =
    countMatches(sections) >= MAX_RESULT_COUNT &&
    sections.reduce((longest, section) =>
      section.matches.length > longest.matches.length ? section : longest,
    );
  const rows = sections.flatMap((section) => {
    const key = `${section.title}:${category}:${text}`;
    const matches = listShownMatches(section, expandedKeys.includes(key));
    const expandLabel =
      matches.length < section.matches.length ? section.collapsed?.expandLabel : undefined;
    return matches.map((match, index) => ({
      ...match,
      key,
      expandLabel,
      isCut: section === cutSection && !expandLabel,
      startedSection: index === 0 ? section : null,
      isLast: index === matches.length - 1,
    }));
  });

  return rows.map(
    ({ food, matchedSynonym, key, startedSection, isLast, expandLabel, isCut }, index) => (
      <Fragment key={index}>
        {startedSection && <SectionHeader title={startedSection.title} />}
        {startedSection?.note && <ListNote text={startedSection.note} />}
        <SearchResultRow
          food={food}
          matchedSynonym={matchedSynonym}
          searchText={searchText}
          lastEntry={destination.into ? undefined : context.lastEntryByFoodId.get(food.id)}
          prefersUnsalted={prefersUnsalted}
          destination={destination}
          isFirst={startedSection !== null}
          isLast={isLast && !expandLabel}
        />
        {isLast && expandLabel && (
          <ExpandRow label={expandLabel} onPress={() => setExpandedKeys([...expandedKeys, key])} />
        )}
        {isLast && isCut && (
          <ListNote
            text={`The list stops at ${MAX_RESULT_COUNT} foods. Type more to narrow it.`}
            isAfterRows
          />
        )}
      </Fragment>
    ),
  );
}

function ExpandRow({ label, onPress }: { label: string; onPress(): void }) {
  const expandSection = useStableCallback(onPress);
  return (
    <RowGroupItem isFirst={false} isLast>
      <Button label={label} variant="plain" onPress={expandSection} />
    </RowGroupItem>
  );
}
