import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { MenuIcon, MenuRow } from '@/components/ui/MenuRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { useSetting } from '@/hooks/queries/settings';

const WEEK_START_OPTIONS = [
  { value: 'mon', label: 'Mon' },
  { value: 'sun', label: 'Sun' },
] as const;

export function AppSection() {
  const cooksWithoutSalt = useSetting('cooksWithoutSalt', 'We cook without salt');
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
        <View style={styles.switchRow}>
          <SwitchRow
            label="We cook without salt"
            icon="restaurant-outline"
            isOn={cooksWithoutSalt.value}
            isBusy={cooksWithoutSalt.isPending}
            onChange={cooksWithoutSalt.setValue}
          />
          <Text variant="secondary" color="textMuted">
            Rice, pasta and other plain staples then open on “No salt added”.
          </Text>
        </View>
        <MenuRow
          icon="information-circle-outline"
          title="About Sodiary"
          onPress={() => router.navigate('/about')}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  switchRow: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
