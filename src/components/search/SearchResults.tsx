import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { NoMatchRow } from '@/components/food/NoMatchRow';
import { IncrementalList } from '@/components/ui/IncrementalList';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import type { CalendarDate } from '@/domain/calendarDate';
import { getOpenedFoodId } from '@/domain/entry';
import type { FoodCategory } from '@/domain/foodCategory';
import type { SearchContext } from '@/hooks/queries/foods';
import { useSettings } from '@/hooks/queries/settings';
import { getNewFoodHref } from '@/hooks/ui/navigation';
import { loadFoodCatalog, queryFoodCatalog } from '@/services/foodSearch';

import { SearchResultRow } from './SearchResultRow';
import { buildSearchRows } from './searchRows';

interface SearchResultsProps {
  text: string;
  category: FoodCategory | null;
  context: SearchContext;
  date: CalendarDate | undefined;
}

export function SearchResults({ text, category, context, date }: SearchResultsProps) {
  const { cooksWithoutSalt } = useSettings();
  const usageByFoodId = new Map(
    context.usages.map((usage) => [getOpenedFoodId(usage.lastEntry)!, usage]),
  );
  const logCountByFoodId = new Map(
    [...usageByFoodId].map(([foodId, { logCount }]) => [foodId, logCount]),
  );
  const { userFoods } = context;
  const results = queryFoodCatalog(loadFoodCatalog(), {
    text,
    category,
    userFoods,
    logCountByFoodId,
  });
  const name = text.trim();
  const rows = buildSearchRows(results, name !== '');

  const noMatchHeader = (
    <View style={styles.noMatch}>
      <NoMatchRow name={name} onPress={() => router.navigate(getNewFoodHref({ name }, { date }))} />
      {results.correctedText !== null && (
        <Text color="textMuted" style={styles.note}>
          Showing results for <Text weight="semibold">“{results.correctedText}”</Text>
        </Text>
      )}
      {rows.length === 0 && category !== null && (
        <Text color="textMuted" style={styles.note}>
          Only {category} was searched. Choose All to search every food.
        </Text>
      )}
    </View>
  );

  return (
    <IncrementalList
      resetKey={`${category}:${text}`}
      header={(rows.length === 0 || results.correctedText !== null) && noMatchHeader}
    >
      {
        // With index keys, a keystroke updates the mounted rows instead of replacing them.
        rows.map((row, index) => (
          <SearchResultRow
            key={index}
            {...row}
            lastEntry={usageByFoodId.get(row.food.id)?.lastEntry}
            prefersUnsalted={cooksWithoutSalt}
            date={date}
          />
        ))
      }
    </IncrementalList>
  );
}

const styles = StyleSheet.create({
  noMatch: { gap: SPACING.lg, paddingTop: SPACING.sm },
  note: { paddingHorizontal: SPACING.xs },
});
