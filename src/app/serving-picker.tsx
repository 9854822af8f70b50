import { useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { QueryFallbackScreen } from '@/components/app/QueryFallbackScreen';
import { BundledFoodPicker } from '@/components/entry/BundledFoodPicker';
import { UserFoodPicker } from '@/components/entry/UserFoodPicker';
import { useDateParam } from '@/hooks/ui/useDateParam';
import { useRecordQuery } from '@/hooks/useRecordQuery';
import { readServingChoices } from '@/services/diaryQueries/readServingChoices';

export default function ServingPickerRoute() {
  const { foodId = '' } = useLocalSearchParams<{ foodId?: string }>();
  const { date, isValid } = useDateParam();
  const query = useRecordQuery(foodId, readServingChoices);

  if (!isValid) return <NotFoundScreen subject="day" />;
  // The route is transparent, so the screen that opened it stays in view.
  if (query.status === 'loading') return null;
  if (query.status === 'failed') return <QueryFallbackScreen title="Add food" status="failed" />;
  if (!query.data) return <NotFoundScreen subject="food" />;
  if (query.data.source === 'user') return <UserFoodPicker food={query.data.food} date={date} />;
  return <BundledFoodPicker choices={query.data} date={date} />;
}
