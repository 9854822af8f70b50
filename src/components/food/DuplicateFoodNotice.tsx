import { useWatch } from 'react-hook-form';

import { Text } from '@/components/ui/Text';
import { formatMg } from '@/domain/amountText';
import type { FoodFormValues } from '@/domain/foodForm';
import { normalizeName } from '@/domain/textInput';
import type { Form } from '@/hooks/forms/useSchemaForm';
import { useUserFoods } from '@/hooks/queries/userFoods';

interface DuplicateFoodNoticeProps {
  form: Form<FoodFormValues>;
  /** The food that the form edits, or has just saved. */
  editedFoodId: string | undefined;
}

/** Points out a food of the user's that already has the typed name. */
export function DuplicateFoodNotice({ form, editedFoodId }: DuplicateFoodNoticeProps) {
  const nameKey = normalizeName(useWatch({ control: form.control, name: 'name' }));
  const { data: foods = [] } = useUserFoods();
  const foodByNameKey = new Map(
    foods.filter(({ id }) => id !== editedFoodId).map((food) => [normalizeName(food.name), food]),
  );
  const food = foodByNameKey.get(nameKey);
  if (!food) return null;
  return (
    <Text role="status" variant="secondary" weight="medium" color="accent">
      {`“${food.name}” is already in My Foods: ${formatMg(food.sodiumMgPerServing)} in ${food.servingText}.`}
    </Text>
  );
}
