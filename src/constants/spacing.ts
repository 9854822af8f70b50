import { Platform } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const SCREEN_PADDING = SPACING.lg;

export const RADIUS = { tile: 10, field: 12, button: 14, card: 16, sheet: 24, pill: 999 } as const;

export const MIN_TOUCH_SIZE = Platform.OS === 'android' ? 48 : 44;
