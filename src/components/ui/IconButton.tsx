import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { RADIUS } from '@/constants/spacing';
import { useTheme } from '@/contexts/theme';

import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Spinner } from './Spinner';

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress(): void;
  size?: number;
  color?: ColorToken;
  background?: ColorToken;
  isDisabled?: boolean;
  /** Shows a spinner in place of the icon, and ignores taps. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  label,
  icon,
  onPress,
  size = 24,
  color = 'text',
  background,
  isDisabled = false,
  isBusy = false,
  style,
}: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <Pressable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy ? <Spinner color={color} /> : <Icon name={icon} size={size} color={color} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  disabled: { opacity: 0.3 },
});
