import { useWatch } from 'react-hook-form';

import { SodiumField, SodiumUnitControl } from '@/components/food/SodiumField';
import { Card } from '@/components/ui/Card';
import { FieldLabel } from '@/components/ui/FieldLabel';
import { KeyValueRow } from '@/components/ui/KeyValueRow';
import { LabelledRow } from '@/components/ui/LabelledRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { Text } from '@/components/ui/Text';
import { useClock } from '@/contexts/clock';
import { formatShortDate } from '@/domain/dateText';
import { ACTIVE_TARGET_MODES, type TargetMode } from '@/domain/target';
import { formatTarget, TARGET_MODE_LABELS } from '@/domain/targetText';
import { useFormField } from '@/hooks/forms/useSchemaForm';
import { useTargetForm, type TargetFormValues } from '@/hooks/forms/useTargetForm';
import { useTargets } from '@/hooks/queries/targets';

const MODE_OPTIONS = (['none', ...ACTIVE_TARGET_MODES] as const).map((mode) => ({
  value: mode,
  label: TARGET_MODE_LABELS[mode],
}));

const EFFECT_NOTE = 'A change applies from today; past days keep their target.';

export function TargetSection() {
  const { form, hasChanges, submission, submitForm } = useTargetForm();
  const mode = useFormField<TargetFormValues, TargetMode>(form, 'mode');
  const isEmpty = useWatch({ control: form.control, name: 'sodium.text' }) === '';
  return (
    <>
      <SectionHeader
        title="Daily target"
        detail={hasChanges ? 'Not saved yet' : undefined}
        isFirst
      />
      <Card>
        <UpcomingTarget />
        <SegmentedControl
          label="Kind of target"
          options={MODE_OPTIONS}
          value={mode.value}
          onChange={mode.setValue}
        />
        {mode.value === 'none' ? (
          <Text variant="secondary" color="textMuted">
            {`With no target, the ring shows the day’s total only. ${EFFECT_NOTE}`}
          </Text>
        ) : (
          <>
            <LabelledRow>
              <FieldLabel text="Each day" />
              <SodiumUnitControl form={form} name="sodium" />
            </LabelledRow>
            <SodiumField form={form} name="sodium" isTarget autoFocus={hasChanges && isEmpty} />
            <Text variant="secondary" color="textMuted">
              {EFFECT_NOTE}
            </Text>
          </>
        )}
        {(mode.value !== 'none' || hasChanges) && (
          <SubmitButton label="Save target" submission={submission} onPress={submitForm} />
        )}
      </Card>
    </>
  );
}

/** After travel west, the target that was saved last can start on a later day. */
function UpcomingTarget() {
  const { today } = useClock();
  const target = useTargets().find(({ effectiveFrom }) => effectiveFrom > today);
  if (!target) return null;
  return (
    <KeyValueRow
      name={`Starts ${formatShortDate(target.effectiveFrom, today)}`}
      value={formatTarget(target)}
    />
  );
}
