import { useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { QuickAddSheet } from '@/components/entry/QuickAddSheet';
import { useDateParam } from '@/hooks/ui/useDateParam';

export default function QuickAddRoute() {
  const { name } = useLocalSearchParams<{ name?: string }>();
  const { date, isValid } = useDateParam();
  return isValid ? (
    <QuickAddSheet date={date} initialName={name} />
  ) : (
    <NotFoundScreen subject="day" />
  );
}
