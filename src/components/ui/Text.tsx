// eslint-disable-next-line no-restricted-imports -- This is the wrapper that the rule points to.
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { getTextStyle, type FontWeight, type TextVariant } from '@/constants/typography';
import { useTheme } from '@/contexts/theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorToken;
  align?: 'center' | 'right';
  /** Caps the system's text size factor, for text in a cell of fixed size. */
  maxScale?: number;
  isTabular?: boolean;
}

/** Scales by the theme's `fontScale`, so that layouts and text follow the same factor. */
export function Text({
  variant = 'body',
  weight,
  color = 'text',
  align,
  maxScale = Infinity,
  isTabular = false,
  style,
  ...props
}: TextProps) {
  const { colors, fontScale } = useTheme();
  return (
    <NativeText
      {...props}
      allowFontScaling={false}
      style={[
        getTextStyle(variant, Math.min(fontScale, maxScale), weight),
        { color: colors[color], textAlign: align },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
