import { useState, type ReactNode } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import { WriteError } from '@/components/ui/SubmitButton';
import { useClock } from '@/contexts/clock';
import type { CalendarDate } from '@/domain/calendarDate';
import type { FoodEntryDraft } from '@/domain/entry';
import { useCreateAddEntryWrite } from '@/hooks/queries/entries';
import { useFormWrite } from '@/hooks/queries/submission';
import { useInitialEntryTime } from '@/hooks/ui/useInitialEntryTime';

import { AddAmountPanel } from './AddAmountPanel';
import { DateTimeRow } from './DateTimeRow';

interface ServingSheetProps {
  /** The chosen food and serving. The tapped button replaces its multiplier. */
  draft: FoodEntryDraft;
  initialDate: CalendarDate | undefined;
  header: ReactNode;
  /** The food's choice of servings. */
  children?: ReactNode;
  /** Receives the date chosen in the sheet. */
  renderSecondaryAction?(date: CalendarDate | undefined): ReactNode;
}

export function ServingSheet({
  draft,
  initialDate,
  header,
  children,
  renderSecondaryAction,
}: ServingSheetProps) {
  const { today } = useClock();
  const createAddEntryWrite = useCreateAddEntryWrite();
  const submission = useFormWrite();
  const [entryTime, setEntryTime] = useState(useInitialEntryTime(initialDate));

  return (
    <Sheet
      submission={submission}
      header={header}
      footer={submission.status === 'error' && <WriteError submission={submission} action="save" />}
    >
      {children}
      <DateTimeRow value={entryTime} onChange={setEntryTime} />
      <AddAmountPanel
        baseMg={draft.baseMg}
        date={entryTime.date ?? today}
        submission={submission}
        onAdd={(multiplier) =>
          submission.submit(createAddEntryWrite({ ...draft, multiplier }, entryTime))
        }
      />
      {renderSecondaryAction?.(entryTime.date)}
    </Sheet>
  );
}
