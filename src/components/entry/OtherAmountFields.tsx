import { Keyboard, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FieldLabel } from '@/components/ui/FieldLabel';
import { LabelledRow } from '@/components/ui/LabelledRow';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { RADIUS, SPACING } from '@/constants/spacing';
import { createStylesHook } from '@/contexts/theme';
import type { FoodUnit } from '@/domain/amounts/amount';
import { getSelection, type AmountInput } from '@/domain/amounts/amountInput';
import { getUnitMeasure } from '@/domain/amounts/derivedUnits';
import type { FoodForms } from '@/domain/amounts/loggableFood';
import { isMetricUnit, listUnitChoices, toServingInput } from '@/domain/amounts/unitChoices';
import { parseUnitText } from '@/domain/amounts/unitText';
import { formatSize } from '@/domain/amountText';
import { parseQuantity } from '@/domain/quantityInput';
import type { FormField } from '@/hooks/forms/useSchemaForm';

import { UnitChips } from './UnitChips';

/** The number pad has no slash. */
const QUANTITY_PRESETS = ['⅛', '¼', '⅓', '¾', '1½', '3'];

interface OtherAmountFieldsProps {
  forms: FoodForms;
  field: FormField<AmountInput>;
}

export function OtherAmountFields({ forms, field }: OtherAmountFieldsProps) {
  const styles = useStyles();
  const { value, setValue, inputProps } = field;
  const { food, unit } = getSelection(forms, value);
  const quantityText = value.quantityText ?? '';

  function selectPreset(preset: string) {
    Keyboard.dismiss();
    setValue({ ...value, quantityText: preset });
  }

  return (
    <>
      <LabelledRow>
        <FieldLabel text="Amount" />
        <Button
          label="Back to ½, 1, 2"
          variant="plain"
          onPress={() => setValue(toServingInput(food, value))}
        />
      </LabelledRow>
      <TextField
        {...inputProps}
        label="Amount"
        isLabelHidden
        appearance="number"
        inputMode="decimal"
        placeholder="How much"
        autoFocus={quantityText === ''}
        selectTextOnFocus
        value={quantityText}
        onChangeText={(text) => setValue({ ...value, quantityText: text })}
        accessibilityHint={`Counts ${unit.text}`}
        unit={formatUnitSuffix(unit, quantityText)}
      />
      {!isMetricUnit(unit) && (
        <View style={styles.presets}>
          {QUANTITY_PRESETS.map((preset) => {
            const isSelected = preset === quantityText;
            return (
              <Pressable
                key={preset}
                role="radio"
                label={preset}
                aria-checked={isSelected}
                onPress={() => selectPreset(preset)}
                style={[styles.preset, isSelected && styles.selectedPreset]}
              >
                <Text variant="control" color={isSelected ? 'accent' : 'text'}>
                  {preset}
                </Text>
              </Pressable>
            );
          })}
        </View>
      )}
      <UnitChips label="Of" choices={listUnitChoices(food)} field={field} />
    </>
  );
}

/** Returns "tsp · 1.5 g". A serving's name can be long, so only its chip has it. */
function formatUnitSuffix(unit: FoodUnit, quantityText: string): string {
  const { sizeUnit } = parseUnitText(unit.text);
  const measure = getUnitMeasure(unit);
  const result = parseQuantity(quantityText);
  const hasSize =
    result.isValid && unit.size !== null && measure !== sizeUnit && measure !== 'g or ml';
  return [measure, hasSize && `${formatSize(unit.size! * result.quantity)} ${sizeUnit}`]
    .filter(Boolean)
    .join(' · ');
}

const useStyles = createStylesHook((colors) => ({
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  preset: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.field,
  },
  selectedPreset: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
