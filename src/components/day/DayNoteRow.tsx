import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { MenuRow } from '@/components/ui/MenuRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SPACING } from '@/constants/spacing';
import { PARTIAL_DAY_LABEL } from '@/domain/dayNote';
import type { DaySummary } from '@/domain/daySummary';

export function DayNoteRow({ day: { date, note } }: { day: DaySummary }) {
  const openEditor = () => router.navigate({ pathname: '/day-note', params: { date } });
  return (
    <View style={styles.row}>
      {note ? (
        <RowGroup>
          <MenuRow
            icon={note.isPartial ? 'remove-circle-outline' : 'document-text-outline'}
            title={note.isPartial ? PARTIAL_DAY_LABEL : 'Note'}
            subtitle={note.text || undefined}
            onPress={openEditor}
          />
        </RowGroup>
      ) : (
        <Button label="Add a note or mark this day" variant="plain" onPress={openEditor} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingTop: SPACING.md } });
