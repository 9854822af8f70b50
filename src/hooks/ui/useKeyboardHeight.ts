import { useKeyboardState } from 'react-native-keyboard-controller';

/** Returns 0 while the keyboard is hidden. */
export function useKeyboardHeight(): number {
  return useKeyboardState((state) => (state.isVisible ? state.height : 0));
}
