import { useNavigation, useRoute } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';

import { ScreenVisibilityContext } from '@/contexts/screenVisibility';
import { SHEET_ROUTE_NAMES } from '@/hooks/ui/navigation';

interface TransitionEmitter {
  addListener(
    type: 'transitionStart',
    listener: (event: { data?: { closing: boolean } }) => void,
  ): () => void;
}

/**
 * React renders every consumer under a changed provider, also below a nested provider of the same
 * context. With a context of their own, the hidden tabs do not render when a screen covers them.
 */
const TabsVisibilityContext = createContext(true);

/** The `screenLayout` of both navigators. */
export function renderScreenLayout({ children }: { children: ReactNode }) {
  return <ScreenVisibilityProvider>{children}</ScreenVisibilityProvider>;
}

function ScreenVisibilityProvider({ children }: { children: ReactNode }) {
  const navigation = useNavigation<TransitionEmitter>();
  const { key, name: routeName } = useRoute();
  const isParentVisible = use(TabsVisibilityContext);
  const isUncovered = useNavigationState(({ routes, index }) => {
    const topRoute = routes
      .slice(0, index + 1)
      .findLast(({ name }) => !SHEET_ROUTE_NAMES.includes(name));
    return key === topRoute?.key || key === routes[index]?.key;
  });

  // A back swipe reveals a screen before the navigation state changes.
  const [isAppearing, setIsAppearing] = useState(false);
  useEffect(
    () =>
      navigation.addListener('transitionStart', ({ data }) =>
        setIsAppearing(data?.closing === false),
      ),
    [navigation],
  );

  const isVisible = isParentVisible && (isUncovered || isAppearing);
  return routeName === '(tabs)' ? (
    <TabsVisibilityContext value={isVisible}>{children}</TabsVisibilityContext>
  ) : (
    <ScreenVisibilityContext value={isVisible}>{children}</ScreenVisibilityContext>
  );
}
