import { Keyboard } from 'react-native';
import * as v from 'valibot';

import { useServices } from '@/contexts/services';
import { formatInteger } from '@/domain/amountText';
import { toCalendarDate } from '@/domain/calendarDate';
import { parseTargetMg } from '@/domain/sodiumInput';
import { ACTIVE_TARGET_MODES, NO_TARGET, type TargetMode, type TargetValue } from '@/domain/target';
import { useFormWrite } from '@/hooks/queries/submission';
import { createSaveTargetWrite } from '@/hooks/queries/targets';
import { useTargetStore } from '@/stores/targetStore';

import { createFieldSchema, selectSodiumMg } from './fieldSchemas';
import { useSchemaForm } from './useSchemaForm';

export interface TargetFormValues {
  mode: TargetMode;
  text: string;
}

const targetSchema = v.variant('mode', [
  v.object({ mode: v.literal('none') }),
  v.object({
    mode: v.picklist(ACTIVE_TARGET_MODES),
    text: createFieldSchema(parseTargetMg, selectSodiumMg),
  }),
]);

function toTargetFormValues(target: TargetValue): TargetFormValues {
  return { mode: target.mode, text: target.mode === 'none' ? '' : formatInteger(target.valueMg) };
}

/** An edit lasts until the target in force changes, by this form's save or by a restore. */
export function useTargetForm() {
  const { clock } = useServices();
  const submission = useFormWrite({ isFinal: false });
  const currentTarget = useTargetStore((state) => state.currentTarget);
  const { form, hasChanges, handleSubmit, reset } = useSchemaForm(
    targetSchema,
    toTargetFormValues(currentTarget ?? NO_TARGET),
  );

  const submitForm = handleSubmit((values) => {
    const target = values.mode === 'none' ? NO_TARGET : { mode: values.mode, valueMg: values.text };
    const write = createSaveTargetWrite({
      ...target,
      effectiveFrom: toCalendarDate(clock.getCurrentTime()),
    });
    submission.submit({
      ...write,
      onSuccess() {
        write.onSuccess?.();
        reset(toTargetFormValues(target));
        Keyboard.dismiss();
      },
    });
  });

  return { form, hasChanges, submission, submitForm };
}
