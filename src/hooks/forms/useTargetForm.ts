import { useState } from 'react';
import { Keyboard } from 'react-native';
import * as v from 'valibot';

import { useServices } from '@/contexts/services';
import { toCalendarDate } from '@/domain/calendarDate';
import {
  parseTargetInput,
  toSodiumInput,
  type SodiumInput,
  type SodiumUnit,
} from '@/domain/sodiumInput';
import { ACTIVE_TARGET_MODES, NO_TARGET, type TargetMode, type TargetValue } from '@/domain/target';
import { useSettings } from '@/hooks/queries/settings';
import { useFormWrite } from '@/hooks/queries/submission';
import { createSaveTargetWrite } from '@/hooks/queries/targets';
import { useTargetStore } from '@/stores/targetStore';

import { createFieldSchema, selectSodiumMg } from './fieldSchemas';
import { useSchemaForm } from './useSchemaForm';

export interface TargetFormValues {
  mode: TargetMode;
  sodium: SodiumInput;
}

const targetSchema = v.variant('mode', [
  v.object({ mode: v.literal('none') }),
  v.object({
    mode: v.picklist(ACTIVE_TARGET_MODES),
    sodium: createFieldSchema(parseTargetInput, selectSodiumMg),
  }),
]);

function toTargetFormValues({ mode, valueMg }: TargetValue, unit: SodiumUnit): TargetFormValues {
  return { mode, sodium: toSodiumInput(unit, valueMg ?? undefined) };
}

/** An edit lasts until the target in force changes, by this form's save or by a restore. */
export function useTargetForm() {
  const { clock } = useServices();
  const submission = useFormWrite({ isFinal: false });
  const { sodiumUnit } = useSettings();
  // A change of initial values resets the form, so they follow the unit only after a save.
  const [initialUnit, setInitialUnit] = useState(sodiumUnit);
  const currentTarget = useTargetStore((state) => state.currentTarget);
  const { form, hasChanges, handleSubmit, reset } = useSchemaForm(
    targetSchema,
    toTargetFormValues(currentTarget ?? NO_TARGET, initialUnit),
  );

  const submitForm = handleSubmit((values) => {
    const target =
      values.mode === 'none' ? NO_TARGET : { mode: values.mode, valueMg: values.sodium };
    const write = createSaveTargetWrite({
      ...target,
      effectiveFrom: toCalendarDate(clock.getCurrentTime()),
    });
    submission.submit({
      ...write,
      onSuccess() {
        write.onSuccess?.();
        setInitialUnit(sodiumUnit);
        reset(toTargetFormValues(target, sodiumUnit));
        Keyboard.dismiss();
      },
    });
  });

  return { form, hasChanges, submission, submitForm };
}
