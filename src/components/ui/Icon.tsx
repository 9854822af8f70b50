import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';

import type { ColorToken } from '@/constants/colors';
import { useTheme } from '@/contexts/theme';
import type { StyleProp, TextStyle } from 'react-native';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
  style?: StyleProp<TextStyle>;
}

/** Icons are decorative: the control or the text beside them carries the label. */
export function Icon({ name, size = 20, color = 'textMuted', style }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} style={style} aria-hidden />;
}
