import { useState, type ReactNode } from 'react';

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

import { createKeyRecycler } from './keyRecycler';
import { SearchResultRow } from './SearchResultRow';

/** Returns the keyed elements of each row: the food, and the header, notes and button beside it. */
export function useSectionRows(
  sections: SearchSection[],
  { text, searchText, category, context }: SearchResults,
  destination: Destination,
  maxCount = MAX_RESULT_COUNT,
): ReactNode[][] {
  const prefersUnsalted = usePrefersUnsalted(destination);
  const [expandedKeys, setExpandedKeys] = useState<string[]>([]);
  const [assignKeys] = useState(createKeyRecycler);
  const hasAmount = searchText.amount !== null || searchText.sizeWord !== null;
  const cutSection =
    countMatches(sections) >= maxCount &&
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
      section,
      isFirst: index === 0,
      isLast: index === matches.length - 1,
    }));
  });

  const rowKeys = assignKeys(rows.map(({ section, food }) => `${section.title}:${food.id}`));

  return rows.map(
    ({ food, matchedSynonym, key, section, isFirst, isLast, expandLabel, isCut }, index) =>
      [
        isFirst && <SectionHeader key={`header:${section.title}`} title={section.title} />,
        isFirst && section.note && <ListNote key={`note:${section.title}`} text={section.note} />,
        <SearchResultRow
          key={rowKeys[index]}
          food={food}
          matchedSynonym={matchedSynonym}
          searchText={hasAmount ? searchText : null}
          lastEntry={destination.into ? undefined : context.lastEntryByFoodId.get(food.id)}
          prefersUnsalted={prefersUnsalted}
          destination={destination}
          isFirst={isFirst}
          isLast={isLast && !expandLabel}
        />,
        isLast && expandLabel && (
          <ExpandRow
            key={`expand:${section.title}`}
            label={expandLabel}
            onPress={() => setExpandedKeys([...expandedKeys, key])}
          />
        ),
        isLast && isCut && (
          <ListNote
            key="cut"
            text={`The list stops at ${MAX_RESULT_COUNT} foods. Type more to narrow it.`}
            isAfterRows
          />
        ),
      ].filter(Boolean),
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
