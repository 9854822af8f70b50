import { router } from 'expo-router';

import { ListRow } from '@/components/ui/ListRow';
import { MenuIcon, MenuRow } from '@/components/ui/MenuRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useSetting } from '@/hooks/queries/settings';

const WEEK_START_OPTIONS = [
  { value: 'mon', label: 'Mon' },
  { value: 'sun', label: 'Sun' },
] as const;

export function AppSection() {
  const weekStart = useSetting('weekStart', 'First day of the week');
  return (
    <>
      <SectionHeader title="App" />
      <RowGroup>
        <ListRow
          title="Week starts on"
          leading={<MenuIcon name="calendar-outline" />}
          trailing={
            <SegmentedControl
              label="Week starts on"
              options={WEEK_START_OPTIONS}
              value={weekStart.value}
              isBusy={weekStart.isPending}
              onChange={weekStart.setValue}
            />
          }
        />
        <MenuRow
          icon="information-circle-outline"
          title="About Sodiary"
          onPress={() => router.navigate('/about')}
        />
      </RowGroup>
    </>
  );
}
