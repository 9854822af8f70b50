import { readFileSync } from 'node:fs';

import { COLORS } from '@/constants/colors';

import config from '../../app.config';
import { version } from '../../package.json';

const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

function getPluginOptions(pluginName) {
  return config.plugins.find((plugin) => plugin[0] === pluginName)[1];
}

test('the splash screen has the background token of each scheme', () => {
  expect(getPluginOptions('expo-splash-screen')).toMatchObject({
    backgroundColor: COLORS.light.background,
    dark: { backgroundColor: COLORS.dark.background },
  });
});

test.each(['light', 'dark'])('the %s Android theme has the colour tokens', (scheme) => {
  const { background, accent } = COLORS[scheme];

  expect(getPluginOptions('./plugins/withAndroidThemeColors')[scheme]).toEqual({
    background,
    accent,
  });
});

test('the app version equals the package version', () => {
  expect(config.version).toBe(version);
});

test('the app icon has no alpha channel', () => {
  expect(readFileSync(config.icon)[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
});
