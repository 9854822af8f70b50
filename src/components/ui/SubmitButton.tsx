import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';
import type { Submission } from '@/hooks/queries/submission';
import { formatWriteError, type WriteAction } from '@/services/diaryWrite';

import { Button } from './Button';
import { InlineError } from './InlineError';

interface SubmitButtonProps extends Pick<
  ComponentProps<typeof Button>,
  'label' | 'variant' | 'icon' | 'onPress'
> {
  submission: Submission;
  /** The action of the writes that this button submits. */
  action?: WriteAction;
}

/** A form's button, which shows its own pending write and, above it, that write's failure. */
export function SubmitButton({ submission, action = 'save', ...buttonProps }: SubmitButtonProps) {
  const isBusy = submission.status === 'pending' && submission.variables?.action === action;
  return (
    <View style={styles.container}>
      <WriteError submission={submission} action={action} />
      <Button {...buttonProps} isBusy={isBusy} isDisabled={submission.isLocked && !isBusy} />
    </View>
  );
}

export function WriteError({
  submission,
  action,
}: {
  submission: Submission;
  action: WriteAction;
}) {
  if (submission.variables?.action !== action) return null;
  return <SubmissionError submission={submission} message={formatWriteError(action)} />;
}

interface SubmissionErrorProps {
  submission: Pick<Submission, 'status' | 'attemptCount'>;
  message: string;
}

export function SubmissionError({ submission, message }: SubmissionErrorProps) {
  if (submission.status !== 'error') return null;
  return <InlineError message={message} attemptCount={submission.attemptCount} />;
}

const styles = StyleSheet.create({ container: { gap: SPACING.sm } });
