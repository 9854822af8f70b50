import { BackupCard } from '@/components/settings/BackupCard';
import { RestoreCard } from '@/components/settings/RestoreCard';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { VerticalStack } from '@/components/ui/VerticalStack';

export default function BackupRoute() {
  return (
    <Screen header={<StackHeader title="Back up and restore" />}>
      <ScreenScrollView>
        <VerticalStack>
          <BackupCard />
          <RestoreCard />
        </VerticalStack>
      </ScreenScrollView>
    </Screen>
  );
}
