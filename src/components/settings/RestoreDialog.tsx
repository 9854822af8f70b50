import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { KeyValueRow } from '@/components/ui/KeyValueRow';
import { LabelledProgress } from '@/components/ui/LabelledProgress';
import { SaveButton } from '@/components/ui/SaveButton';
import { Text } from '@/components/ui/Text';
import { formatInteger } from '@/domain/amountText';
import { formatDate, formatFullDateRange } from '@/domain/dateText';
import type { RestorePreview } from '@/hooks/useRestore';
import type { Submission } from '@/hooks/useSubmission';

interface RestoreDialogProps {
  preview: RestorePreview;
  submission: Submission;
  progress: number;
  onConfirm(): void;
  onCancel(): void;
}

export function RestoreDialog({
  preview,
  submission,
  progress,
  onConfirm,
  onCancel,
}: RestoreDialogProps) {
  const { entryCount, entryDateRange, userFoodCount, targetCount, settingCount } = preview.summary;
  const createdText = formatDate(preview.createdDate, 'monthDayYear');

  if (entryCount + userFoodCount + targetCount + settingCount === 0) {
    return (
      <Dialog title="Nothing to add" onDismiss={onCancel}>
        <Text color="textMuted">
          Everything in the backup of {createdText} is already on this phone.
        </Text>
        <Button label="Done" variant="secondary" onPress={onCancel} />
      </Dialog>
    );
  }
  return (
    <Dialog title="Restore this backup?" onDismiss={() => !submission.isLocked && onCancel()}>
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
          <SaveButton label="Add to my diary" submission={submission} onPress={onConfirm} />
          <Button label="Cancel" variant="secondary" onPress={onCancel} />
        </>
      )}
    </Dialog>
  );
}
