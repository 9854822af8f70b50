import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeading } from '@/components/ui/CardHeading';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useClock } from '@/contexts/clock';
import { formatEntryCount, formatMg } from '@/domain/amountText';
import { formatRelativeDate } from '@/domain/dateText';
import { createBlankNote, PARTIAL_DAY_LABEL } from '@/domain/dayNote';
import type { DaySummary } from '@/domain/daySummary';
import { useControlWrite, useIsWritePending } from '@/hooks/queries/controlWrite';
import { createDayNoteWrite, getDayNoteKey } from '@/hooks/queries/dayNotes';
import type { ReportPreview } from '@/services/report';

const COLLAPSED_DAY_COUNT = 5;

export function SparseDaysCard({ preview }: { preview: ReportPreview }) {
  const { sparseDays, usualEntryCount } = preview;
  const [isExpanded, setIsExpanded] = useState(false);
  const listedDays = isExpanded ? sparseDays : sparseDays.slice(0, COLLAPSED_DAY_COUNT);
  if (sparseDays.length === 0) return null;
  return (
    <Card>
      <CardHeading
        icon="help-circle-outline"
        title={`${PARTIAL_DAY_LABEL}?`}
        subtitle={`You usually log ${formatEntryCount(usualEntryCount)} a day`}
      />
      <Text variant="secondary" color="textMuted">
        Switch on a day that is missing food, and the report shows it as partly logged.
      </Text>
      {listedDays.map((day) => (
        <SparseDayRow key={day.date} day={day} />
      ))}
      {listedDays.length < sparseDays.length && (
        <Button
          label={`Show all ${sparseDays.length} days`}
          variant="plain"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

function SparseDayRow({ day }: { day: DaySummary }) {
  const { date, entryCount, totalMg, note = createBlankNote(date) } = day;
  const { today } = useClock();
  const submitWrite = useControlWrite();
  const isPending = useIsWritePending([getDayNoteKey(date)]);
  return (
    <SwitchRow
      label={`${formatRelativeDate(date, today)}\n${formatEntryCount(entryCount)}, ${formatMg(totalMg)}`}
      icon="remove-circle-outline"
      isOn={note.isPartial}
      isBusy={isPending}
      onChange={(isPartial) => submitWrite(createDayNoteWrite({ ...note, isPartial }))}
    />
  );
}
