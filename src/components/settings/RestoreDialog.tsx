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
import type { DiarySnapshot } from '@/domain/diarySnapshot';
import { createRestoreWrite, useMergePreview } from '@/hooks/queries/backup';
import { useFormWrite } from '@/hooks/queries/submission';

interface RestoreDialogProps {
  snapshot: DiarySnapshot;
  createdDate: CalendarDate;
  onClose(): void;
}

export function RestoreDialog({ snapshot, createdDate, onClose }: RestoreDialogProps) {
  const { data: summary, errorCount } = useMergePreview(snapshot);
  const submission = useFormWrite();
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

  const { entryCount, entryDateRange, userFoodCount, targetCount, settingCount } = summary;
  const createdText = formatDate(createdDate, 'monthDayYear');

  if (entryCount + userFoodCount + targetCount + settingCount === 0) {
    return (
      <Dialog title="Nothing to add" onDismiss={onClose}>
        <Text color="textMuted">
          Everything in the backup of {createdText} is already on this phone.
        </Text>
        <Button label="Done" variant="secondary" onPress={onClose} />
      </Dialog>
    );
  }
  return (
    <Dialog title="Restore this backup?" onDismiss={() => !submission.isLocked && onClose()}>
      <Text color="textMuted">The backup of {createdText} will add:</Text>
      <KeyValueRow name="Entries" value={formatInteger(entryCount)} />
      {entryDateRange && <KeyValueRow name="Dates" value={formatFullDateRange(entryDateRange)} />}
      <KeyValueRow name="My foods" value={formatInteger(userFoodCount)} />
      <KeyValueRow name="Targets" value={formatInteger(targetCount)} />
      {settingCount > 0 && <KeyValueRow name="Settings" value="Any not set here" />}
      <Text variant="secondary" color="textMuted">
        Entries and foods that you deleted since the backup come back. Nothing on this phone is
        deleted or overwritten.
      </Text>
      {submission.isLocked ? (
        <LabelledProgress label="Restoring…" fraction={progress} />
      ) : (
        <>
          <SubmitButton
            action="restore"
            label="Add to my diary"
            submission={submission}
            onPress={() => submission.submit(createRestoreWrite(snapshot, summary, setProgress))}
          />
          <Button label="Cancel" variant="secondary" onPress={onClose} />
        </>
      )}
    </Dialog>
  );
}
