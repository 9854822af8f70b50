import { useState } from 'react';

import { ReportSummary } from '@/components/settings/ReportSummary';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeading } from '@/components/ui/CardHeading';
import { InlineReadError } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Spinner } from '@/components/ui/Spinner';
import { SubmissionError } from '@/components/ui/SubmitButton';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { VerticalStack } from '@/components/ui/VerticalStack';
import { useClock } from '@/contexts/clock';
import { formatFullDateRange } from '@/domain/dateText';
import { summarizePeriod } from '@/domain/periodSummary';
import { useDaySummaries } from '@/hooks/queries/days';
import { useReportExport } from '@/hooks/queries/exports';
import { getReportRange, REPORT_DAY_COUNTS } from '@/services/report';

const DEFAULT_DAY_COUNT = 30;
const PERIOD_OPTIONS = REPORT_DAY_COUNTS.map((dayCount) => ({
  value: dayCount,
  label: `${dayCount} days`,
}));

export default function ReportRoute() {
  const { today, uses24HourClock } = useClock();
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const [includesEntries, setIncludesEntries] = useState(false);
  const range = getReportRange(today, dayCount);
  const { data: days, errorCount } = useDaySummaries(range);
  const summary = days && summarizePeriod(days);
  const reportExport = useReportExport();
  const footer = (
    <VerticalStack>
      <SubmissionError submission={reportExport} message="Couldn't create the report — try again" />
      <Button
        label="Share PDF"
        icon="share-outline"
        isDisabled={!summary?.loggedDayCount}
        isBusy={reportExport.isLocked}
        onPress={() => reportExport.submit({ today, dayCount, includesEntries, uses24HourClock })}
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
              title={formatFullDateRange(range)}
              subtitle="Complete days, ending yesterday"
            />
            <SegmentedControl<number>
              label="Period"
              options={PERIOD_OPTIONS}
              value={dayCount}
              onChange={setDayCount}
            />
            {summary && <ReportSummary summary={summary} dayCount={dayCount} />}
            {!summary && errorCount === 0 && <Spinner />}
            <InlineReadError errorCount={errorCount} />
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
              isOn={includesEntries}
              onChange={setIncludesEntries}
            />
          </Card>
        </VerticalStack>
      </ScreenScrollView>
    </Screen>
  );
}
