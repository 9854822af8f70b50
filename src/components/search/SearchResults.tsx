import { router } from 'expo-router';
import { memo, useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { NoMatchRow } from '@/components/food/NoMatchRow';
import { KeyboardSpacer } from '@/components/ui/KeyboardSpacer';
import { SCREEN_SCROLL_PROPS } from '@/components/ui/ScreenScrollView';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import type { CalendarDate } from '@/domain/calendarDate';
import type { FoodCategory } from '@/domain/foodCategory';
import { getDateParams } from '@/hooks/ui/navigation';
import type { SearchContext } from '@/hooks/useSearchContext';
import { loadFoodCatalog, queryFoodCatalog, splitMatchedText } from '@/services/foodSearch';

import { SearchResultRow } from './SearchResultRow';
import { buildSearchRows, type SearchRow } from './searchRows';

const FIRST_SCREEN_ROW_COUNT = 9;
/** In screen heights. */
const SCROLLING_WINDOW_SIZE = 5;

interface SearchResultsProps {
  text: string;
  category: FoodCategory | null;
  context: SearchContext;
  date: CalendarDate | undefined;
}

export const SearchResults = memo(function SearchResults({
  text,
  category,
  context,
  date,
}: SearchResultsProps) {
  const listRef = useRef<FlatList<SearchRow>>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const logCountByFoodId = useMemo(() => new Map(context.logCounts), [context]);
  const { userFoods } = context;
  const results = useMemo(
    () => queryFoodCatalog(loadFoodCatalog(), { text, category, userFoods, logCountByFoodId }),
    [text, category, userFoods, logCountByFoodId],
  );
  const name = text.trim();
  const rows = buildSearchRows(results, name !== '');

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [text, category]);

  const noMatchHeader = (
    <View style={styles.noMatch}>
      <NoMatchRow
        name={name}
        onPress={() =>
          router.navigate({
            pathname: '/food/new',
            params: { name, next: 'log', ...getDateParams(date) },
          })
        }
      />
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
    <FlatList
      {...SCREEN_SCROLL_PROPS}
      ListFooterComponent={KeyboardSpacer}
      ref={listRef}
      data={rows}
      // With index keys, a keystroke updates the mounted rows instead of replacing them.
      keyExtractor={(_row, index) => String(index)}
      renderItem={({ item }) => (
        <SearchResultRow
          {...item}
          nameParts={splitMatchedText(item.food.name, results.correctedText ?? text)}
          date={date}
        />
      )}
      ListHeaderComponent={
        rows.length === 0 || results.correctedText !== null ? noMatchHeader : undefined
      }
      // At the top, where the user types, only the visible rows are mounted and updated.
      initialNumToRender={FIRST_SCREEN_ROW_COUNT}
      windowSize={isScrolled ? SCROLLING_WINDOW_SIZE : 1}
      onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
    />
  );
});

const styles = StyleSheet.create({
  noMatch: { gap: SPACING.lg, paddingTop: SPACING.sm },
  note: { paddingHorizontal: SPACING.xs },
});
