import { useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { QueryFallbackScreen } from '@/components/app/QueryFallbackScreen';
import { FoodForm } from '@/components/food/FoodForm';
import { useEditedUserFood } from '@/hooks/queries/userFoods';

export default function EditFoodRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: food, errorCount } = useEditedUserFood(id);
  if (food === undefined) return <QueryFallbackScreen title="Edit food" errorCount={errorCount} />;
  if (!food) return <NotFoundScreen subject="food" />;
  return <FoodForm existingFood={food} initialFields={food} />;
}
