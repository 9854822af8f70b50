import { useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { QueryFallbackScreen } from '@/components/app/QueryFallbackScreen';
import { FoodForm } from '@/components/food/FoodForm';
import { toFoodFormValues } from '@/domain/foodForm';
import { useRecordQuery } from '@/hooks/useRecordQuery';
import type { DiaryRepository } from '@/repositories/diaryRepository';

const readUserFood = (repository: DiaryRepository, id: string) => repository.getUserFood(id);

export default function EditFoodRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRecordQuery(id, readUserFood);
  if (query.status !== 'loaded')
    return <QueryFallbackScreen title="Edit food" status={query.status} />;
  if (!query.data) return <NotFoundScreen subject="food" />;
  return <FoodForm existingFood={query.data} initialValues={toFoodFormValues(query.data)} />;
}
