import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeading } from '@/components/ui/CardHeading';
import { ChoiceDialog } from '@/components/ui/ChoiceDialog';
import { SubmissionError } from '@/components/ui/SubmitButton';
import { Text } from '@/components/ui/Text';
import { createBackupKeptWrite, useBackupExport, useLastBackupText } from '@/hooks/queries/backup';
import { useControlWrite } from '@/hooks/queries/controlWrite';

export function BackupCard() {
  const backupExport = useBackupExport();
  const submitWrite = useControlWrite();
  const { isLocked, variables: destination, result: sharedBackup } = backupExport;
  const lastBackupText = useLastBackupText();
  return (
    <Card>
      <CardHeading icon="archive-outline" title="Back up" subtitle={lastBackupText} />
      <Text color="textMuted">
        Your diary is not in iCloud or Google backups. A backup file is the way to keep a copy. It
        holds your entries, foods, notes, targets and settings, and anyone who has it can read them.
      </Text>
      <SubmissionError submission={backupExport} message="Couldn't create the backup — try again" />
      <Button
        label="Save to a folder"
        icon="folder-outline"
        isBusy={isLocked && destination === 'directory'}
        onPress={() => backupExport.submit('directory')}
      />
      <Button
        label="Share the file"
        icon="share-outline"
        variant="secondary"
        isBusy={isLocked && destination === 'shareSheet'}
        onPress={() => backupExport.submit('shareSheet')}
      />
      {sharedBackup && (
        <ChoiceDialog
          title="Did you keep the file?"
          message="Sodiary can’t tell whether it was sent or saved."
          choices={[
            {
              label: 'Yes, I kept it',
              variant: 'primary',
              onPress: () => {
                backupExport.reset();
                submitWrite(createBackupKeptWrite(sharedBackup));
              },
            },
          ]}
          cancelLabel="No"
          onCancel={backupExport.reset}
        />
      )}
    </Card>
  );
}
