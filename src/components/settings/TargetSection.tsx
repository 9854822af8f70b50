import { Card } from '@/components/ui/Card';
import { KeyValueRow } from '@/components/ui/KeyValueRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useClock } from '@/contexts/clock';
import { formatShortDate } from '@/domain/dateText';
import { formatSaltEquivalent, parseTargetMg } from '@/domain/sodiumInput';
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
  const amount = useFormField<TargetFormValues, string>(form, 'text');
  const parsedAmount = parseTargetMg(amount.value);
  const saltNote = parsedAmount.isValid
    ? `Equal to ${formatSaltEquivalent(parsedAmount.sodiumMg)} of salt. `
    : '';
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
          <TextField
            label="Daily target in mg"
            isLabelHidden
            appearance="number"
            inputMode="numeric"
            placeholder="Amount"
            autoFocus={hasChanges && amount.value === ''}
            selectTextOnFocus
            value={amount.value}
            onChangeText={amount.setValue}
            {...amount.inputProps}
            hint={saltNote + EFFECT_NOTE}
            unit="mg"
          />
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
