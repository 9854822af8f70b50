import { router } from 'expo-router';
import { Keyboard } from 'react-native';

import { FoodIcon } from '@/components/food/FoodIcon';
import { Amount } from '@/components/ui/Amount';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroupItem } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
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
import { listFoodForms } from '@/services/foodSearch';

import type { SearchRow } from './searchRows';

interface SearchResultRowProps extends SearchRow {
  lastEntry: Entry | undefined;
  prefersUnsalted: boolean;
  date: CalendarDate | undefined;
}

export function SearchResultRow({
  food,
  matchedSynonym,
  sectionTitle,
  isLastInSection,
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
  const synonymText = matchedSynonym && `Also: ${matchedSynonym}`;

  function openPicker() {
    Keyboard.dismiss();
    router.navigate(getServingPickerHref(food.id, { date }));
  }

  return (
    <>
      {sectionTitle !== null && <SectionHeader title={sectionTitle} />}
      <RowGroupItem isFirst={sectionTitle !== null} isLast={isLastInSection}>
        <ListRow
          label={[nameSnapshot, synonymText, subtitle, formatMg(baseMg)].filter(Boolean).join(', ')}
          title={nameSnapshot}
          subtitle={subtitle}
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
    </>
  );
}
