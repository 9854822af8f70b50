import { KeyValueRow } from '@/components/ui/KeyValueRow';
import { Text } from '@/components/ui/Text';
import { formatMg } from '@/domain/amountText';
import type { ReportPreview } from '@/services/report';

export function ReportSummary({ preview }: { preview: ReportPreview }) {
  const { withPartialDays, withoutPartialDays, partialDayCount } = preview.period;
  const { metDayCount, targetDayCount } = withoutPartialDays;
  if (withPartialDays.loggedDayCount === 0) {
    return (
      <Text color="textMuted">
        Nothing was logged in this period, so there is nothing to report yet.
      </Text>
    );
  }
  return (
    <>
      <KeyValueRow name="Average per logged day" value={formatMg(withPartialDays.averageMg)} />
      {partialDayCount > 0 && withoutPartialDays.loggedDayCount > 0 && (
        <KeyValueRow name="Without partly logged" value={formatMg(withoutPartialDays.averageMg)} />
      )}
      <KeyValueRow
        name="Days logged"
        value={`${withPartialDays.loggedDayCount} of ${preview.dayCount}`}
      />
      {partialDayCount > 0 && (
        <KeyValueRow name="Days partly logged" value={String(partialDayCount)} />
      )}
      {targetDayCount > 0 && (
        <KeyValueRow name="Days met" value={`${metDayCount} of ${targetDayCount}`} />
      )}
    </>
  );
}
