import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { CardHeading } from '@/components/ui/CardHeading';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useClock } from '@/contexts/clock';
import { formatFullDateRange } from '@/domain/dateText';
import { getLastReportDate, REPORT_DAY_COUNTS } from '@/services/report';

import { DateRangeFields } from './DateRangeFields';
import type { PeriodChoice, ReportPeriod } from '@/hooks/ui/useReportPeriod';

const PERIOD_OPTIONS: { value: PeriodChoice; label: string }[] = [
  ...REPORT_DAY_COUNTS.map((dayCount) => ({ value: dayCount, label: `${dayCount} days` })),
  { value: 'custom', label: 'Other' },
];

/** Shows `children` only while the range is valid. */
export function PeriodCard({ period, children }: { period: ReportPeriod; children: ReactNode }) {
  const { today } = useClock();
  const { choice, range, error } = period;
  const isCustom = choice === 'custom';
  return (
    <Card>
      <CardHeading
        icon="calendar-outline"
        title={formatFullDateRange(range)}
        subtitle={isCustom ? 'Any dates, up to a year' : 'Ending yesterday'}
      />
      <SegmentedControl
        label="Period"
        options={PERIOD_OPTIONS}
        value={choice}
        onChange={period.selectChoice}
      />
      {isCustom && (
        <DateRangeFields
          range={range}
          maximumDate={getLastReportDate(today)}
          onChange={period.setCustomRange}
        />
      )}
      {!error && children}
    </Card>
  );
}
