import { useEffect, useRef, useState, type ComponentRef } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { CategoryChips } from '@/components/food/CategoryChips';
import { ChipRow } from '@/components/ui/ChipRow';
import { IconButton } from '@/components/ui/IconButton';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { SearchField } from '@/components/ui/SearchField';
import { SCREEN_PADDING, SPACING } from '@/constants/spacing';
import { findBarcodeDigits } from '@/domain/barcode';
import type { Destination } from '@/domain/destination';
import type { FoodCategory } from '@/domain/foodCategory';
import { useWriteListener } from '@/hooks/queries/controlWrite';
import { useFoodSearch } from '@/hooks/queries/foodSearch';
import { openScan } from '@/hooks/ui/navigation';
import { useFocusOnReturn } from '@/hooks/ui/useFocusOnReturn';

import { BarcodeResults } from './BarcodeResults';
import { SearchResultList } from './SearchResultList';

const MIN_CHIP_WIDTH = 78;

/** Owns the search text, so that a keystroke renders only the field and the results. */
export function SearchPanel({
  destination,
  onChangeText,
}: {
  destination: Destination;
  onChangeText(text: string): void;
}) {
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [text, setText] = useState('');
  const [category, setCategory] = useState<FoodCategory | null>(null);

  const barcodeDigits = findBarcodeDigits(text);
  const scheduleFocus = useFocusOnReturn(inputRef);
  useEffect(() => onChangeText(text), [text, onChangeText]);

  useWriteListener(({ addedDrafts }) => {
    if (!addedDrafts) return;
    setText('');
    setCategory(null);
    scheduleFocus();
  });

  return (
    <>
      <View style={styles.controls}>
        <SearchField
          ref={inputRef}
          label="Search foods"
          value={text}
          onChangeText={setText}
          autoFocus
          emptyAction={
            <IconButton
              label="Scan a barcode"
              icon="barcode-outline"
              color="accent"
              onPress={() => openScan(destination)}
            />
          }
        />
        <ChipRow minChipWidth={MIN_CHIP_WIDTH}>
          {(maxCount) => (
            <CategoryChips
              noCategoryLabel="All"
              value={category}
              onChange={setCategory}
              maxCount={maxCount}
            />
          )}
        </ChipRow>
      </View>
      {barcodeDigits ? (
        <BarcodeResults digits={barcodeDigits} destination={destination} />
      ) : (
        <TextResults text={text} category={category} destination={destination} />
      )}
    </>
  );
}

function TextResults({
  text,
  category,
  destination,
}: {
  text: string;
  category: FoodCategory | null;
  destination: Destination;
}) {
  const { data: results, errorCount } = useFoodSearch(
    text,
    category,
    destination.into === 'recipe',
  );
  if (!results) return <QueryFallback errorCount={errorCount} />;
  return <SearchResultList results={results} destination={destination} />;
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.md, paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.xs },
});
