/**
 * The packages that may link native code. Add one only after confirming that it downloads no
 * updates and sends no analytics. A list of banned names would miss any module unknown to it.
 */
const REVIEWED_PACKAGE_NAMES = new Set([
  '@expo/dom-webview',
  '@expo/log-box',
  '@react-native-community/datetimepicker',
  'expo',
  'expo-asset',
  // On Android it links ML Kit, whose usage reports the blocked network permissions prevent.
  'expo-camera',
  'expo-constants',
  'expo-crypto',
  'expo-file-system',
  'expo-font',
  'expo-glass-effect',
  'expo-haptics',
  'expo-keep-awake',
  'expo-linking',
  'expo-localization',
  'expo-modules-core',
  'expo-modules-jsi',
  'expo-print',
  'expo-router',
  'expo-sharing',
  'expo-splash-screen',
  'expo-sqlite',
  'expo-status-bar',
  'expo-system-ui',
  'expo-web-browser',
  'react-native',
  'react-native-gesture-handler',
  'react-native-keyboard-controller',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-svg',
  'react-native-worklets',
]);

export function findUnreviewedPackages(project: { linkedPackageNames: string[] }): string[] {
  return project.linkedPackageNames
    .filter((name) => !REVIEWED_PACKAGE_NAMES.has(name))
    .map((name) => `${name} is linked but not listed in scripts/release/reviewedPackages.ts`);
}
