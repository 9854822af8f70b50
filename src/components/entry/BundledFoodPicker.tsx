import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FoodHeading } from '@/components/food/FoodHeading';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { FieldLabel } from '@/components/ui/FieldLabel';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import type { BundledFood, Serving } from '@/domain/bundledFood';
import type { CalendarDate } from '@/domain/calendarDate';
import { createBundledFoodDraft } from '@/domain/entry';
import { findClosestServing, listServings } from '@/domain/servings';
import { getDateParams } from '@/hooks/ui/navigation';
import type { BundledServingChoices } from '@/services/diaryQueries/readServingChoices';

import { ServingSheet } from './ServingSheet';

/** Leaves part of the next chip in view, which shows that the row scrolls. */
const MAX_CHIP_WIDTH_FRACTION = 0.82;

interface BundledFoodPickerProps {
  choices: BundledServingChoices;
  date: CalendarDate | undefined;
}

export function BundledFoodPicker({ choices, date }: BundledFoodPickerProps) {
  const { unsaltedFood, lastFoodId, lastServingText } = choices;
  const { width } = useWindowDimensions();
  const [food, setFood] = useState(unsaltedFood?.id === lastFoodId ? unsaltedFood : choices.food);
  const [chosenServingText, setChosenServingText] = useState<string | null>(null);
  const [firstServingText, setFirstServingText] = useState(
    food.id === lastFoodId ? lastServingText : null,
  );
  const servings = listServings(food, firstServingText);
  const serving =
    servings.find(({ servingText }) => servingText === chosenServingText) ?? servings[0];

  // The two records publish different servings, and the choice of salt must not change the portion.
  function switchFood(nextFood: BundledFood) {
    setFood(nextFood);
    setFirstServingText(findClosestServing(nextFood, serving.servingGrams).servingText);
    setChosenServingText(null);
  }

  return (
    <ServingSheet
      draft={createBundledFoodDraft(food, serving, 1)}
      initialDate={date}
      header={<FoodHeading foodId={food.id} name={food.name} category={food.category} />}
      renderSecondaryAction={(chosenDate) => (
        <Button
          label="Save as my food"
          icon="bookmark-outline"
          variant="plain"
          onPress={() => openFoodCopy(food, serving, chosenDate)}
        />
      )}
    >
      {unsaltedFood && (
        <SegmentedControl
          label="Salt"
          options={[
            { value: choices.food, label: 'With salt' },
            { value: unsaltedFood, label: 'No salt added' },
          ]}
          value={food}
          onChange={switchFood}
        />
      )}
      {!unsaltedFood && food.hasAddedSalt && (
        <Text variant="secondary" color="textMuted">
          USDA’s recipe for this food includes table salt.
        </Text>
      )}
      <View style={styles.servings}>
        <FieldLabel text="Serving" />
        <ChipRow key={food.id}>
          {servings.map(({ servingText }) => (
            <Chip
              key={servingText}
              label={servingText}
              isSelected={servingText === serving.servingText}
              maxWidth={width * MAX_CHIP_WIDTH_FRACTION}
              onPress={() => setChosenServingText(servingText)}
            />
          ))}
        </ChipRow>
      </View>
    </ServingSheet>
  );
}

function openFoodCopy(
  { fdcId }: BundledFood,
  { servingText }: Serving,
  date: CalendarDate | undefined,
) {
  router.replace({
    pathname: '/food/new',
    params: { fdcId, servingText, next: 'log', ...getDateParams(date) },
  });
}

const styles = StyleSheet.create({ servings: { gap: SPACING.sm } });
