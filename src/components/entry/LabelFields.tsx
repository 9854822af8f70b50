import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';

import { SodiumField } from '@/components/food/SodiumField';
import { FieldLabel } from '@/components/ui/FieldLabel';
import { FormTextField } from '@/components/ui/FormTextField';
import { KeyValueRow } from '@/components/ui/KeyValueRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { RADIUS, SPACING } from '@/constants/spacing';
import { createStylesHook } from '@/contexts/theme';
import { PER_100_SERVING_TEXT, type LabelBasis } from '@/domain/amounts/labelAmount';
import { formatMg } from '@/domain/amountText';
import { formatSaltEquivalent } from '@/domain/sodiumInput';
import { labelSchema, type LabelValues } from '@/hooks/forms/labelSchema';
import { useFormField, type Form } from '@/hooks/forms/useSchemaForm';

export const BASIS_OPTIONS = [
  { value: 'total', label: 'What I had' },
  { value: 'serving', label: '1 serving' },
  { value: 'per100', label: PER_100_SERVING_TEXT },
] as const;

interface LabelFormValues {
  label: LabelValues;
}

/** The value on a label, what it is for, and how much of that was eaten. */
export function LabelFields<Values extends LabelFormValues>({
  form: parentForm,
  autoFocus,
}: {
  form: Form<Values>;
  autoFocus?: boolean;
}) {
  // react-hook-form's types cannot narrow a form to some of its fields.
  const form = parentForm as unknown as Form<LabelFormValues>;
  const basis = useFormField<LabelFormValues, LabelBasis>(form, 'label.basis');
  const isPer100 = basis.value === 'per100';
  return (
    <>
      <SodiumField form={form} name="label.sodium" autoFocus={autoFocus} />
      <View style={styles.basis}>
        <FieldLabel text="That figure is for" />
        <SegmentedControl<LabelBasis>
          label="That figure is for"
          options={BASIS_OPTIONS}
          value={basis.value}
          onChange={basis.setValue}
        />
      </View>
      {basis.value !== 'total' && (
        <>
          <FormTextField
            form={form}
            name="label.quantityText"
            label="I had"
            inputMode="decimal"
            placeholder={isPer100 ? 'Such as 205' : 'Such as 2.5'}
            autoFocus={basis.isDirty}
            unit={isPer100 ? 'g or ml' : 'servings'}
            accessibilityHint={isPer100 ? 'In grams or millilitres' : 'In servings'}
          />
          <LabelTotal form={form} />
        </>
      )}
    </>
  );
}

function LabelTotal({ form }: { form: Form<LabelFormValues> }) {
  const styles = useTotalStyles();
  const values = useWatch({ control: form.control, name: 'label' });
  const result = v.safeParse(labelSchema, values);
  if (!result.success) return null;
  const { baseMg } = result.output.createDraft('');
  const name =
    values.sodium.unit === 'gramsSalt'
      ? `${formatSaltEquivalent(baseMg)} of salt is`
      : 'That comes to';
  return (
    <View style={styles.total}>
      <KeyValueRow name={name} value={`${formatMg(baseMg)} sodium`} />
    </View>
  );
}

const styles = StyleSheet.create({ basis: { gap: SPACING.xs } });

const useTotalStyles = createStylesHook((colors) => ({
  total: { padding: SPACING.md, borderRadius: RADIUS.field, backgroundColor: colors.surfaceRaised },
}));
