import { ActivityIndicator } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { useTheme } from '@/contexts/theme';

export function Spinner({ color = 'accent' }: { color?: ColorToken }) {
  return <ActivityIndicator color={useTheme().colors[color]} />;
}
