import { useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { FoodForm } from '@/components/food/FoodForm';
import { isGtin } from '@/domain/barcode';
import { FOOD_CATEGORIES } from '@/domain/foodCategory';
import { parseSodiumMg } from '@/domain/sodiumInput';
import type { UserFood, UserFoodFields } from '@/domain/userFood';
import {
  getNewRecipeHref,
  replaceWithServingPicker,
  type PickerAmountParams,
} from '@/hooks/ui/navigation';
import { useDestinationParams } from '@/hooks/ui/useDestinationParams';

/** The parameters prefill the form. With `next`, the Serving Picker opens on the saved food. */
type NewFoodParams = Partial<Record<keyof UserFoodFields, string>> &
  PickerAmountParams & { next?: 'log' };

export default function NewFoodRoute() {
  const params = useLocalSearchParams<NewFoodParams>();
  const { unitText, quantityText, typedText } = params;
  const destination = useDestinationParams();
  if (!destination) return <NotFoundScreen subject="day" />;

  const offersRecipe = !destination.into && !params.barcode && !params.sodiumMgPerServing;
  const openPicker = ({ id }: UserFood) =>
    replaceWithServingPicker({ foodId: id, unitText, quantityText, typedText, ...destination });
  return (
    <FoodForm
      initialFields={parseInitialFields(params)}
      onSaved={params.next === 'log' ? openPicker : undefined}
      recipeHref={
        offersRecipe
          ? getNewRecipeHref({ name: params.name }, params.next && destination)
          : undefined
      }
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
