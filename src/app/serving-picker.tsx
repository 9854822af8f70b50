import { useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { QueryFallbackScreen } from '@/components/app/QueryFallbackScreen';
import { BundledFoodPicker } from '@/components/entry/BundledFoodPicker';
import { UserFoodPicker } from '@/components/entry/UserFoodPicker';
import { useServingChoices } from '@/hooks/queries/foods';
import { useDateParam } from '@/hooks/ui/useDateParam';

export default function ServingPickerRoute() {
  const { foodId = '' } = useLocalSearchParams<{ foodId?: string }>();
  const { date, isValid } = useDateParam();
  const query = useServingChoices(foodId);

  if (!isValid) return <NotFoundScreen subject="day" />;
  if (query.errorCount > 0)
    return <QueryFallbackScreen title="Add food" errorCount={query.errorCount} />;
  // The route is transparent, so the screen that opened it stays in view.
  if (query.data === undefined) return null;
  if (!query.data) return <NotFoundScreen subject="food" />;
  if (query.data.source === 'user') return <UserFoodPicker food={query.data.food} date={date} />;
  return <BundledFoodPicker choices={query.data} date={date} />;
}
