import {
  Platform,
  StyleSheet,
  // eslint-disable-next-line no-restricted-imports -- This is the wrapper that the rule points to.
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import type { ColorToken } from '@/constants/colors';
import {
  FONT_FAMILIES,
  TEXT_PRESETS,
  type FontWeight,
  type TextVariant,
} from '@/constants/typography';
import { createStylesHook, useTheme } from '@/contexts/theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorToken;
  align?: 'center' | 'right';
  /** Caps the system's text size factor, for text in a cell of fixed size. Below 1, it shrinks. */
  maxScale?: number;
  isTabular?: boolean;
}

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
  const { fontScale } = useTheme();
  const colorStyles = useColorStyles();
  const preset = TEXT_PRESETS[variant];
  const scaleLimit = Math.min(maxScale, preset.maxScale ?? Infinity);
  // React Native ignores a multiplier below 1, so such a limit reduces the font size instead.
  const maxMultiplier = Math.max(scaleLimit, 1);
  return (
    <NativeText
      {...props}
      maxFontSizeMultiplier={Number.isFinite(maxMultiplier) ? maxMultiplier : undefined}
      style={[
        variantStyles[variant],
        weightStyles[weight ?? preset.weight],
        colorStyles[color],
        align && styles[align],
        isTabular && styles.tabular,
        scaleLimit < 1 && {
          fontSize: preset.size * scaleLimit,
          lineHeight: Math.round(preset.lineHeight * scaleLimit),
        },
        // Android applies maxFontSizeMultiplier to fontSize but not to lineHeight.
        Platform.OS === 'android' && fontScale > maxMultiplier && styles.fontLineHeight,
        style,
      ]}
    />
  );
}

function mapToStyles<Key extends string, Value>(
  values: Record<Key, Value>,
  buildStyle: (value: Value) => TextStyle,
) {
  const entries = Object.entries<Value>(values).map(([key, value]) => [key, buildStyle(value)]);
  return Object.fromEntries(entries) as Record<Key, TextStyle>;
}

const variantStyles = StyleSheet.create(
  mapToStyles(TEXT_PRESETS, ({ size, lineHeight, letterSpacing }) => ({
    fontSize: size,
    lineHeight,
    letterSpacing,
  })),
);
const weightStyles = StyleSheet.create(
  mapToStyles(FONT_FAMILIES, (fontFamily) => ({ fontFamily })),
);
const useColorStyles = createStylesHook((colors) => mapToStyles(colors, (color) => ({ color })));
const styles = StyleSheet.create({
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  fontLineHeight: { lineHeight: undefined },
  tabular: { fontVariant: ['tabular-nums'] },
});
