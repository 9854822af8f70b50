import { router, useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { FoodForm } from '@/components/food/FoodForm';
import { copyBundledFood, EMPTY_FOOD_FORM, toFoodFormValues } from '@/domain/foodForm';
import { listServings } from '@/domain/servings';
import type { UserFood } from '@/domain/userFood';
import { getServingPickerHref } from '@/hooks/ui/navigation';
import { useDateParam } from '@/hooks/ui/useDateParam';
import { findBundledFood, loadFoodCatalog } from '@/services/foodSearch';

type NewFoodParams = {
  /** Prefills the name. */
  name?: string;
  /** Prefills every field from this bundled food, at `servingText`. */
  fdcId?: string;
  servingText?: string;
  /** Opens the Serving Picker for the new food once it is saved. */
  next?: 'log';
};

export default function NewFoodRoute() {
  const params = useLocalSearchParams<NewFoodParams>();
  const { date, isValid } = useDateParam();
  const initialValues = getInitialValues(params);
  if (!isValid) return <NotFoundScreen subject="day" />;
  if (!initialValues) return <NotFoundScreen subject="food" />;

  const openPicker = (food: UserFood) => router.replace(getServingPickerHref(food.id, date));
  return (
    <FoodForm
      initialValues={initialValues}
      onSaved={params.next === 'log' ? openPicker : undefined}
    />
  );
}

function getInitialValues({ name = '', fdcId, servingText }: NewFoodParams) {
  if (fdcId === undefined) return { ...EMPTY_FOOD_FORM, name };
  const food = findBundledFood(loadFoodCatalog(), Number(fdcId));
  if (!food) return null;
  const [serving] = listServings(food, servingText ?? null);
  return toFoodFormValues(copyBundledFood(food, serving));
}
