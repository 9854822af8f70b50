import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/spacing';
import { createStylesHook } from '@/contexts/theme';

import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface SwitchRowProps {
  label: string;
  icon: IconName;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the control, so that it is easy to hit and is read as one element. */
export function SwitchRow({ label, icon, isOn, onChange }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="switch"
      label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <Icon name={icon} />
      <Text style={styles.label}>{label}</Text>
      <View style={[styles.track, isOn && styles.onTrack]}>
        <View style={[styles.thumb, isOn && styles.onThumb]} />
      </View>
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
  track: {
    width: 50,
    padding: 3,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.textMuted,
    backgroundColor: colors.surfaceRaised,
  },
  onTrack: { alignItems: 'flex-end', borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: { width: 21, height: 21, borderRadius: RADIUS.pill, backgroundColor: colors.textMuted },
  onThumb: { backgroundColor: colors.onAccent },
}));
