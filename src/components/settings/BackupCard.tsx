import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeading } from '@/components/ui/CardHeading';
import { SubmissionError } from '@/components/ui/SubmitButton';
import { Text } from '@/components/ui/Text';
import { useBackupExport, useLastBackupText } from '@/hooks/queries/backup';

export function BackupCard() {
  const backupExport = useBackupExport();
  const lastBackupText = useLastBackupText();
  return (
    <Card>
      <CardHeading icon="archive-outline" title="Back up" subtitle={lastBackupText} />
      <Text color="textMuted">
        Your diary is not in iCloud or Google backups. A backup file is the way to keep a copy, and
        to move to a new phone. It holds your entries, foods, targets and settings, and anyone who
        has it can read them.
      </Text>
      <SubmissionError submission={backupExport} message="Couldn't create the backup — try again" />
      <Button
        label="Back up"
        icon="share-outline"
        isBusy={backupExport.isLocked}
        onPress={backupExport.submit}
      />
    </Card>
  );
}
