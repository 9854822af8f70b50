import type { ReactNode } from 'react';

import { RADIUS, SPACING } from '@/constants/spacing';
import { createStylesHook } from '@/contexts/theme';

import { Pressable } from './Pressable';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress(): void;
  /** Makes the chip one option of a choice. Omit it for a chip that is an action. */
  isSelected?: boolean;
  /** Replaces the visible label. */
  children?: ReactNode;
  /** For long labels, so that two fit on a line. */
  hasSmallText?: boolean;
}

export function Chip({ label, onPress, isSelected, children, hasSmallText }: ChipProps) {
  const styles = useStyles();
  return (
    <Pressable
      label={label}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {children ?? (
        <Text
          variant={hasSmallText ? 'secondary' : 'body'}
          weight="medium"
          color={isSelected ? 'accent' : 'text'}
          style={styles.label}
        >
          {label}
        </Text>
      )}
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
  },
  selected: { backgroundColor: colors.accentTint, borderColor: colors.accent },
  label: { flexShrink: 1 },
}));
