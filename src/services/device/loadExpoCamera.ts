/** Evaluates expo-camera on the first call, so that launch does not. */
export function loadExpoCamera(): typeof import('expo-camera') {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('expo-camera');
}
