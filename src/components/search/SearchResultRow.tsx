import { router } from 'expo-router';
import { Keyboard } from 'react-native';

import { FoodIcon } from '@/components/food/FoodIcon';
import { Amount } from '@/components/ui/Amount';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroupItem } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import {
  getInitialAmountInput,
  getSelection,
  parseAmountInput,
} from '@/domain/amounts/amountInput';
import { formatMg } from '@/domain/amountText';
import type { CalendarDate } from '@/domain/calendarDate';
import type { Entry } from '@/domain/entry';
import { getServingPickerHref } from '@/hooks/ui/navigation';
import { listFoodForms, type FoodMatch } from '@/services/foodSearch';

interface SearchResultRowProps extends FoodMatch {
  isFirst: boolean;
  isLast: boolean;
  lastEntry: Entry | undefined;
  prefersUnsalted: boolean;
  date: CalendarDate | undefined;
}

export function SearchResultRow({
  food,
  matchedSynonym,
  isFirst,
  isLast,
  lastEntry,
  prefersUnsalted,
  date,
}: SearchResultRowProps) {
  const forms = listFoodForms(food);
  const input = getInitialAmountInput(forms, lastEntry, prefersUnsalted);
  const result = parseAmountInput(forms, input);
  if (!result.isValid) throw new Error(`The initial amount of foodId=${food.id} is not valid`);
  const { nameSnapshot, servingTextSnapshot, baseMg } = result.draft;
  const includesSalt = getSelection(forms, input).food.saltForm === 'salted';
  const subtitle = `${servingTextSnapshot}${includesSalt ? ' · includes salt' : ''}`;
  const { product } = forms[0];
  const synonymText = matchedSynonym && `Also: ${matchedSynonym}`;

  function openPicker() {
    Keyboard.dismiss();
    router.navigate(getServingPickerHref(food.id, { date }));
  }

  return (
    <RowGroupItem isFirst={isFirst} isLast={isLast}>
      <ListRow
        label={[nameSnapshot, synonymText, subtitle, formatMg(baseMg)].filter(Boolean).join(', ')}
        title={product?.name ?? nameSnapshot}
        subtitle={
          product?.brand ? (
            <>
              <Text variant="secondary" weight="semibold">
                {product.brand}
              </Text>
              {` · ${subtitle}`}
            </>
          ) : (
            subtitle
          )
        }
        detail={
          synonymText && (
            <Text variant="secondary" weight="medium" color="accent">
              {synonymText}
            </Text>
          )
        }
        leading={<FoodIcon category={food.category} />}
        trailing={<Amount sodiumMg={baseMg} />}
        onPress={openPicker}
      />
    </RowGroupItem>
  );
}
