import { useState } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Text } from '@/components/ui/Text';
import type { AmountInput } from '@/domain/amounts/amountInput';
import type { UnitChoice } from '@/domain/amounts/unitChoices';
import type { FormField } from '@/hooks/forms/useSchemaForm';

interface UnitChipsProps {
  label: string;
  choices: UnitChoice[];
  field: FormField<AmountInput>;
}

export function UnitChips({ label, choices, field: { value, setValue } }: UnitChipsProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const [initialUnitText] = useState(value.unitText);
  const shownChoices = choices.filter(
    ({ unit, isCommon }) => isExpanded || isCommon || unit.text === initialUnitText,
  );
  return (
    <ChipGroup label={label}>
      {shownChoices.map((choice) => (
        <Chip
          hasSmallText
          key={choice.unit.text}
          label={choice.label}
          isSelected={choice.unit.text === value.unitText}
          onPress={() => setValue({ ...value, unitText: choice.unit.text })}
        />
      ))}
      {shownChoices.length < choices.length && (
        <Chip hasSmallText label="More units" onPress={() => setIsExpanded(true)}>
          <Text variant="secondary" weight="semibold" color="accent">
            More
          </Text>
        </Chip>
      )}
    </ChipGroup>
  );
}
