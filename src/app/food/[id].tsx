import { useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { QueryFallbackScreen } from '@/components/app/QueryFallbackScreen';
import { FoodForm } from '@/components/food/FoodForm';
import { RecipeForm } from '@/components/recipe/RecipeForm';
import { useEditedUserFood } from '@/hooks/queries/userFoods';

export default function EditFoodRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: food, errorCount } = useEditedUserFood(id);
  if (food === undefined) return <QueryFallbackScreen title="Edit food" errorCount={errorCount} />;
  if (!food) return <NotFoundScreen subject="food" />;
  if (food.recipe)
    return <RecipeForm existingFood={food} template={{ ...food, recipe: food.recipe }} />;
  return <FoodForm existingFood={food} initialFields={food} />;
}
