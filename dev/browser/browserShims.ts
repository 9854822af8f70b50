import { AccessibilityInfo, Switch, type SwitchProps } from 'react-native';

import { mapComponentProps } from './mapComponentProps';

const MAX_TAP_DISTANCE = 16;

/** Makes the browser behave as a phone does, where a library relies on that. */
export function installBrowserShims(): void {
  // react-native-web lacks this method, and announces nothing in any case.
  AccessibilityInfo.announceForAccessibilityWithOptions = () => {};
  document.addEventListener('scroll', resetClippedViewScroll, { capture: true });
  suppressClickAfterDrag();
  // react-native-web ignores thumbColor when on, and its checkbox takes focus inside a hidden view.
  mapComponentProps(Switch, (props: SwitchProps) => ({
    ...props,
    activeThumbColor: props.thumbColor,
    inert: true,
  }));
}

/** A browser scrolls a clipped view to reveal a focused field, which displaces an opening sheet. */
function resetClippedViewScroll({ target }: Event): void {
  if (target instanceof HTMLElement && getComputedStyle(target).overflow === 'hidden') {
    target.scrollTop = 0;
  }
}

/** A browser sends a click after a mouse drag, so a swipe would also count as a tap. */
function suppressClickAfterDrag(): void {
  let startX = 0;
  document.addEventListener('pointerdown', (event) => (startX = event.clientX), { capture: true });
  document.addEventListener(
    'click',
    (event) => {
      const isFromPointer = event.detail > 0;
      if (isFromPointer && Math.abs(event.clientX - startX) > MAX_TAP_DISTANCE)
        event.stopPropagation();
    },
    { capture: true },
  );
}
