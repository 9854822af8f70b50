import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useClock } from '@/contexts/clock';
import { useServices } from '@/contexts/services';
import { formatInteger } from '@/domain/amountText';
import { toCalendarDate } from '@/domain/calendarDate';
import { parseTargetMg } from '@/domain/sodiumInput';
import { getTargetForDate, NO_TARGET, type TargetMode, type TargetValue } from '@/domain/target';
import { formatTarget } from '@/domain/targetText';
import { useDiaryWrite } from '@/hooks/useDiaryWrite';
import { useSubmission } from '@/hooks/useSubmission';
import { useTargets } from '@/hooks/useTargets';
import { showToast } from '@/stores/toastStore';

interface TargetFormValues {
  mode: TargetMode;
  text: string;
}

/** An edit lasts until the target in force changes, by this form's save or by a restore. */
export function useTargetForm() {
  const { clock } = useServices();
  const writeDiary = useDiaryWrite();
  const submission = useSubmission({ isRepeatable: true });
  const savedTarget = getTargetForDate(useTargets(), useClock().today);
  const savedValues: TargetFormValues = {
    mode: savedTarget?.mode ?? 'none',
    text: savedTarget ? formatInteger(savedTarget.valueMg) : '',
  };
  const [edit, setEdit] = useState<{ baseline: string; values: TargetFormValues } | null>(null);
  const [error, setError] = useState<string>();
  const baseline = JSON.stringify(savedValues);
  if (edit && edit.baseline !== baseline) setEdit(null);
  const values = edit?.values ?? savedValues;
  const parsedValue = parseTargetMg(values.text);

  function setValues(changes: Partial<TargetFormValues>) {
    setEdit({ baseline, values: { ...values, ...changes } });
    setError(undefined);
  }

  function saveTarget(target: TargetValue) {
    submission.submitTask(async () => {
      const effectiveFrom = toCalendarDate(clock.getCurrentTime());
      await writeDiary((repository) => repository.setTarget({ ...target, effectiveFrom }));
      Keyboard.dismiss();
      showToast({
        message: target.mode === 'none' ? 'Target cleared' : `Saved: ${formatTarget(target)}`,
      });
    });
  }

  function submitForm() {
    if (values.mode === 'none') return saveTarget(NO_TARGET);
    if (parsedValue.isValid) saveTarget({ mode: values.mode, valueMg: parsedValue.sodiumMg });
    else setError(parsedValue.message);
  }

  const valueMg = parsedValue.isValid ? parsedValue.sodiumMg : null;
  const hasChanges =
    values.mode !== savedValues.mode ||
    (values.mode !== 'none' && valueMg !== savedTarget?.valueMg);

  return { values, setValues, valueMg, error, hasChanges, submission, submitForm };
}
