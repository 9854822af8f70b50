import type { FieldPathByValue, FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import { formatMg } from '@/domain/amountText';
import { parseSaltGrams, type SodiumInput } from '@/domain/sodiumInput';
import { useFormField, type Form } from '@/hooks/forms/useSchemaForm';

const UNIT_OPTIONS = [
  { value: 'mgSodium', label: 'mg sodium' },
  { value: 'gramsSalt', label: 'g salt' },
] as const;

const SALT_HINT = 'Sodium chloride is salt. Enter the grams in the amount eaten.';

interface SodiumInputProps<Values extends FieldValues> {
  form: Form<Values>;
  name: FieldPathByValue<Values, SodiumInput>;
}

/** Switching the unit clears the text, so that a value is never read in the wrong unit. */
export function SodiumUnitControl<Values extends FieldValues>({
  form,
  name,
}: SodiumInputProps<Values>) {
  const { value, setValue } = useFormField<Values, SodiumInput>(form, name);
  return (
    <View style={styles.unitControl}>
      <SegmentedControl
        label="Unit"
        options={UNIT_OPTIONS}
        value={value.unit}
        onChange={(unit) => setValue({ unit, text: '' })}
      />
    </View>
  );
}

export function SodiumField<Values extends FieldValues>({
  form,
  name,
  autoFocus,
}: SodiumInputProps<Values> & { autoFocus?: boolean }) {
  const { value, setValue, inputProps } = useFormField<Values, SodiumInput>(form, name);
  const isSalt = value.unit === 'gramsSalt';
  return (
    <TextField
      {...inputProps}
      autoFocus={autoFocus}
      label={isSalt ? 'Salt in grams' : 'Sodium in mg'}
      isLabelHidden
      appearance="number"
      inputMode={isSalt ? 'decimal' : 'numeric'}
      placeholder="Amount"
      value={value.text}
      onChangeText={(text) => setValue({ ...value, text })}
      hint={isSalt ? getSaltHint(value.text) : undefined}
      unit={isSalt ? 'g salt' : 'mg'}
    />
  );
}

function getSaltHint(text: string): string {
  const result = parseSaltGrams(text);
  return result.isValid ? `Equal to ${formatMg(result.sodiumMg)} sodium. ${SALT_HINT}` : SALT_HINT;
}

const styles = StyleSheet.create({ unitControl: { minWidth: 164, maxWidth: '100%' } });
