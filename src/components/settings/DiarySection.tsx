import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { MenuRow } from '@/components/ui/MenuRow';
import { InlineReadError } from '@/components/ui/QueryFallback';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SubmissionError } from '@/components/ui/SubmitButton';
import { SPACING } from '@/constants/spacing';
import { formatEntryCount, formatShare } from '@/domain/amountText';
import { useLastBackupText } from '@/hooks/queries/backup';
import { useEntryCount } from '@/hooks/queries/entries';
import { useCsvExport } from '@/hooks/queries/exports';
import { useTargets } from '@/hooks/queries/targets';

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
  const csvExport = useCsvExport();
  const { data: entryCount, errorCount } = useEntryCount();
  return (
    <>
      <MenuRow
        icon="share-outline"
        title="Export CSV"
        isBusy={csvExport.isLocked}
        subtitle={
          csvExport.isLocked ? formatProgress(csvExport.progress) : formatExportHint(entryCount)
        }
        isDisabled={!entryCount}
        onPress={csvExport.submit}
      />
      {(csvExport.status === 'error' || errorCount > 0) && (
        <View style={styles.error}>
          <SubmissionError submission={csvExport} message="Couldn't export — try again" />
          <InlineReadError errorCount={errorCount} />
        </View>
      )}
    </>
  );
}

function formatProgress(fraction: number | null): string {
  return fraction === null ? 'Preparing…' : `Preparing… ${formatShare(fraction)}`;
}

function formatExportHint(entryCount: number | undefined): string | undefined {
  if (entryCount === undefined) return undefined;
  return entryCount === 0 ? 'Nothing to export' : formatEntryCount(entryCount);
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.md },
});
