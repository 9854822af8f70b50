import { useFocusEffect, useNavigation } from 'expo-router';
import { useRef, type RefObject } from 'react';
import { Platform } from 'react-native';

/**
 * On Android, react-native-screens blocks focus under a sheet until a UI-thread task that follows
 * the sheet's unmount, and the uncovered screen receives no event for it. A refused request cannot
 * be repeated, because React Native then regards the input as focused.
 */
export const ANDROID_FOCUS_DELAY_MS = 150;

/** Returns a function that focuses `inputRef` as soon as this screen is on top. */
export function useFocusOnReturn(inputRef: RefObject<{ focus(): void } | null>): () => void {
  const navigation = useNavigation();
  const needsFocusRef = useRef(false);

  useFocusEffect(() => {
    if (!needsFocusRef.current) return;
    function focusInput() {
      needsFocusRef.current = false;
      inputRef.current?.focus();
    }
    if (Platform.OS !== 'android') return focusInput();
    const timeoutId = setTimeout(focusInput, ANDROID_FOCUS_DELAY_MS);
    return () => clearTimeout(timeoutId);
  });

  return () => {
    if (navigation.isFocused()) inputRef.current?.focus();
    else needsFocusRef.current = true;
  };
}
