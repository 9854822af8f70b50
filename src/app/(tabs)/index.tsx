import { DayScreen } from '@/components/day/DayScreen';
import { TabHeader } from '@/components/ui/ScreenHeader';
import { formatDate } from '@/domain/dateText';
import { useClock } from '@/hooks/useClock';

export default function TodayRoute() {
  const { today } = useClock();
  return (
    <DayScreen
      header={<TabHeader title="Today" subtitle={formatDate(today, 'weekdayMonthDay')} />}
    />
  );
}
