import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { MenuRow } from '@/components/ui/MenuRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SCREEN_PADDING, SPACING } from '@/constants/spacing';
import { formatEntryCount } from '@/domain/amountText';
import { useLaterEntries } from '@/hooks/queries/entries';

/** Appears only while entries are dated after today. */
export function LaterEntriesLink() {
  const { data: entries } = useLaterEntries();
  if (!entries?.length) return null;
  return (
    <View style={styles.link}>
      <RowGroup>
        <MenuRow
          icon="time-outline"
          title={`${formatEntryCount(entries.length)} dated after today`}
          subtitle="Not in any average yet"
          onPress={() => router.navigate('/later-entries')}
        />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  link: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.sm },
});
