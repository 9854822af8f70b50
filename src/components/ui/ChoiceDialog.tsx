import { useEffect, type ComponentProps } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';

interface ChoiceDialogProps {
  title: string;
  message?: string;
  choices: Pick<ComponentProps<typeof Button>, 'label' | 'icon' | 'variant' | 'onPress'>[];
  cancelLabel?: string;
  onCancel(): void;
}

export function ChoiceDialog({
  title,
  message,
  choices,
  cancelLabel = 'Cancel',
  onCancel,
}: ChoiceDialogProps) {
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Dialog title={title} onDismiss={onCancel}>
      {message !== undefined && <Text color="textMuted">{message}</Text>}
      <View style={styles.actions}>
        {choices.map((choice) => (
          <Button key={choice.label} variant="secondary" {...choice} />
        ))}
        <Button
          label={cancelLabel}
          variant={choices.length > 1 ? 'plain' : 'secondary'}
          onPress={onCancel}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({ actions: { gap: SPACING.sm, marginTop: SPACING.sm } });
