import {
  // eslint-disable-next-line no-restricted-imports -- This is the wrapper that the rule points to.
  Pressable as NativePressable,
  StyleSheet,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/spacing';

interface PressableProps extends Omit<NativePressableProps, 'style' | 'role'> {
  label: string;
  role?: 'button' | 'link' | 'radio' | 'switch' | 'tab';
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a role, a label, a minimum size and a pressed state. */
export function Pressable({ label, role = 'button', style, ...props }: PressableProps) {
  return (
    <NativePressable
      {...props}
      role={role}
      aria-label={label}
      style={({ pressed }) => [styles.control, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  control: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.6 },
});
