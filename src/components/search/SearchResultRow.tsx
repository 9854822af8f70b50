import { router } from 'expo-router';
import isDeepEqual from 'fast-deep-equal';
import { memo } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { FoodIcon } from '@/components/food/FoodIcon';
import { Amount } from '@/components/ui/Amount';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroupItem } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/spacing';
import { getInitialAmountInput, getSelection } from '@/domain/amounts/amountInput';
import { getRowAmount } from '@/domain/amounts/rowAmount';
import type { SearchText } from '@/domain/amounts/typedAmount';
import { formatMg } from '@/domain/amountText';
import type { Destination } from '@/domain/destination';
import type { Entry } from '@/domain/entry';
import { splitEntryName } from '@/domain/foodNames';
import { getServingPickerHref } from '@/hooks/ui/navigation';
import { listFoodForms, type FoodMatch } from '@/services/foodSearch';

import { RowAddButton } from './RowAddButton';

interface SearchResultRowProps extends FoodMatch {
  /** Null unless an amount or a size was typed, so that other keystrokes leave an unchanged row alone. */
  searchText: SearchText | null;
  lastEntry: Entry | undefined;
  prefersUnsalted: boolean;
  destination: Destination;
  isFirst: boolean;
  isLast: boolean;
}

const NO_SEARCH_TEXT = { foodText: '', amount: null, sizeWord: null };

/** Each query returns new product objects, so the props are compared by value. */
export const SearchResultRow = memo(ResultRow, isDeepEqual);

function ResultRow({
  food,
  matchedSynonym,
  searchText,
  lastEntry,
  prefersUnsalted,
  destination,
  isFirst,
  isLast,
}: SearchResultRowProps) {
  const forms = listFoodForms(food);
  const { input, draft, isTypedAmountIgnored } = getRowAmount(
    forms,
    getInitialAmountInput(forms, lastEntry, prefersUnsalted),
    searchText ?? NO_SEARCH_TEXT,
  );
  const { product, saltForm, hasAddedSalt } = getSelection(forms, input).food;
  const { title, qualifiers } = product
    ? { title: product.name, qualifiers: '' }
    : splitEntryName(draft);
  const includesSalt = saltForm ? saltForm === 'salted' : prefersUnsalted && hasAddedSalt;
  const servingText = `${draft.servingTextSnapshot}${includesSalt ? ' · includes salt' : ''}`;
  const detail = isTypedAmountIgnored
    ? 'Not the amount you typed'
    : matchedSynonym
      ? `Also: ${matchedSynonym}`
      : null;
  const label = [draft.nameSnapshot, detail, servingText, formatMg(draft.baseMg)]
    .filter(Boolean)
    .join(', ');

  function openPicker() {
    Keyboard.dismiss();
    const { foodId: formId, unitText, quantityText } = input;
    router.navigate(
      getServingPickerHref({
        foodId: food.id,
        formId,
        unitText,
        quantityText: quantityText ?? undefined,
        ...destination,
      }),
    );
  }

  return (
    <RowGroupItem isFirst={isFirst} isLast={isLast}>
      <ListRow
        leading={<FoodIcon name={food.name} category={food.category} />}
        title={title}
        qualifiers={qualifiers}
        subtitle={
          product?.brand ? (
            <BrandedServing brand={product.brand} servingText={servingText} />
          ) : (
            servingText
          )
        }
        trailing={<Amount sodiumMg={draft.baseMg} />}
        label={label}
        detail={
          detail && (
            <Text
              variant="secondary"
              weight="medium"
              color={isTypedAmountIgnored ? 'notMetText' : 'accent'}
            >
              {detail}
            </Text>
          )
        }
        onPress={openPicker}
        style={styles.row}
      />
      <RowAddButton draft={draft} destination={destination} />
    </RowGroupItem>
  );
}

function BrandedServing({ brand, servingText }: { brand: string; servingText: string }) {
  return (
    <>
      <Text variant="secondary" weight="semibold">
        {brand}
      </Text>
      {` · ${servingText}`}
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingRight: MIN_TOUCH_SIZE + SPACING.sm } });
