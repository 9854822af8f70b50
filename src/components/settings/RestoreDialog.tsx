import { useEffect, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { KeyValueRow } from '@/components/ui/KeyValueRow';
import { LabelledProgress } from '@/components/ui/LabelledProgress';
import { InlineReadError } from '@/components/ui/QueryFallback';
import { Spinner } from '@/components/ui/Spinner';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { Text } from '@/components/ui/Text';
import { formatInteger } from '@/domain/amountText';
import type { CalendarDate } from '@/domain/calendarDate';
import { formatDate, formatFullDateRange } from '@/domain/dateText';
import { countConflicts, type ConflictWinner } from '@/domain/diaryMerge';
import type { DiarySnapshot } from '@/domain/diarySnapshot';
import { formatTarget } from '@/domain/targetText';
import { createRestoreWrite, useMergePreview } from '@/hooks/queries/backup';
import { useFormWrite } from '@/hooks/queries/submission';

import { ConflictChoice } from './ConflictChoice';

interface RestoreDialogProps {
  snapshot: DiarySnapshot;
  createdDate: CalendarDate;
  onClose(): void;
}

export function RestoreDialog({ snapshot, createdDate, onClose }: RestoreDialogProps) {
  const { data: summary, errorCount } = useMergePreview(snapshot);
  const submission = useFormWrite();
  const [winner, setWinner] = useState<ConflictWinner>('device');
  const [progress, setProgress] = useState(0);
  useEffect(() => {
    if (submission.status === 'success') onClose();
  }, [submission.status, onClose]);

  if (!summary) {
    return (
      <Dialog title="Restore this backup?" onDismiss={onClose}>
        {errorCount === 0 ? <Spinner /> : <InlineReadError errorCount={errorCount} />}
        <Button label="Cancel" variant="secondary" onPress={onClose} />
      </Dialog>
    );
  }

  const { entryCount, entryDateRange, userFoodCount, dayNoteCount, addedTargets, settingCount } =
    summary;
  const hasAdditions =
    entryCount + userFoodCount + dayNoteCount + addedTargets.length + settingCount > 0;
  const hasConflicts = countConflicts(summary) > 0;
  const createdText = formatDate(createdDate, 'monthDayYear');

  if (!hasAdditions && !hasConflicts) {
    return (
      <Dialog title="Nothing to add" onDismiss={onClose}>
        <Text color="textMuted">
          Every entry, food and target in the backup of {createdText} is already on this phone.
        </Text>
        <Button label="Done" variant="secondary" onPress={onClose} />
      </Dialog>
    );
  }
  return (
    <Dialog title="Restore this backup?" onDismiss={() => !submission.isLocked && onClose()}>
      <Text color="textMuted">{`The backup of ${createdText} ${hasAdditions ? 'will add:' : 'has nothing new.'}`}</Text>
      {entryCount > 0 && <KeyValueRow name="Entries" value={formatInteger(entryCount)} />}
      {entryDateRange && <KeyValueRow name="Dates" value={formatFullDateRange(entryDateRange)} />}
      {userFoodCount > 0 && <KeyValueRow name="My foods" value={formatInteger(userFoodCount)} />}
      {dayNoteCount > 0 && <KeyValueRow name="Day notes" value={formatInteger(dayNoteCount)} />}
      {addedTargets.map((target) => (
        <KeyValueRow
          key={target.effectiveFrom}
          name={`From ${formatDate(target.effectiveFrom, 'monthDayYear')}`}
          value={formatTarget(target)}
        />
      ))}
      {settingCount > 0 && <KeyValueRow name="Settings" value="Any not set here" />}
      {hasAdditions && (
        <Text variant="secondary" color="textMuted">
          Entries and foods that you deleted since the backup come back.
        </Text>
      )}
      {hasConflicts && (
        <ConflictChoice conflicts={summary.conflicts} winner={winner} onChange={setWinner} />
      )}
      {submission.isLocked ? (
        <LabelledProgress label="Restoring…" fraction={progress} />
      ) : (
        <>
          <SubmitButton
            action="restore"
            label={hasAdditions ? 'Add to my diary' : 'Apply'}
            submission={submission}
            onPress={() =>
              submission.submit(
                createRestoreWrite(snapshot, summary, { winner, onProgress: setProgress }),
              )
            }
          />
          <Button label="Cancel" variant="secondary" onPress={onClose} />
        </>
      )}
    </Dialog>
  );
}
