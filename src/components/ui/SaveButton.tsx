import { StyleSheet, View } from 'react-native';

import { SAVE_ERROR_MESSAGE } from '@/constants/messages';
import { SPACING } from '@/constants/spacing';
import type { Submission } from '@/hooks/useSubmission';

import { Button } from './Button';
import { InlineError } from './InlineError';

interface SaveButtonProps {
  label?: string;
  submission: Submission;
  onPress(): void;
}

/** A form's submit button, with the storage error above it. */
export function SaveButton({ label = 'Save', submission, onPress }: SaveButtonProps) {
  return (
    <View style={styles.container}>
      {submission.status === 'failed' && <InlineError message={SAVE_ERROR_MESSAGE} />}
      <Button label={label} onPress={onPress} isDisabled={submission.isLocked} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.sm } });
