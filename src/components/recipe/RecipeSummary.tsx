import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { InlineError } from '@/components/ui/InlineError';
import { LabelledRow } from '@/components/ui/LabelledRow';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/spacing';
import { createStylesHook } from '@/contexts/theme';
import { formatInteger, formatMg } from '@/domain/amountText';
import { MAX_RECIPE_SERVING_COUNT } from '@/domain/limits';
import { calculateRecipeServingMg, calculateRecipeTotalMg, type Ingredient } from '@/domain/recipe';
import { parseServingCount, type RecipeFormValues } from '@/domain/recipeForm';
import { useFormField, type Form } from '@/hooks/forms/useSchemaForm';

interface RecipeSummaryProps {
  form: Form<RecipeFormValues>;
  ingredients: Ingredient[];
}

/** The sodium in a serving and in the whole dish, and the number of servings. */
export function RecipeSummary({ form, ingredients }: RecipeSummaryProps) {
  const styles = useStyles();
  const { value, setValue, inputProps } = useFormField<RecipeFormValues, string>(
    form,
    'servingCountText',
  );
  const result = parseServingCount(value);
  const servingCount = result.isValid ? result.count : null;
  const servingText =
    servingCount === null
      ? '–'
      : formatInteger(calculateRecipeServingMg({ ingredients, servingCount }));

  return (
    <Card>
      <View accessible aria-live="polite" style={styles.totals}>
        <Text variant="number" isTabular>
          {servingText}
          <Text color="textMuted">{' mg a serving'}</Text>
        </Text>
        <Text variant="secondary" color="textMuted">
          {`${formatMg(calculateRecipeTotalMg(ingredients))} in the whole recipe`}
        </Text>
      </View>
      <LabelledRow>
        <Text>Makes</Text>
        <View style={styles.stepper}>
          <IconButton
            label="One serving fewer"
            icon="remove"
            background="surfaceRaised"
            isDisabled={servingCount === 1}
            onPress={() => setValue(String((servingCount ?? 2) - 1))}
          />
          <View style={styles.count}>
            <TextField
              {...inputProps}
              error={undefined}
              label="Servings"
              isLabelHidden
              inputMode="numeric"
              selectTextOnFocus
              value={value}
              onChangeText={setValue}
              unit={servingCount === 1 ? 'serving' : 'servings'}
            />
          </View>
          <IconButton
            label="One serving more"
            icon="add"
            background="surfaceRaised"
            isDisabled={servingCount === MAX_RECIPE_SERVING_COUNT}
            onPress={() => setValue(String((servingCount ?? 0) + 1))}
          />
        </View>
      </LabelledRow>
      {inputProps.error && (
        <InlineError message={inputProps.error} attemptCount={inputProps.attemptCount} />
      )}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  totals: { paddingBottom: SPACING.md, borderBottomWidth: 1, borderColor: colors.border },
  stepper: {
    flexGrow: 1,
    flexBasis: 240,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  count: { flex: 1 },
}));
