import { useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { QuickAddSheet } from '@/components/entry/QuickAddSheet';
import { useDestinationParams } from '@/hooks/ui/useDestinationParams';

export default function QuickAddRoute() {
  const { name } = useLocalSearchParams<{ name?: string }>();
  const destination = useDestinationParams();
  return destination ? (
    <QuickAddSheet destination={destination} initialName={name} />
  ) : (
    <NotFoundScreen subject="day" />
  );
}
