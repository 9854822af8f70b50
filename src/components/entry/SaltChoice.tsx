import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import type { AmountInput } from '@/domain/amounts/amountInput';
import type { FoodForms } from '@/domain/amounts/loggableFood';
import type { FormField } from '@/hooks/forms/useSchemaForm';

interface SaltChoiceProps {
  forms: FoodForms;
  field: FormField<AmountInput>;
}

/** The two forms have the same servings, so the switch changes only the value. */
export function SaltChoice({ forms, field: { value, setValue } }: SaltChoiceProps) {
  if (forms.length === 1) {
    return (
      forms[0].hasAddedSalt &&
      !forms[0].saltForm && (
        <Text variant="secondary" color="textMuted">
          USDA’s recipe for this food includes table salt.
        </Text>
      )
    );
  }
  const [salted, unsalted] = forms[0].saltForm === 'salted' ? forms : [forms[1], forms[0]];
  const options = [
    { value: salted.id, label: 'With salt' },
    { value: unsalted.id, label: 'No salt added' },
  ];
  return (
    <SegmentedControl
      label="Salt"
      options={options}
      value={value.foodId}
      onChange={(foodId) => setValue({ ...value, foodId })}
    />
  );
}
