import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { formatMg } from '@/domain/amountText';
import { parseSaltGrams, type SodiumInput } from '@/domain/sodiumInput';

const UNIT_OPTIONS = [
  { value: 'mgSodium', label: 'mg sodium' },
  { value: 'gramsSalt', label: 'g salt' },
] as const;

const SALT_HINT = 'Sodium chloride is salt. Enter the grams in the amount eaten.';

interface SodiumInputProps {
  value: SodiumInput;
  onChange(value: SodiumInput): void;
}

/** Switching the unit clears the text, so that a value is never read in the wrong unit. */
export function SodiumUnitControl({ value, onChange }: SodiumInputProps) {
  return (
    <View style={styles.unitControl}>
      <SegmentedControl
        label="Unit"
        options={UNIT_OPTIONS}
        value={value.unit}
        onChange={(unit) => onChange({ unit, text: '' })}
      />
    </View>
  );
}

type SodiumFieldProps = SodiumInputProps & Pick<TextFieldProps, 'error' | 'autoFocus' | 'ref'>;

export function SodiumField({ value, onChange, ...fieldProps }: SodiumFieldProps) {
  const isSalt = value.unit === 'gramsSalt';
  return (
    <TextField
      {...fieldProps}
      label={isSalt ? 'Salt in grams' : 'Sodium in mg'}
      isLabelHidden
      appearance="number"
      inputMode={isSalt ? 'decimal' : 'numeric'}
      placeholder="Amount"
      value={value.text}
      onChangeText={(text) => onChange({ ...value, text })}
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
