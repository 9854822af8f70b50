import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { NoMatchRow } from '@/components/food/NoMatchRow';
import { PRODUCT_ERROR_MESSAGE } from '@/components/scan/barcodeMessages';
import { IncrementalList } from '@/components/ui/IncrementalList';
import { InlineReadError } from '@/components/ui/QueryFallback';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import type { CalendarDate } from '@/domain/calendarDate';
import { useLatePackagedFoods, type SearchResults } from '@/hooks/queries/foodSearch';
import { getNewFoodHref } from '@/hooks/ui/navigation';
import {
  buildSearchSections,
  countMatches,
  createPackagedSection,
  MAX_RESULT_COUNT,
} from '@/services/foodSearch';

import { useSectionRows } from './useSectionRows';

interface SearchResultListProps {
  results: SearchResults;
  date: CalendarDate | undefined;
}

export function SearchResultList({ results, date }: SearchResultListProps) {
  const { text, category, everyday, packaged } = results;
  const resetKey = `${category}:${text}`;
  const sections = buildSearchSections(text, everyday, packaged);
  const rows = useSectionRows(sections, results, date);
  const name = text.trim();
  const isCorrected = everyday.correctedText !== null && !packaged?.products.length;

  const header = (sections.length === 0 || isCorrected) && (
    <View style={styles.noMatch}>
      <NoMatchRow name={name} onPress={() => router.navigate(getNewFoodHref({ name }, { date }))} />
      {isCorrected && (
        <Text color="textMuted" style={styles.note}>
          Showing results for <Text weight="semibold">“{everyday.correctedText}”</Text>
        </Text>
      )}
      {sections.length === 0 && category !== null && (
        <Text color="textMuted" style={styles.note}>
          Only {category} was searched. Choose All to search every food.
        </Text>
      )}
    </View>
  );
  const footer = packaged === null && (
    <LatePackagedFoods
      results={results}
      date={date}
      maxCount={MAX_RESULT_COUNT - countMatches(sections)}
    />
  );
  return (
    <IncrementalList resetKey={resetKey} header={header} footer={footer}>
      {rows}
    </IncrementalList>
  );
}

/** Packaged foods that arrive late go last, where they move no row. */
function LatePackagedFoods({
  results,
  date,
  maxCount,
}: SearchResultListProps & { maxCount: number }) {
  const { data, errorCount } = useLatePackagedFoods(results);
  const section = createPackagedSection(data?.products.slice(0, maxCount) ?? []);
  const rows = useSectionRows([section], results, date);
  if (data) return rows;
  return (
    <>
      <SectionHeader title={section.title} />
      {errorCount === 0 ? (
        <Spinner />
      ) : (
        <InlineReadError errorCount={errorCount} message={PRODUCT_ERROR_MESSAGE} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  noMatch: { gap: SPACING.lg, paddingTop: SPACING.sm },
  note: { paddingHorizontal: SPACING.xs },
});
