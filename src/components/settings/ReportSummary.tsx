import { KeyValueRow } from '@/components/ui/KeyValueRow';
import { Text } from '@/components/ui/Text';
import { formatMg } from '@/domain/amountText';
import type { PeriodSummary } from '@/domain/periodSummary';

export function ReportSummary({ summary, dayCount }: { summary: PeriodSummary; dayCount: number }) {
  if (summary.loggedDayCount === 0) {
    return (
      <Text color="textMuted">
        Nothing was logged in this period, so there is nothing to report yet.
      </Text>
    );
  }
  return (
    <>
      <KeyValueRow name="Average per logged day" value={formatMg(summary.averageMg)} />
      <KeyValueRow name="Days logged" value={`${summary.loggedDayCount} of ${dayCount}`} />
      {summary.targetDayCount > 0 && (
        <KeyValueRow
          name="Days met"
          value={`${summary.metDayCount} of ${summary.targetDayCount}`}
        />
      )}
    </>
  );
}
