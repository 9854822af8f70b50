export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

interface TextPreset {
  size: number;
  lineHeight: number;
  weight: FontWeight;
  letterSpacing?: number;
  /** Display sizes start large, so they grow less than the system's text size factor. */
  maxScale?: number;
}

const PRESETS = {
  total: { size: 36, lineHeight: 40, weight: 'bold', letterSpacing: -1.2, maxScale: 1.3 },
  number: { size: 32, lineHeight: 40, weight: 'bold', letterSpacing: -0.8, maxScale: 1.3 },
  screenTitle: { size: 28, lineHeight: 34, weight: 'bold', letterSpacing: -0.6, maxScale: 1.4 },
  title: { size: 20, lineHeight: 26, weight: 'semibold', letterSpacing: -0.3, maxScale: 1.6 },
  amount: { size: 17, lineHeight: 22, weight: 'semibold', letterSpacing: -0.2 },
  control: { size: 16, lineHeight: 22, weight: 'semibold', letterSpacing: -0.1, maxScale: 1.9 },
  body: { size: 15, lineHeight: 20, weight: 'regular', letterSpacing: -0.1 },
  secondary: { size: 13, lineHeight: 18, weight: 'regular' },
  caption: { size: 12, lineHeight: 16, weight: 'regular' },
} satisfies Record<string, TextPreset>;

export type TextVariant = keyof typeof PRESETS;

/** Sizes are unscaled: the system multiplies them by its text size factor. */
export const TEXT_PRESETS: Record<TextVariant, TextPreset> = PRESETS;

/** From this text size factor on, rows stack their parts and History is a list. */
export const LARGE_TEXT_SCALE = 1.35;
