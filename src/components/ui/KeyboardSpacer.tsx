import { View } from 'react-native';

import { useKeyboardHeight } from '@/hooks/ui/useKeyboardHeight';

/** Ends a list under a search field, so that its last rows can scroll above the keyboard. */
export function KeyboardSpacer() {
  return <View style={{ height: useKeyboardHeight() }} />;
}
