import { useRef, useState } from 'react';

import { announceMessage } from './ui/useAnnouncement';

type FormErrors<Values> = Partial<Record<keyof Values, string>>;

interface Focusable {
  focus(): void;
}

/** Holds a form's values and errors. `fieldOrder` lists its text fields from top to bottom. */
export function useFormValues<Values extends object>(
  initialValues: Values,
  fieldOrder: (keyof Values)[],
) {
  const [values, setValues] = useState(initialValues);
  const [errors, setErrors] = useState<FormErrors<Values>>({});
  const inputsRef = useRef(new Map<keyof Values, Focusable | null>());

  function clearError(name: keyof Values) {
    setErrors((current) => ({ ...current, [name]: undefined }));
  }

  function setField<Name extends keyof Values>(name: Name, value: Values[Name]) {
    setValues((current) => ({ ...current, [name]: value }));
    clearError(name);
  }

  function focusField(name: keyof Values) {
    inputsRef.current.get(name)?.focus();
  }

  /** Focuses the first invalid field, which scrolls it into view. */
  function showErrors(nextErrors: FormErrors<Values>) {
    setErrors(nextErrors);
    const firstInvalidName = fieldOrder.find((name) => nextErrors[name] !== undefined);
    if (firstInvalidName === undefined) return;
    focusField(firstInvalidName);
    // An error announces itself only when it appears, so a repeated one would be silent.
    const shownError = errors[firstInvalidName];
    if (shownError !== undefined) announceMessage(shownError);
  }

  function getFieldProps(name: keyof Values) {
    return {
      error: errors[name],
      ref: (input: Focusable | null) => void inputsRef.current.set(name, input),
    };
  }

  return { values, setField, getFieldProps, focusField, showErrors, clearError };
}
