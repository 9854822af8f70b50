import { AccessibilityInfo, TextInput } from 'react-native';

/** Makes the browser behave as a phone does, where a library relies on that. */
export function installBrowserShims(): void {
  // The sheet's text input calls this on blur, and react-native-web has only its older name.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
  // react-native-web lacks this method, and announces nothing in any case.
  AccessibilityInfo.announceForAccessibilityWithOptions = () => {};
  document.addEventListener('scroll', resetClippedViewScroll, { capture: true });
}

/** A browser scrolls a clipped view to reveal a focused field, which displaces an opening sheet. */
function resetClippedViewScroll({ target }: Event): void {
  if (target instanceof HTMLElement && getComputedStyle(target).overflow === 'hidden') {
    target.scrollTop = 0;
  }
}
