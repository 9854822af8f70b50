import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldLabel } from '@/components/ui/FieldLabel';
import { InlineReadError } from '@/components/ui/QueryFallback';
import { SPACING } from '@/constants/spacing';
import type { CalendarDate } from '@/domain/calendarDate';
import type { Multiplier } from '@/domain/entry';
import { formatTargetCaption } from '@/domain/targetText';
import { useDaySummary } from '@/hooks/queries/days';
import type { Submission } from '@/hooks/queries/submission';

import { MultiplierButtons } from './MultiplierButtons';

interface AddAmountPanelProps {
  baseMg: number;
  date: CalendarDate;
  submission: Submission;
  onAdd(multiplier: Multiplier): void;
}

/** The buttons that add a serving, each with the caption that the day would then have. */
export function AddAmountPanel({ baseMg, date, submission, onAdd }: AddAmountPanelProps) {
  const { day: currentDay, errorCount } = useDaySummary(date);
  // While the sheet closes, the day's total already includes the new entry.
  const [day, setDay] = useState(currentDay);
  if (!submission.isLocked && day !== currentDay) setDay(currentDay);

  return (
    <View style={styles.panel}>
      <FieldLabel text="Tap an amount to add it" />
      <MultiplierButtons
        baseMg={baseMg}
        getCaption={(sodiumMg) =>
          day?.target ? formatTargetCaption(day.totalMg + sodiumMg, day.target) : undefined
        }
        isDisabled={submission.isLocked}
        pendingMultiplier={
          submission.status === 'pending'
            ? submission.variables?.change?.after.entries[0]?.multiplier
            : undefined
        }
        onPress={onAdd}
      />
      <InlineReadError errorCount={errorCount} />
    </View>
  );
}

const styles = StyleSheet.create({ panel: { gap: SPACING.sm } });
