import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/spacing';
import { useTheme } from '@/contexts/theme';

import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Spinner } from './Spinner';
import { Text } from './Text';

const VARIANT_COLORS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'accentTint', foreground: 'accent' },
  danger: { background: 'dangerTint', foreground: 'danger' },
  plain: { background: null, foreground: 'accent' },
} satisfies Record<string, { background: ColorToken | null; foreground: ColorToken }>;

export const BUTTON_HEIGHT = 50;
const MAX_LABEL_SCALE = 1.5;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner in place of the icon, and ignores taps. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps) {
  const { colors, isLargeText } = useTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Pressable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        background && [styles.filled, { backgroundColor: colors[background] }],
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <Spinner color={foreground} />}
      {icon && !isBusy && !isLargeText && <Icon name={icon} color={foreground} />}
      <Text
        variant="control"
        color={foreground}
        align="center"
        maxScale={MAX_LABEL_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
  },
  filled: { minHeight: BUTTON_HEIGHT },
  disabled: { opacity: 0.5 },
  label: { flexShrink: 1 },
});
