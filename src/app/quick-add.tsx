import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { QuickAddSheet } from '@/components/entry/QuickAddSheet';
import { useDateParam } from '@/hooks/ui/useDateParam';

export default function QuickAddRoute() {
  const { date, isValid } = useDateParam();
  return isValid ? <QuickAddSheet date={date} /> : <NotFoundScreen subject="day" />;
}
