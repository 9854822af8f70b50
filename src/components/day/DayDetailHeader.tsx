import { IconButton } from '@/components/ui/IconButton';
import { StackHeader } from '@/components/ui/ScreenHeader';
import { useClock } from '@/contexts/clock';
import { addCalendarDays, LAST_DATE, type CalendarDate } from '@/domain/calendarDate';
import { formatDate, formatShortDate } from '@/domain/dateText';
import { useDaySummary } from '@/hooks/queries/days';
import { switchDay } from '@/hooks/ui/navigation';

export function DayDetailHeader({ date }: { date: CalendarDate }) {
  const { today } = useClock();
  const nextDate = addCalendarDays(date, 1);
  // After travel west, a day later than today can have entries.
  const nextDayEntryCount = useDaySummary(nextDate).day?.entryCount ?? 0;
  return (
    <StackHeader
      title={formatShortDate(date, today)}
      subtitle={date === today ? 'Today' : formatDate(date, 'weekday')}
      trailing={
        <>
          <IconButton
            label="Previous day"
            icon="arrow-back"
            size={22}
            color="accent"
            onPress={() => switchDay(addCalendarDays(date, -1))}
          />
          <IconButton
            label="Next day"
            icon="arrow-forward"
            size={22}
            color="accent"
            isDisabled={date === LAST_DATE || (nextDate > today && nextDayEntryCount === 0)}
            onPress={() => switchDay(nextDate)}
          />
        </>
      }
    />
  );
}
