import type { FieldPathByValue, FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import { formatMg } from '@/domain/amountText';
import {
  formatSaltEquivalent,
  parseSodiumInput,
  switchSodiumUnit,
  type SodiumInput,
  type SodiumUnit,
} from '@/domain/sodiumInput';
import { useFormField, type Form } from '@/hooks/forms/useSchemaForm';
import { useSetting } from '@/hooks/queries/settings';

const UNIT_OPTIONS = [
  { value: 'mgSodium', label: 'mg sodium' },
  { value: 'gramsSalt', label: 'g salt' },
] as const;

interface SodiumInputProps<Values extends FieldValues> {
  form: Form<Values>;
  name: FieldPathByValue<Values, SodiumInput>;
}

export function SodiumUnitControl<Values extends FieldValues>({
  form,
  name,
}: SodiumInputProps<Values>) {
  const { value, isDirty, setValue } = useFormField<Values, SodiumInput>(form, name);
  const unitSetting = useSetting('sodiumUnit', 'The unit that amounts open on');

  function switchUnit(unit: SodiumUnit) {
    const nextValue = switchSodiumUnit(value, unit);
    // Showing an untouched value in the other unit is no change to the form.
    if (isDirty) setValue(nextValue);
    else form.resetField(name, { defaultValue: nextValue as never });
    unitSetting.setValue(unit);
  }

  return (
    <View style={styles.unitControl}>
      <SegmentedControl
        label="Unit"
        options={UNIT_OPTIONS}
        value={value.unit}
        onChange={switchUnit}
      />
    </View>
  );
}

interface SodiumFieldProps<Values extends FieldValues> extends SodiumInputProps<Values> {
  autoFocus?: boolean;
  /** Makes the field a daily target, which shows its value in both units. */
  isTarget?: boolean;
}

export function SodiumField<Values extends FieldValues>({
  form,
  name,
  autoFocus,
  isTarget = false,
}: SodiumFieldProps<Values>) {
  const { value, setValue, inputProps } = useFormField<Values, SodiumInput>(form, name);
  const isSalt = value.unit === 'gramsSalt';
  const amountLabel = isSalt ? 'Salt in grams' : 'Sodium in mg';
  const result = parseSodiumInput(value);
  const hints = [
    result.isValid && isSalt && `Equal to ${formatMg(result.sodiumMg)} sodium.`,
    result.isValid &&
      !isSalt &&
      isTarget &&
      `Equal to ${formatSaltEquivalent(result.sodiumMg)} of salt.`,
    isSalt && 'Sodium chloride is salt.',
  ];
  return (
    <TextField
      {...inputProps}
      autoFocus={autoFocus}
      label={isTarget ? `Daily target in ${isSalt ? 'grams of salt' : 'mg'}` : amountLabel}
      isLabelHidden
      appearance="number"
      inputMode={isSalt ? 'decimal' : 'numeric'}
      placeholder="Amount"
      selectTextOnFocus={value.storedMg !== undefined}
      value={value.text}
      onChangeText={(text) => setValue({ unit: value.unit, text })}
      hint={hints.filter(Boolean).join(' ') || undefined}
      unit={isSalt ? 'g salt' : 'mg'}
    />
  );
}

const styles = StyleSheet.create({ unitControl: { minWidth: 164, maxWidth: '100%' } });
