import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { InlineError } from '@/components/ui/InlineError';
import { MenuRow } from '@/components/ui/MenuRow';
import { InlineReadError } from '@/components/ui/QueryFallback';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SPACING } from '@/constants/spacing';
import { formatEntryCount } from '@/domain/amountText';
import { useLastBackupText } from '@/hooks/useBackup';
import { useCsvExport } from '@/hooks/useCsvExport';
import { useTargets } from '@/hooks/useTargets';

export function DiarySection() {
  const hasTargetHistory = useTargets().length > 0;
  const lastBackupText = useLastBackupText();
  return (
    <>
      <SectionHeader title="Your diary" />
      <RowGroup>
        <MenuRow
          icon="document-text-outline"
          title="Report for your clinician"
          subtitle="PDF with daily totals"
          onPress={() => router.navigate('/report')}
        />
        <CsvExportRow />
        <MenuRow
          icon="archive-outline"
          title="Back up and restore"
          subtitle={lastBackupText}
          onPress={() => router.navigate('/backup')}
        />
        {hasTargetHistory && (
          <MenuRow
            icon="flag-outline"
            title="Target history"
            onPress={() => router.navigate('/target-history')}
          />
        )}
      </RowGroup>
    </>
  );
}

function CsvExportRow() {
  const { entryCountQuery, status, exportCsv } = useCsvExport();
  const entryCount = entryCountQuery.data;
  return (
    <>
      <MenuRow
        icon="share-outline"
        title="Export CSV"
        subtitle={status === 'pending' ? 'Preparing…' : formatExportHint(entryCount)}
        isDisabled={!entryCount}
        onPress={exportCsv}
      />
      {status === 'failed' && (
        <View style={styles.error}>
          <InlineError message="Couldn't export — try again" />
        </View>
      )}
      {entryCountQuery.status === 'failed' && (
        <View style={styles.error}>
          <InlineReadError />
        </View>
      )}
    </>
  );
}

function formatExportHint(entryCount: number | undefined): string | undefined {
  if (entryCount === undefined) return undefined;
  return entryCount === 0 ? 'Nothing to export' : formatEntryCount(entryCount);
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.md },
});
