import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { useGoBack } from '@/hooks/ui/useGoBack';
import type { Submission } from '@/hooks/useSubmission';

import { SaveButton } from './SaveButton';
import { Screen } from './Screen';
import { StackHeader } from './ScreenHeader';
import { ScreenScrollView } from './ScreenScrollView';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';
import { VerticalStack } from './VerticalStack';

interface FormScreenProps {
  title: string;
  submission: Submission;
  hasChanges: boolean;
  onSave(): void;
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
  onClose,
  children,
}: FormScreenProps) {
  const goBack = useGoBack();
  const hasSucceeded = submission.status === 'succeeded';
  const closeScreen = useEffectEvent(onClose ?? goBack);
  useEffect(() => {
    if (hasSucceeded) closeScreen();
  }, [hasSucceeded]);

  return (
    <Screen
      header={<StackHeader title={title} />}
      // An Undo from an earlier screen could remove the record that is being edited.
      isToastHidden
      footer={<SaveButton submission={submission} onPress={onSave} />}
    >
      <ScreenScrollView>
        <VerticalStack>{children}</VerticalStack>
      </ScreenScrollView>
      <UnsavedChangesGuard hasChanges={hasChanges && !hasSucceeded} />
    </Screen>
  );
}
