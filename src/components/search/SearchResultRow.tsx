import { router } from 'expo-router';
import { Keyboard } from 'react-native';

import { FoodIcon } from '@/components/food/FoodIcon';
import { Amount } from '@/components/ui/Amount';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroupItem } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { formatMg } from '@/domain/amountText';
import type { CalendarDate } from '@/domain/calendarDate';
import { isBundledFood } from '@/domain/food';
import { getServingPickerHref } from '@/hooks/ui/navigation';

import type { SearchRow } from './searchRows';

interface SearchResultRowProps extends SearchRow {
  date: CalendarDate | undefined;
}

export function SearchResultRow({
  food,
  matchedSynonym,
  sectionTitle,
  isLastInSection,
  date,
}: SearchResultRowProps) {
  const hasUnsaltedForm = isBundledFood(food) && food.unsaltedFdcId !== undefined;
  const subtitle = hasUnsaltedForm ? `${food.servingText} · includes salt` : food.servingText;
  const synonymText = matchedSynonym && `Also: ${matchedSynonym}`;

  function openPicker() {
    Keyboard.dismiss();
    router.navigate(getServingPickerHref(food.id, date));
  }

  return (
    <>
      {sectionTitle !== null && <SectionHeader title={sectionTitle} />}
      <RowGroupItem isFirst={sectionTitle !== null} isLast={isLastInSection}>
        <ListRow
          label={[food.name, synonymText, subtitle, formatMg(food.sodiumMgPerServing)]
            .filter(Boolean)
            .join(', ')}
          title={food.name}
          subtitle={subtitle}
          detail={
            synonymText && (
              <Text variant="secondary" weight="medium" color="accent">
                {synonymText}
              </Text>
            )
          }
          leading={<FoodIcon category={food.category} />}
          trailing={<Amount sodiumMg={food.sodiumMgPerServing} />}
          onPress={openPicker}
        />
      </RowGroupItem>
    </>
  );
}
