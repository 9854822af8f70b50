import { useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { QueryFallbackScreen } from '@/components/app/QueryFallbackScreen';
import { RecipeForm } from '@/components/recipe/RecipeForm';
import type { UserFood } from '@/domain/userFood';
import { useRecipeTemplate } from '@/hooks/queries/recipes';
import { replaceWithServingPicker, type NewRecipeParams } from '@/hooks/ui/navigation';
import { useDestinationParams } from '@/hooks/ui/useDestinationParams';

export default function NewRecipeRoute() {
  const params = useLocalSearchParams<NewRecipeParams & { next?: 'log' }>();
  const destination = useDestinationParams();
  const { data: template, errorCount } = useRecipeTemplate(params);
  if (!destination) return <NotFoundScreen subject="day" />;
  if (!template) return <QueryFallbackScreen title="New recipe" errorCount={errorCount} />;

  const openPicker = ({ id }: UserFood) => replaceWithServingPicker({ foodId: id, ...destination });
  return (
    <RecipeForm template={template} onSaved={params.next === 'log' ? openPicker : undefined} />
  );
}
