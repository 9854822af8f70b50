import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeading } from '@/components/ui/CardHeading';
import { InlineError } from '@/components/ui/InlineError';
import { LabelledProgress } from '@/components/ui/LabelledProgress';
import { Text } from '@/components/ui/Text';
import { useRestore } from '@/hooks/useRestore';

import { RestoreDialog } from './RestoreDialog';

export function RestoreCard() {
  const {
    step,
    progress,
    readSubmission,
    mergeSubmission,
    chooseFile,
    confirmRestore,
    cancelRestore,
  } = useRestore();
  return (
    <Card>
      <CardHeading icon="download-outline" title="Restore" subtitle="From a backup file" />
      <Text color="textMuted">
        You see what the file will add before anything is saved. Nothing on this phone is deleted or
        overwritten.
      </Text>
      {step.name === 'invalid' && <InlineError message={step.message} />}
      {readSubmission.status === 'failed' && (
        <InlineError message="Couldn't read that file — try again" />
      )}
      {readSubmission.isLocked && progress !== null ? (
        <LabelledProgress label="Checking the file…" fraction={progress} />
      ) : (
        <Button
          label="Restore"
          icon="folder-open-outline"
          variant="secondary"
          onPress={chooseFile}
        />
      )}
      {step.name === 'previewing' && (
        <RestoreDialog
          preview={step.preview}
          submission={mergeSubmission}
          progress={progress ?? 0}
          onConfirm={() => confirmRestore(step.preview)}
          onCancel={cancelRestore}
        />
      )}
    </Card>
  );
}
