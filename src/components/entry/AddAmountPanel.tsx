import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { InlineReadError } from '@/components/ui/QueryFallback';
import { FieldLabel } from '@/components/ui/FieldLabel';
import { SPACING } from '@/constants/spacing';
import type { CalendarDate } from '@/domain/calendarDate';
import type { Multiplier } from '@/domain/entry';
import { formatTargetCaption } from '@/domain/targetText';
import { useDaySummary } from '@/hooks/useDaySummaries';
import type { Submission } from '@/hooks/useSubmission';

import { MultiplierButtons } from './MultiplierButtons';

interface AddAmountPanelProps {
  baseMg: number;
  date: CalendarDate;
  submission: Submission;
  onAdd(multiplier: Multiplier): void;
}

/** The buttons that add a serving, each with the caption that the day would then have. */
export function AddAmountPanel({ baseMg, date, submission, onAdd }: AddAmountPanelProps) {
  const { day: currentDay, hasFailed } = useDaySummary(date);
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
        onPress={onAdd}
      />
      {hasFailed && <InlineReadError />}
    </View>
  );
}

const styles = StyleSheet.create({ panel: { gap: SPACING.sm } });
