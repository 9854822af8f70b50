import { useNavigation } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { SaltShakerIcon } from '@/components/food/FoodIcon';
import { EMPTY_STATE_ICON_SIZE, EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { SCREEN_SCROLL_PROPS } from '@/components/ui/ScreenScrollView';
import { useClock } from '@/contexts/clock';
import type { CalendarDate } from '@/domain/calendarDate';
import { useDay } from '@/hooks/queries/days';
import { openDay, switchDay } from '@/hooks/ui/navigation';
import type { Day } from '@/services/diaryQueries/readDay';

import { AddButtons } from './AddButtons';
import { DayCard } from './DayCard';
import { DayNoteRow } from './DayNoteRow';
import { LogAgainTiles } from './LogAgainTiles';
import { MealSection } from './MealSection';
import { TodayBanners } from './TodayBanners';

interface DayScreenProps {
  /** The date that Day Detail shows. Today omits it and follows the clock. */
  fixedDate?: CalendarDate;
  header: ReactNode;
}

export function DayScreen({ fixedDate, header }: DayScreenProps) {
  const { today } = useClock();
  const date = fixedDate ?? today;
  const navigation = useNavigation<{ setParams(params: { date: CalendarDate }): void }>();
  const query = useDay(date);
  const isFuture = date > today;

  const isEmptyFuture = isFuture && query.data?.meals.length === 0;

  // A later day exists only through its entries. When its last one leaves, today takes its place.
  const [shownDate, setShownDate] = useState<CalendarDate | null>(null);
  if (query.data && !isEmptyFuture && shownDate !== date) setShownDate(date);
  const hasBeenEmptied = isEmptyFuture && shownDate === date;
  useEffect(() => {
    if (hasBeenEmptied) navigation.setParams({ date: today });
  }, [hasBeenEmptied, navigation, today]);

  if (isEmptyFuture && !hasBeenEmptied) return <NotFoundScreen subject="day" />;
  return (
    <Screen header={header} footer={!isFuture && <AddButtons date={fixedDate} />}>
      <QueryContent query={query}>
        {(day) => <DayList day={day} fixedDate={fixedDate} today={today} />}
      </QueryContent>
    </Screen>
  );
}

interface DayListProps {
  day: Day;
  fixedDate: CalendarDate | undefined;
  today: CalendarDate;
}

function DayList({ day, fixedDate, today }: DayListProps) {
  const { summary } = day;
  const meals = [...day.meals].reverse();
  const isTodayTab = fixedDate === undefined;
  return (
    <ScrollView {...SCREEN_SCROLL_PROPS}>
      {isTodayTab && <TodayBanners isBackupDue={day.isBackupDue} missedDate={day.missedDate} />}
      <DayCard
        day={summary}
        week={day.week}
        today={today}
        onSelectDate={isTodayTab ? openDay : switchDay}
      />
      {summary.date <= today && (
        <LogAgainTiles recentFoods={day.recentFoods} usualMeals={day.usualMeals} date={fixedDate} />
      )}
      {meals.map((meal) => (
        <MealSection key={meal.part} meal={meal} />
      ))}
      {meals.length === 0 && (
        <EmptyState
          icon={<SaltShakerIcon size={EMPTY_STATE_ICON_SIZE} />}
          title={summary.date === today ? 'Nothing logged today' : 'Nothing logged on this day'}
          message="Search everyday foods, or type the sodium from a label."
        />
      )}
      {summary.date <= today && <DayNoteRow day={summary} />}
    </ScrollView>
  );
}
