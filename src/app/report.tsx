import { useState } from 'react';

import { PeriodCard } from '@/components/report/PeriodCard';
import { ReportSummary } from '@/components/report/ReportSummary';
import { SparseDaysCard } from '@/components/report/SparseDaysCard';
import { useReportForm } from '@/hooks/forms/useReportForm';
import { useReportPeriod } from '@/hooks/ui/useReportPeriod';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeading } from '@/components/ui/CardHeading';
import { FormTextField } from '@/components/ui/FormTextField';
import { InlineError } from '@/components/ui/InlineError';
import { LabelledProgress } from '@/components/ui/LabelledProgress';
import { InlineReadError } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Spinner } from '@/components/ui/Spinner';
import { SubmissionError } from '@/components/ui/SubmitButton';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { VerticalStack } from '@/components/ui/VerticalStack';
import { useClock } from '@/contexts/clock';
import { useReportExport, useReportPreview } from '@/hooks/queries/exports';

export default function ReportRoute() {
  const { today, uses24HourClock } = useClock();
  const period = useReportPeriod();
  const { range } = period;
  const { form, hasChanges, submitForm } = useReportForm();
  const [includesEntries, setIncludesEntries] = useState(false);
  const [includesNotes, setIncludesNotes] = useState(false);
  const { data: preview, errorCount } = useReportPreview(period.error ? null : range);
  const reportExport = useReportExport();

  function shareReport(personName: string) {
    reportExport.submit({
      today,
      range,
      personName,
      includesEntries,
      includesNotes,
      uses24HourClock,
    });
  }

  const footer = (
    <VerticalStack>
      <SubmissionError submission={reportExport} message="Couldn't create the report — try again" />
      {period.error && <InlineError message={period.error} attemptCount={1} />}
      {reportExport.progress === null ? (
        <Button
          label="Share PDF"
          icon="share-outline"
          isDisabled={!preview?.period.withPartialDays.loggedDayCount}
          isBusy={reportExport.isLocked}
          onPress={() => submitForm(shareReport)}
        />
      ) : (
        <LabelledProgress label="Preparing the report…" fraction={reportExport.progress} />
      )}
    </VerticalStack>
  );

  return (
    <Screen header={<StackHeader title="Report for your clinician" />} footer={footer}>
      <ScreenScrollView>
        <VerticalStack>
          <PeriodCard period={period}>
            {preview && <ReportSummary preview={preview} />}
            {!preview && errorCount === 0 && <Spinner />}
            <InlineReadError errorCount={errorCount} />
          </PeriodCard>
          {preview && <SparseDaysCard preview={preview} />}
          <Card>
            <CardHeading icon="document-text-outline" title="In the report" />
            <Text color="textMuted">
              Your average, your targets, a chart, where the sodium came from and each day’s total.
              The PDF is made on this phone and goes only where you send it.
            </Text>
            <FormTextField
              form={form}
              name="personName"
              label="Name (optional)"
              autoCapitalize="words"
              autoComplete="name"
              autoCorrect={false}
              hint="Left empty, the report has a line to write it on"
            />
            <SwitchRow
              label="Include each entry"
              icon="list-outline"
              isOn={includesEntries}
              onChange={setIncludesEntries}
            />
            {preview?.hasNoteText && (
              <SwitchRow
                label="Include day notes"
                icon="create-outline"
                isOn={includesNotes}
                onChange={setIncludesNotes}
              />
            )}
          </Card>
        </VerticalStack>
      </ScreenScrollView>
      <UnsavedChangesGuard hasChanges={hasChanges} />
    </Screen>
  );
}
