import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { ScanScreen } from '@/components/scan/ScanScreen';
import { useDateParam } from '@/hooks/ui/useDateParam';

export default function ScanRoute() {
  const { date, isValid } = useDateParam();
  return isValid ? <ScanScreen date={date} /> : <NotFoundScreen subject="day" />;
}
