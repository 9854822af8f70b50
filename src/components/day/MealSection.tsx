import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChoiceDialog } from '@/components/ui/ChoiceDialog';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { useClock } from '@/contexts/clock';
import { formatCount, formatMg } from '@/domain/amountText';
import { formatMealName } from '@/domain/dayParts';
import { sumEntryMg } from '@/domain/entry';
import type { RepeatableMeal } from '@/domain/recentFoods';
import { useCreateEntriesWrite } from '@/hooks/queries/additions';
import { useControlWrite, useIsWritePending } from '@/hooks/queries/controlWrite';
import { getNewRecipeHref } from '@/hooks/ui/navigation';

import { EntryRow } from './EntryRow';

/** The entries of one part of the day, newest first, under their subtotal. */
export function MealSection({ meal }: { meal: RepeatableMeal }) {
  const entries = [...meal.entries].reverse();
  return (
    <>
      <View style={styles.header}>
        <View accessible role="heading" style={styles.titles}>
          <Text variant="secondary" weight="semibold" color="textMuted">
            {meal.part}
          </Text>
          <Text variant="secondary" weight="semibold" isTabular>
            {formatMg(sumEntryMg(entries))}
          </Text>
        </View>
        <MealMenu meal={meal} />
      </View>
      {entries.map((entry, index) => (
        <EntryRow
          key={entry.id}
          entry={entry}
          isFirst={index === 0}
          isLast={index === entries.length - 1}
        />
      ))}
    </>
  );
}

function MealMenu({ meal }: { meal: RepeatableMeal }) {
  const { date, part, drafts } = meal;
  const { today } = useClock();
  const [isOpen, setIsOpen] = useState(false);
  const createEntriesWrite = useCreateEntriesWrite();
  const submitWrite = useControlWrite();
  const controlKey = `meal:${date}:${part}`;
  const isPending = useIsWritePending([controlKey]);

  function logAgain() {
    setIsOpen(false);
    submitWrite({ ...createEntriesWrite(drafts, {}), controlKey });
  }

  function openRecipeEditor() {
    setIsOpen(false);
    router.navigate(getNewRecipeHref({ mealDate: date, mealPart: part }));
  }

  return (
    <>
      <IconButton
        label={`${part} options`}
        icon="ellipsis-horizontal"
        size={20}
        color="textMuted"
        isBusy={isPending}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceDialog
          title={formatMealName(meal, today)}
          message={`${formatCount(drafts.length, 'food')}, ${formatMg(sumEntryMg(drafts))}`}
          choices={[
            { label: 'Log again today', icon: 'repeat', onPress: logAgain },
            { label: 'Save as a recipe', icon: 'restaurant-outline', onPress: openRecipeEditor },
          ]}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.xs },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
