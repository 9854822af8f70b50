import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} from 'expo/config-plugins';

interface ThemeColors {
  background: string;
  accent: string;
}

const { Colors, Styles } = AndroidConfig;

/** The resource that expo-system-ui makes the window background. It writes no night value. */
const BACKGROUND_RESOURCE_NAME = 'activityBackground';
const ACCENT_RESOURCE_NAME = 'colorAccent';

function assignThemeColors(resources: AndroidConfig.Resources.ResourceXML, colors: ThemeColors) {
  Colors.assignColorValue(resources, { name: BACKGROUND_RESOURCE_NAME, value: colors.background });
  Colors.assignColorValue(resources, { name: ACCENT_RESOURCE_NAME, value: colors.accent });
}

/**
 * Sets the window background and the accent of native dialogs and text cursors for both schemes.
 * The date picker's own plugin is not used because it forces a light dialog theme in dark mode.
 */
const withAndroidThemeColors: ConfigPlugin<{ light: ThemeColors; dark: ThemeColors }> = (
  config,
  { light, dark },
) => {
  config = withAndroidColors(config, (modConfig) => {
    assignThemeColors(modConfig.modResults, light);
    return modConfig;
  });
  config = withAndroidColorsNight(config, (modConfig) => {
    assignThemeColors(modConfig.modResults, dark);
    return modConfig;
  });
  return withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: `@color/${ACCENT_RESOURCE_NAME}`,
    });
    return modConfig;
  });
};

export default withAndroidThemeColors;
