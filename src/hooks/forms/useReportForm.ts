import { useState } from 'react';
import * as v from 'valibot';

import { createConstantSchema, nameFieldSchema } from '@/hooks/forms/fieldSchemas';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { useSetting } from '@/hooks/queries/settings';

const reportFormSchema = v.object({
  personName: v.lazy((text) =>
    String(text).trim() === '' ? createConstantSchema('') : nameFieldSchema,
  ),
});

/** The name that the report prints. It is stored when the report is shared. */
export function useReportForm() {
  const storedName = useSetting('reportName', 'The name on the report');
  const [initialValues] = useState({ personName: storedName.value });
  const { form, hasChanges, handleSubmit, reset } = useSchemaForm(reportFormSchema, initialValues);
  return {
    form,
    hasChanges,
    submitForm: (onValid: (personName: string) => void) =>
      handleSubmit(({ personName }) => {
        if (personName !== storedName.value) storedName.setValue(personName);
        reset({ personName });
        onValid(personName);
      })(),
  };
}
