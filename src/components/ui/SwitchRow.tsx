import { StyleSheet, Switch, View } from 'react-native';

import { SPACING } from '@/constants/spacing';
import { useTheme } from '@/contexts/theme';

import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Spinner } from './Spinner';
import { Text } from './Text';

interface SwitchRowProps {
  label: string;
  icon: IconName;
  isOn: boolean;
  isBusy?: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the control, so that it is easy to hit and is read as one element. */
export function SwitchRow({ label, icon, isOn, isBusy, onChange }: SwitchRowProps) {
  const { colors, isLargeText } = useTheme();
  return (
    <Pressable
      role="switch"
      label={label}
      aria-checked={isOn}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      {isBusy ? <Spinner /> : !isLargeText && <Icon name={icon} />}
      <Text style={styles.label}>{label}</Text>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={isOn}
          trackColor={{ false: colors.textMuted, true: colors.accent }}
          ios_backgroundColor={colors.textMuted}
          thumbColor={colors.switchThumb}
        />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
  indicator: { pointerEvents: 'none' },
});
