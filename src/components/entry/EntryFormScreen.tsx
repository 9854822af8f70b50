import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { FormScreen } from '@/components/ui/FormScreen';
import { SubmitButton } from '@/components/ui/SubmitButton';
import type { Entry } from '@/domain/entry';
import { createDeleteEntryWrite } from '@/hooks/queries/entries';
import type { Submission } from '@/hooks/queries/submission';

interface EntryFormScreenProps {
  entry: Entry;
  submission: Submission;
  hasChanges: boolean;
  onSave(): void;
  timeField: ReactNode;
  children: ReactNode;
}

/** The parts of Entry Edit that every kind of entry has. */
export function EntryFormScreen({
  entry,
  timeField,
  children,
  ...formProps
}: EntryFormScreenProps) {
  const { submission } = formProps;
  return (
    <FormScreen title="Edit entry" {...formProps}>
      <Card>{children}</Card>
      <Card>{timeField}</Card>
      <SubmitButton
        label="Delete entry"
        icon="trash-outline"
        variant="danger"
        action="delete"
        submission={submission}
        onPress={() => submission.submit(createDeleteEntryWrite(entry))}
      />
    </FormScreen>
  );
}
