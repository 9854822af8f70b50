import { router, useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { FoodForm } from '@/components/food/FoodForm';
import { isGtin } from '@/domain/barcode';
import { FOOD_CATEGORIES } from '@/domain/foodCategory';
import { parseSodiumMg } from '@/domain/sodiumInput';
import type { UserFood, UserFoodFields } from '@/domain/userFood';
import { getServingPickerHref } from '@/hooks/ui/navigation';
import { useDateParam } from '@/hooks/ui/useDateParam';

/** The parameters prefill the form. With `next`, the Serving Picker opens on the saved food. */
type NewFoodParams = Partial<Record<keyof UserFoodFields, string>> & { next?: 'log' };

export default function NewFoodRoute() {
  const params = useLocalSearchParams<NewFoodParams>();
  const { date, time, isValid } = useDateParam();
  if (!isValid) return <NotFoundScreen subject="day" />;

  const openPicker = (food: UserFood) =>
    router.replace(getServingPickerHref({ foodId: food.id, date, time }));
  return (
    <FoodForm
      initialFields={parseInitialFields(params)}
      onSaved={params.next === 'log' ? openPicker : undefined}
    />
  );
}

function parseInitialFields({
  name,
  servingText,
  category,
  barcode = '',
  sodiumMgPerServing = '',
}: NewFoodParams): Partial<UserFoodFields> {
  const sodium = parseSodiumMg(sodiumMgPerServing);
  return {
    name,
    servingText,
    barcode: isGtin(barcode) ? barcode : undefined,
    category: FOOD_CATEGORIES.find((candidate) => candidate === category),
    sodiumMgPerServing: sodium.isValid ? sodium.sodiumMg : undefined,
  };
}
