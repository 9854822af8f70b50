import { ReportSummary } from '@/components/settings/ReportSummary';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeading } from '@/components/ui/CardHeading';
import { InlineError } from '@/components/ui/InlineError';
import { InlineReadError } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { VerticalStack } from '@/components/ui/VerticalStack';
import { formatFullDateRange } from '@/domain/dateText';
import { useReport } from '@/hooks/useReport';
import { REPORT_DAY_COUNTS } from '@/services/report';

const PERIOD_OPTIONS = REPORT_DAY_COUNTS.map((dayCount) => ({
  value: dayCount,
  label: `${dayCount} days`,
}));

export default function ReportRoute() {
  const report = useReport();
  const footer = (
    <VerticalStack>
      {report.status === 'failed' && (
        <InlineError message="Couldn't create the report — try again" />
      )}
      <Button
        label="Share PDF"
        icon="share-outline"
        isDisabled={!report.summary?.loggedDayCount}
        isBusy={report.status === 'pending'}
        onPress={report.shareReport}
      />
    </VerticalStack>
  );

  return (
    <Screen header={<StackHeader title="Report for your clinician" />} footer={footer}>
      <ScreenScrollView>
        <VerticalStack>
          <Card>
            <CardHeading
              icon="calendar-outline"
              title={formatFullDateRange(report.range)}
              subtitle="Complete days, ending yesterday"
            />
            <SegmentedControl<number>
              label="Period"
              options={PERIOD_OPTIONS}
              value={report.dayCount}
              onChange={report.setDayCount}
            />
            {report.summary && (
              <ReportSummary summary={report.summary} dayCount={report.dayCount} />
            )}
            {report.hasReadFailed && <InlineReadError />}
          </Card>
          <Card>
            <CardHeading icon="document-text-outline" title="In the report" />
            <Text color="textMuted">
              Your average, your targets, a chart, the top sources and each day’s total. The PDF is
              made on this phone and goes only where you send it.
            </Text>
            <SwitchRow
              label="Include each entry"
              icon="list-outline"
              isOn={report.includesEntries}
              onChange={report.setIncludesEntries}
            />
          </Card>
        </VerticalStack>
      </ScreenScrollView>
    </Screen>
  );
}
