import { useRef } from 'react';
import { StyleSheet } from 'react-native';

import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { BackfillTimeControl } from '@/components/entry/DayPartControl';
import { DayTotal, RecipeTotal, SearchFooter } from '@/components/search/SearchFooter';
import { SearchPanel } from '@/components/search/SearchPanel';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/ScreenHeader';
import { SCREEN_PADDING, SPACING } from '@/constants/spacing';
import { useClock } from '@/contexts/clock';
import { splitSearchText } from '@/domain/amounts/typedAmount';
import { findBarcodeDigits } from '@/domain/barcode';
import { formatRelativeDate } from '@/domain/dateText';
import { openQuickAdd } from '@/hooks/ui/navigation';
import { useDestinationParams } from '@/hooks/ui/useDestinationParams';

export default function SearchRoute() {
  const destination = useDestinationParams();
  const { today } = useClock();
  const textRef = useRef('');
  if (!destination) return <NotFoundScreen subject="day" />;
  const { date, into } = destination;
  return (
    <Screen
      header={
        <StackHeader
          title={into ? 'Add ingredient' : 'Add food'}
          subtitle={date && formatRelativeDate(date, today)}
          trailing={
            <Button
              label={into ? 'Label' : 'Quick add'}
              variant="plain"
              onPress={() => openQuickAdd(destination, getQuickAddName(textRef.current))}
            />
          }
        />
      }
      footer={
        <SearchFooter>{into ? <RecipeTotal /> : <DayTotal date={date ?? today} />}</SearchFooter>
      }
    >
      {date !== undefined && date < today && (
        <BackfillTimeControl date={date} style={styles.backfill} />
      )}
      <SearchPanel
        destination={destination}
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

const styles = StyleSheet.create({
  backfill: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.sm },
});
