import { render, screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { COLORS } from '@/constants/colors';
import { ThemeContext } from '@/contexts/theme';

const THEME = {
  scheme: 'light',
  colors: COLORS.light,
  fontScale: 2,
  isLargeText: true,
  showsIconTiles: false,
} as const;

async function renderText(props) {
  await render(
    <ThemeContext value={THEME}>
      <Text {...props}>Soup</Text>
    </ThemeContext>,
  );
  return screen.getByText('Soup');
}

test('leaves the scaling of body text to the system, without a cap', async () => {
  const text = await renderText({});

  expect(text.props.allowFontScaling).not.toBe(false);
  expect(text.props.maxFontSizeMultiplier).toBeUndefined();
  expect(text).toHaveStyle({ fontSize: 15 });
});

test.each([
  [undefined, 1.6],
  [1.25, 1.25],
  [3, 1.6],
])('a title with maxScale %s is capped at %d', async (maxScale, expectedMultiplier) => {
  const text = await renderText({ variant: 'title', maxScale });

  expect(text.props.maxFontSizeMultiplier).toBe(expectedMultiplier);
});

test('a maxScale below 1 shrinks the font and caps it at that size', async () => {
  const text = await renderText({ variant: 'title', maxScale: 0.5 });

  expect(text).toHaveStyle({ fontSize: 10 });
  expect(text.props.maxFontSizeMultiplier).toBe(1);
});

test('capped text omits lineHeight on Android only, which does not cap it', async () => {
  const text = await renderText({ variant: 'title' });

  expect(StyleSheet.flatten(text.props.style).lineHeight).toBe(
    Platform.OS === 'android' ? undefined : 26,
  );
});
