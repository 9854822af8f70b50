import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeading } from '@/components/ui/CardHeading';
import { InlineError } from '@/components/ui/InlineError';
import { Text } from '@/components/ui/Text';
import { useBackup, useLastBackupText } from '@/hooks/useBackup';

export function BackupCard() {
  const { status, createBackup } = useBackup();
  const lastBackupText = useLastBackupText();
  return (
    <Card>
      <CardHeading icon="archive-outline" title="Back up" subtitle={lastBackupText} />
      <Text color="textMuted">
        Your diary is not in iCloud or Google backups. A backup file is the way to keep a copy, and
        to move to a new phone. It holds your entries, foods, targets and settings, and anyone who
        has it can read them.
      </Text>
      {status === 'failed' && <InlineError message="Couldn't create the backup — try again" />}
      <Button
        label="Back up"
        icon="share-outline"
        isBusy={status === 'pending'}
        onPress={createBackup}
      />
    </Card>
  );
}
