import { AppSection } from '@/components/settings/AppSection';
import { DiarySection } from '@/components/settings/DiarySection';
import { TargetSection } from '@/components/settings/TargetSection';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';

export default function SettingsRoute() {
  return (
    <Screen header={<TabHeader title="Settings" />}>
      <ScreenScrollView>
        <TargetSection />
        <DiarySection />
        <AppSection />
      </ScreenScrollView>
    </Screen>
  );
}
