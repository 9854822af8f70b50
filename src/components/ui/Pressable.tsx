import { useId } from 'react';
import {
  // eslint-disable-next-line no-restricted-imports -- This is the wrapper that the rule points to.
  Pressable as NativePressable,
  StyleSheet,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/spacing';

import { acceptTap } from './doubleTapGuard';

interface PressableProps extends Omit<NativePressableProps, 'style' | 'role' | 'onPress'> {
  label: string;
  role?: 'button' | 'link' | 'radio' | 'switch' | 'tab';
  style?: StyleProp<ViewStyle>;
  onPress(): void;
  /** Ignores the second tap of a double tap on this control too. */
  isSingleTap?: boolean;
}

/** The base of every control: it has a role, a label, a minimum size and a pressed state. */
export function Pressable({
  label,
  role = 'button',
  style,
  onPress,
  isSingleTap = false,
  ...props
}: PressableProps) {
  const controlId = useId();
  return (
    <NativePressable
      {...props}
      role={role}
      aria-label={label}
      onPress={(event) => acceptTap(isSingleTap ? Symbol() : controlId, event) && onPress()}
      style={({ pressed }) => [styles.control, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  control: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.6 },
});
