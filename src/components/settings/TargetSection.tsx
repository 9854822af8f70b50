import { Card } from '@/components/ui/Card';
import { SaveButton } from '@/components/ui/SaveButton';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { formatSaltEquivalent } from '@/domain/sodiumInput';
import { ACTIVE_TARGET_MODES } from '@/domain/target';
import { TARGET_MODE_LABELS } from '@/domain/targetText';
import { useTargetForm } from '@/hooks/forms/useTargetForm';

const MODE_OPTIONS = (['none', ...ACTIVE_TARGET_MODES] as const).map((mode) => ({
  value: mode,
  label: TARGET_MODE_LABELS[mode],
}));

const EFFECT_NOTE = 'A change applies from today; past days keep their target.';

export function TargetSection() {
  const { values, setValues, valueMg, error, hasChanges, submission, submitForm } = useTargetForm();
  const saltNote = valueMg === null ? '' : `Equal to ${formatSaltEquivalent(valueMg)} of salt. `;
  return (
    <>
      <SectionHeader
        title="Daily target"
        detail={hasChanges ? 'Not saved yet' : undefined}
        isFirst
      />
      <Card>
        <SegmentedControl
          label="Kind of target"
          options={MODE_OPTIONS}
          value={values.mode}
          onChange={(mode) => setValues({ mode })}
        />
        {values.mode === 'none' ? (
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
            autoFocus={hasChanges && values.text === ''}
            selectTextOnFocus
            value={values.text}
            onChangeText={(text) => setValues({ text })}
            error={error}
            hint={saltNote + EFFECT_NOTE}
            unit="mg"
          />
        )}
        {(values.mode !== 'none' || hasChanges) && (
          <SaveButton label="Save target" submission={submission} onPress={submitForm} />
        )}
      </Card>
    </>
  );
}
