import { useState, type ReactNode } from 'react';

import { InlineError } from '@/components/ui/InlineError';
import { Sheet } from '@/components/ui/Sheet';
import { SAVE_ERROR_MESSAGE } from '@/constants/messages';
import { useClock } from '@/contexts/clock';
import type { CalendarDate } from '@/domain/calendarDate';
import type { EntryDraft } from '@/domain/entry';
import type { EntryTime } from '@/domain/entryTime';
import { useEntryActions } from '@/hooks/useEntryActions';
import { useSubmission } from '@/hooks/useSubmission';

import { AddAmountPanel } from './AddAmountPanel';
import { DateTimeRow } from './DateTimeRow';

interface ServingSheetProps {
  /** The chosen food and serving. The tapped button replaces its multiplier. */
  draft: EntryDraft;
  initialDate: CalendarDate | undefined;
  /** The food's heading and its choice of servings. */
  children: ReactNode;
  /** Receives the date chosen in the sheet. */
  renderSecondaryAction?(date: CalendarDate | undefined): ReactNode;
}

export function ServingSheet({
  draft,
  initialDate,
  children,
  renderSecondaryAction,
}: ServingSheetProps) {
  const { today } = useClock();
  const { addEntry } = useEntryActions();
  const submission = useSubmission();
  const [entryTime, setEntryTime] = useState<Partial<EntryTime>>({ date: initialDate });

  return (
    <Sheet
      submission={submission}
      footer={submission.status === 'failed' && <InlineError message={SAVE_ERROR_MESSAGE} />}
    >
      {children}
      <DateTimeRow value={entryTime} onChange={setEntryTime} />
      <AddAmountPanel
        baseMg={draft.baseMg}
        date={entryTime.date ?? today}
        submission={submission}
        onAdd={(multiplier) =>
          submission.submitTask(() => addEntry({ ...draft, multiplier }, entryTime))
        }
      />
      {renderSecondaryAction?.(entryTime.date)}
    </Sheet>
  );
}
