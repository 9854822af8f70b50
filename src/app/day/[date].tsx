import { useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { DayDetailHeader } from '@/components/day/DayDetailHeader';
import { DayScreen } from '@/components/day/DayScreen';
import { isCalendarDate } from '@/domain/calendarDate';

export default function DayDetailRoute() {
  const { date } = useLocalSearchParams<{ date: string }>();
  if (!isCalendarDate(date)) return <NotFoundScreen subject="day" />;
  return <DayScreen fixedDate={date} header={<DayDetailHeader date={date} />} />;
}
