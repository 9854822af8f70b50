import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { ScanScreen } from '@/components/scan/ScanScreen';
import { useDestinationParams } from '@/hooks/ui/useDestinationParams';

export default function ScanRoute() {
  const destination = useDestinationParams();
  return destination ? <ScanScreen destination={destination} /> : <NotFoundScreen subject="day" />;
}
