import { useRef } from 'react';

import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { RunningTotal } from '@/components/search/RunningTotal';
import { SearchPanel } from '@/components/search/SearchPanel';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/ScreenHeader';
import { useClock } from '@/contexts/clock';
import { splitSearchText } from '@/domain/amounts/typedAmount';
import { findBarcodeDigits } from '@/domain/barcode';
import { formatRelativeDate } from '@/domain/dateText';
import { openQuickAdd } from '@/hooks/ui/navigation';
import { useDateParam } from '@/hooks/ui/useDateParam';

export default function SearchRoute() {
  const { date, isValid } = useDateParam();
  const { today } = useClock();
  const textRef = useRef('');
  if (!isValid) return <NotFoundScreen subject="day" />;
  return (
    <Screen
      header={
        <StackHeader
          title="Add food"
          subtitle={date && formatRelativeDate(date, today)}
          trailing={
            <Button
              label="Quick add"
              variant="plain"
              onPress={() => openQuickAdd(date, getQuickAddName(textRef.current))}
            />
          }
        />
      }
      footer={<RunningTotal date={date ?? today} />}
    >
      <SearchPanel
        date={date}
        onChangeText={(text) => {
          textRef.current = text;
        }}
      />
    </Screen>
  );
}

function getQuickAddName(searchText: string): string {
  return findBarcodeDigits(searchText) ? '' : splitSearchText(searchText).foodText.trim();
}
