import type { ReactNode } from 'react';

import { DoubleTapBlocker } from '@/components/ui/DoubleTapBlocker';

import { ScreenVisibilityProvider } from './ScreenVisibilityProvider';

/** The `screenLayout` of both navigators. */
export function renderScreenLayout({ children }: { children: ReactNode }) {
  return (
    <ScreenVisibilityProvider>
      {children}
      <DoubleTapBlocker />
    </ScreenVisibilityProvider>
  );
}
