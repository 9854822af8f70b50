import { DayScreen } from '@/components/day/DayScreen';
import { TabHeader } from '@/components/ui/ScreenHeader';
import { useClock } from '@/contexts/clock';
import { formatDate } from '@/domain/dateText';

export default function TodayRoute() {
  const { today } = useClock();
  return (
    <DayScreen
      header={<TabHeader title="Today" subtitle={formatDate(today, 'weekdayMonthDay')} />}
    />
  );
}
