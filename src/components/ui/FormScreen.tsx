import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';
import type { Submission } from '@/hooks/queries/submission';
import { useGoBack } from '@/hooks/ui/useGoBack';

import { Screen } from './Screen';
import { StackHeader } from './ScreenHeader';
import { ScreenScrollView } from './ScreenScrollView';
import { SubmitButton } from './SubmitButton';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';
import { VerticalStack } from './VerticalStack';

interface FormScreenProps {
  title: string;
  submission: Submission;
  hasChanges: boolean;
  onSave(): void;
  saveLabel?: string;
  /** Shown above the Save button. */
  error?: ReactNode;
  /** Leaves the screen once the submission has succeeded. The default goes back. */
  onClose?(): void;
  children: ReactNode;
}

/** A stack screen with Save above the keyboard. It asks before it discards changes. */
export function FormScreen({
  title,
  submission,
  hasChanges,
  onSave,
  saveLabel = 'Save',
  error,
  onClose,
  children,
}: FormScreenProps) {
  const goBack = useGoBack();
  const hasSucceeded = submission.status === 'success';
  const closeScreen = useEffectEvent(onClose ?? goBack);
  useEffect(() => {
    if (hasSucceeded) closeScreen();
  }, [hasSucceeded]);

  return (
    <Screen
      header={<StackHeader title={title} isForm />}
      footer={
        <View style={styles.footer}>
          {error}
          <SubmitButton label={saveLabel} submission={submission} onPress={onSave} />
        </View>
      }
    >
      <ScreenScrollView>
        <VerticalStack>{children}</VerticalStack>
      </ScreenScrollView>
      <UnsavedChangesGuard hasChanges={hasChanges && !hasSucceeded} />
    </Screen>
  );
}

const styles = StyleSheet.create({ footer: { gap: SPACING.sm } });
