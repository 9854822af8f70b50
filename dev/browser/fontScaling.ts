import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

import { mapComponentProps } from './mapComponentProps';

type FontProps = Pick<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier' | 'style'>;

/** Scales Text and TextInput by `fontScale` as a phone does. react-native-web scales neither. */
export function emulateFontScaling(fontScale: number): void {
  if (fontScale === 1) return;
  // react-native-web reports a factor of 1 again after each resize. This listener runs first.
  const reportFontScale = () => {
    Dimensions.get('window').fontScale = fontScale;
  };
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);
  for (const component of [Text, TextInput]) {
    mapComponentProps(component, (props: FontProps) => scaleFontProps(props, fontScale));
  }
}

function scaleFontProps(props: FontProps, fontScale: number): FontProps {
  const { allowFontScaling = true, maxFontSizeMultiplier, style } = props;
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  if (!allowFontScaling || fontSize === undefined) return props;

  // React Native ignores a maxFontSizeMultiplier below 1.
  const isCapped = maxFontSizeMultiplier != null && maxFontSizeMultiplier >= 1;
  const scale = isCapped ? Math.min(fontScale, maxFontSizeMultiplier) : fontScale;
  const scaledStyle = {
    fontSize: fontSize * scale,
    lineHeight: lineHeight && Math.round(lineHeight * scale),
  };
  return { ...props, style: [style, scaledStyle] };
}
