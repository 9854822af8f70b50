import { useEffect, useEffectEvent, type ReactNode } from 'react';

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
  const hasSucceeded = submission.status === 'success';
  const closeScreen = useEffectEvent(onClose ?? goBack);
  useEffect(() => {
    if (hasSucceeded) closeScreen();
  }, [hasSucceeded]);

  return (
    <Screen
      header={<StackHeader title={title} isForm />}
      footer={<SubmitButton label="Save" submission={submission} onPress={onSave} />}
    >
      <ScreenScrollView>
        <VerticalStack>{children}</VerticalStack>
      </ScreenScrollView>
      <UnsavedChangesGuard hasChanges={hasChanges && !hasSucceeded} />
    </Screen>
  );
}
