import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { NoMatchRow } from '@/components/food/NoMatchRow';
import { PRODUCT_ERROR_MESSAGE } from '@/components/scan/barcodeMessages';
import { IncrementalList } from '@/components/ui/IncrementalList';
import { MenuRow } from '@/components/ui/MenuRow';
import { InlineReadError } from '@/components/ui/QueryFallback';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Spinner } from '@/components/ui/Spinner';
import { SPACING } from '@/constants/spacing';
import type { Destination } from '@/domain/destination';
import { useLatePackagedFoods, type SearchResults } from '@/hooks/queries/foodSearch';
import { getNewFoodHref } from '@/hooks/ui/navigation';
import { useStableCallback } from '@/hooks/ui/useStableCallback';
import {
  buildSearchSections,
  countMatches,
  createPackagedSection,
  MAX_RESULT_COUNT,
} from '@/services/foodSearch';

import { useSectionRows } from './useSectionRows';

interface SearchResultListProps {
  results: SearchResults;
  destination: Destination;
}

export function SearchResultList({ results, destination }: SearchResultListProps) {
  const { typedText, text, category, everyday, packaged, otherCategoryFoods } = results;
  const sections = buildSearchSections(text, everyday, packaged);
  const freeCount = MAX_RESULT_COUNT - countMatches(sections);
  const otherSection = {
    title: 'In other categories',
    matches: otherCategoryFoods.slice(0, freeCount).map((food) => ({ food })),
  };
  const rows = useSectionRows([...sections, otherSection], results, destination);
  const name = text.trim();
  const openFoodEditor = useStableCallback(() =>
    router.navigate(getNewFoodHref({ name, category }, { ...destination, typedText })),
  );

  const header = sections.length === 0 && (
    <View style={styles.spacedRow}>
      <NoMatchRow name={name} onPress={openFoodEditor} />
    </View>
  );
  const footer = (
    <>
      {name !== '' && sections.length > 0 && <AddOwnFoodRow onPress={openFoodEditor} />}
      {packaged === null && (
        <LatePackagedFoods
          results={results}
          destination={destination}
          maxCount={freeCount - otherSection.matches.length}
        />
      )}
    </>
  );
  return (
    <IncrementalList resetKey={`${category}:${text}`} header={header} footer={footer}>
      {rows}
    </IncrementalList>
  );
}

function AddOwnFoodRow({ onPress }: { onPress(): void }) {
  return (
    <View style={styles.spacedRow}>
      <RowGroup>
        <MenuRow
          icon="create-outline"
          title="Add your own food"
          subtitle="From a label or a recipe"
          onPress={onPress}
        />
      </RowGroup>
    </View>
  );
}

/** Packaged foods that arrive late go last, where they move no row. */
function LatePackagedFoods({
  results,
  destination,
  maxCount,
}: SearchResultListProps & { maxCount: number }) {
  const { data, errorCount } = useLatePackagedFoods(results);
  const section = createPackagedSection(data?.products.slice(0, maxCount) ?? []);
  const rows = useSectionRows([section], results, destination, maxCount);
  if (data) return rows.flat();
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

const styles = StyleSheet.create({ spacedRow: { paddingTop: SPACING.md } });
