import { useState } from 'react';

import type { CalendarDate } from '@/domain/calendarDate';
import { createQuickAddDraft, createUserFoodDraft } from '@/domain/entry';
import type { EntryTime } from '@/domain/entryTime';
import { EMPTY_FOOD_FORM, hasFoodFormChanged, parseFoodForm } from '@/domain/foodForm';
import { parseQuickAdd } from '@/domain/quickAddForm';
import { useEntryActions } from '@/hooks/useEntryActions';
import { useFormValues } from '@/hooks/useFormValues';
import { useSubmission } from '@/hooks/useSubmission';
import { useUserFoodActions } from '@/hooks/useUserFoods';

export function useQuickAddForm(date: CalendarDate | undefined) {
  const { addEntry } = useEntryActions();
  const { buildUserFood } = useUserFoodActions();
  const submission = useSubmission();
  const { values, setField, getFieldProps, showErrors, clearError } = useFormValues(
    EMPTY_FOOD_FORM,
    ['amount', 'name', 'servingText'],
  );
  const [entryTime, setEntryTime] = useState<Partial<EntryTime>>({ date });
  const [savesFood, setSavesFood] = useState(false);

  function saveEntry() {
    const result = parseQuickAdd(values.name, values.amount);
    if (!result.isValid) return showErrors(result.errors);
    submission.submitTask(() =>
      addEntry(createQuickAddDraft(result.name, result.sodiumMg), entryTime),
    );
  }

  function saveEntryWithFood() {
    const result = parseFoodForm(values);
    if (!result.isValid) return showErrors(result.errors);
    const food = buildUserFood(result.fields);
    submission.submitTask(() =>
      addEntry({ ...createUserFoodDraft(food, 1), source: 'quick' }, entryTime, food),
    );
  }

  function changeSavesFood(isOn: boolean) {
    setSavesFood(isOn);
    clearError('name');
    clearError('servingText');
  }

  return {
    values,
    getFieldProps,
    setField,
    entryTime,
    setEntryTime,
    savesFood,
    changeSavesFood,
    hasChanges: hasFoodFormChanged(values, EMPTY_FOOD_FORM),
    submission,
    submitForm: savesFood ? saveEntryWithFood : saveEntry,
  };
}
