import isDeepEqual from 'fast-deep-equal';

import { createEntry, type Entry } from '@/domain/entry';
import { getEntryTime, moveLoggedAt } from '@/domain/entryTime';
import { parseQuickAdd } from '@/domain/quickAddForm';
import type { SodiumInput } from '@/domain/sodiumInput';
import { useEntryActions } from '@/hooks/useEntryActions';
import { useFormValues } from '@/hooks/useFormValues';
import { useSubmission } from '@/hooks/useSubmission';

export function useEntryForm(entry: Entry) {
  const { updateEntry, deleteEntry } = useEntryActions();
  const submission = useSubmission();
  const initialValues = {
    name: entry.nameSnapshot,
    amount: { unit: 'mgSodium', text: String(entry.baseMg) } as SodiumInput,
    multiplier: entry.multiplier,
    entryTime: getEntryTime(entry.loggedAt),
  };
  const { values, setField, getFieldProps, showErrors } = useFormValues(initialValues, [
    'amount',
    'name',
  ]);

  function saveChanges(changes: Partial<Entry>) {
    const loggedAt = moveLoggedAt(entry.loggedAt, values.entryTime);
    submission.submitTask(() =>
      updateEntry(createEntry(entry.id, { ...entry, ...changes }, loggedAt)),
    );
  }

  function submitForm() {
    if (entry.source !== 'quick') return saveChanges({ multiplier: values.multiplier });
    const result = parseQuickAdd(values.name, values.amount);
    if (!result.isValid) return showErrors(result.errors);
    saveChanges({ nameSnapshot: result.name, baseMg: result.sodiumMg });
  }

  return {
    values,
    setField,
    getFieldProps,
    hasChanges: !isDeepEqual(values, initialValues),
    submission,
    submitForm,
    removeEntry: () => submission.submitTask(() => deleteEntry(entry)),
  };
}
