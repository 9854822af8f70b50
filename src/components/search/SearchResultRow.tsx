import { router } from 'expo-router';
import { memo } from 'react';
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
import { getServingPickerHref } from '@/hooks/navigation';
import { splitMatchedText } from '@/services/foodSearch';

import type { SearchRow } from './searchRows';

interface SearchResultRowProps extends SearchRow {
  /** The search text, whose words are shown in bold. */
  text: string;
  date: CalendarDate | undefined;
}

export const SearchResultRow = memo(function SearchResultRow({
  food,
  matchedSynonym,
  sectionTitle,
  isLastInSection,
  text,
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
          title={splitMatchedText(food.name, text).map((part, index) =>
            part.isMatch ? (
              <Text key={index} weight="bold">
                {part.text}
              </Text>
            ) : (
              part.text
            ),
          )}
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
});
