import { memo, useCallback, useDeferredValue, useRef, useState, type ComponentRef } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { CategoryChips } from '@/components/food/CategoryChips';
import { ChipRow } from '@/components/ui/ChipRow';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { SearchField } from '@/components/ui/SearchField';
import { SCREEN_PADDING, SPACING } from '@/constants/spacing';
import type { CalendarDate } from '@/domain/calendarDate';
import type { FoodCategory } from '@/domain/foodCategory';
import { useReturnAfterAdd } from '@/hooks/useReturnAfterAdd';
import { useSearchContext } from '@/hooks/useSearchContext';

import { SearchResults } from './SearchResults';

/** Owns the search text, so that a keystroke renders only the field and the results. */
export function SearchPanel({ date }: { date: CalendarDate | undefined }) {
  const contextQuery = useSearchContext();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [text, setText] = useState('');
  const [category, setCategory] = useState<FoodCategory | null>(null);
  // The field shows a keystroke first; the rows follow at once and yield to the next keystroke.
  const deferredText = useDeferredValue(text);

  useReturnAfterAdd(
    useCallback(() => {
      setText('');
      setCategory(null);
      inputRef.current?.focus();
    }, []),
  );

  return (
    <>
      <View style={styles.controls}>
        <SearchField
          ref={inputRef}
          label="Search foods"
          value={text}
          onChangeText={setText}
          autoFocus
        />
        <CategoryFilter value={category} onChange={setCategory} />
      </View>
      {contextQuery.status === 'loaded' ? (
        <SearchResults
          text={deferredText}
          category={category}
          context={contextQuery.data}
          date={date}
        />
      ) : (
        <QueryFallback status={contextQuery.status} />
      )}
    </>
  );
}

interface CategoryFilterProps {
  value: FoodCategory | null;
  onChange(category: FoodCategory | null): void;
}

const CategoryFilter = memo(function CategoryFilter(props: CategoryFilterProps) {
  return (
    <ChipRow>
      <CategoryChips noCategoryLabel="All" {...props} />
    </ChipRow>
  );
});

const styles = StyleSheet.create({
  controls: { gap: SPACING.md, paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.xs },
});
