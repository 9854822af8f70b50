import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeading } from '@/components/ui/CardHeading';
import { InlineError } from '@/components/ui/InlineError';
import { LabelledProgress } from '@/components/ui/LabelledProgress';
import { SubmissionError } from '@/components/ui/SubmitButton';
import { Text } from '@/components/ui/Text';
import { useBackupFileCheck } from '@/hooks/queries/backup';

import { RestoreDialog } from './RestoreDialog';

export function RestoreCard() {
  /** The completed fraction of the check. It is null while the picker is open. */
  const [progress, setProgress] = useState<number | null>(null);
  const fileCheck = useBackupFileCheck(setProgress);
  const { result } = fileCheck;
  return (
    <Card>
      <CardHeading icon="download-outline" title="Restore" subtitle="From a backup file" />
      <Text color="textMuted">
        You see what the file will add, and where it differs from this phone, before anything is
        saved.
      </Text>
      {result?.isValid === false && (
        <InlineError message={result.message} attemptCount={fileCheck.attemptCount} />
      )}
      <SubmissionError submission={fileCheck} message="Couldn't read that file — try again" />
      {fileCheck.isLocked && progress !== null ? (
        <LabelledProgress label="Checking the file…" fraction={progress} />
      ) : (
        <Button
          label="Restore"
          icon="folder-open-outline"
          variant="secondary"
          onPress={() => {
            setProgress(null);
            fileCheck.submit();
          }}
        />
      )}
      {result?.isValid && (
        <RestoreDialog
          snapshot={result.snapshot}
          createdDate={result.createdDate}
          onClose={fileCheck.reset}
        />
      )}
    </Card>
  );
}
