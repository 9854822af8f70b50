import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FoodIcon } from '@/components/food/FoodIcon';
import { Amount } from '@/components/ui/Amount';
import { Button, BUTTON_HEIGHT } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/spacing';
import { calculateAmountMg, formatAmount } from '@/domain/amounts/amount';
import { formatInteger, formatMg, formatShare } from '@/domain/amountText';
import { splitFoodName } from '@/domain/foodNames';
import { formatQuantity } from '@/domain/quantityInput';
import { createDishUnit, type Ingredient } from '@/domain/recipe';
import {
  changeIngredientQuantity,
  getQuantityError,
  type IngredientInput,
} from '@/domain/recipeForm';

interface IngredientListProps {
  inputs: IngredientInput[];
  onChange(inputs: IngredientInput[]): void;
  onAdd(): void;
}

export function IngredientList({ inputs, onChange, onAdd }: IngredientListProps) {
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const totalMg = createDishUnit(inputs.map(({ ingredient }) => ingredient)).sodiumMg;

  function removeInput(removedIndex: number) {
    setOpenIndex(null);
    onChange(inputs.filter((_, index) => index !== removedIndex));
  }

  return (
    <View>
      <SectionHeader isFirst title="Ingredients" detail={formatInteger(inputs.length)} />
      <RowGroup>
        {inputs.map((input, index) => (
          <Fragment key={index}>
            <IngredientRow
              ingredient={input.ingredient}
              totalMg={totalMg}
              onPress={() => setOpenIndex(index === openIndex ? null : index)}
            />
            {(index === openIndex || getQuantityError(input)) && (
              <IngredientFields
                input={input}
                onChange={(nextInput) =>
                  onChange(inputs.map((other) => (other === input ? nextInput : other)))
                }
                onRemove={() => removeInput(index)}
              />
            )}
          </Fragment>
        ))}
        <Button
          label="Add ingredient"
          icon="add"
          variant="plain"
          onPress={onAdd}
          style={styles.addButton}
        />
      </RowGroup>
    </View>
  );
}

function IngredientRow({
  ingredient,
  totalMg,
  onPress,
}: {
  ingredient: Ingredient;
  totalMg: number;
  onPress(): void;
}) {
  const { name, category, amount } = ingredient;
  const sodiumMg = calculateAmountMg(amount);
  const share = totalMg === 0 ? 0 : (amount.quantity * amount.unit.sodiumMg) / totalMg;
  return (
    <ListRow
      label={[
        name,
        formatAmount(amount),
        formatMg(sodiumMg),
        share > 0 && `${formatShare(share)} of the recipe`,
      ]
        .filter(Boolean)
        .join(', ')}
      {...splitFoodName(name)}
      subtitle={formatAmount(amount)}
      detail={
        <View style={styles.share}>
          <ProgressBar fraction={share} />
        </View>
      }
      leading={<FoodIcon name={name} category={category} />}
      trailing={<Amount sodiumMg={sodiumMg} />}
      onPress={onPress}
    />
  );
}

function IngredientFields({
  input,
  onChange,
  onRemove,
}: {
  input: IngredientInput;
  onChange(input: IngredientInput): void;
  onRemove(): void;
}) {
  const { quantity, unit } = input.ingredient.amount;
  return (
    <View style={styles.fields}>
      <TextField
        label="Amount"
        inputMode="decimal"
        selectTextOnFocus
        value={input.quantityText ?? formatQuantity(quantity)}
        onChangeText={(text) => onChange(changeIngredientQuantity(input, text))}
        hint={`Counts ${unit.text}`}
        error={getQuantityError(input)}
      />
      <Button label="Remove ingredient" icon="trash-outline" variant="danger" onPress={onRemove} />
    </View>
  );
}

const styles = StyleSheet.create({
  addButton: { minHeight: BUTTON_HEIGHT },
  share: { paddingTop: SPACING.xs },
  fields: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
