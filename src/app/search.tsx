import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { RunningTotal } from '@/components/search/RunningTotal';
import { SearchPanel } from '@/components/search/SearchPanel';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/ScreenHeader';
import { useClock } from '@/contexts/clock';
import { formatRelativeDate } from '@/domain/dateText';
import { openQuickAdd } from '@/hooks/ui/navigation';
import { useDateParam } from '@/hooks/ui/useDateParam';

export default function SearchRoute() {
  const { date, isValid } = useDateParam();
  const { today } = useClock();
  if (!isValid) return <NotFoundScreen subject="day" />;
  return (
    <Screen
      header={
        <StackHeader
          title="Add food"
          subtitle={date && formatRelativeDate(date, today)}
          trailing={<Button label="Quick add" variant="plain" onPress={() => openQuickAdd(date)} />}
        />
      }
      footer={<RunningTotal date={date ?? today} />}
    >
      <SearchPanel date={date} />
    </Screen>
  );
}
