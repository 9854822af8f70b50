import { useNavigation, useRoute } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import { use, useEffect, useState, type ReactNode } from 'react';

import { ScreenVisibilityContext } from '@/contexts/screenVisibility';
import { SHEET_ROUTE_NAMES } from '@/hooks/ui/navigation';

interface TransitionEmitter {
  addListener(
    type: 'transitionStart',
    listener: (event: { data?: { closing: boolean } }) => void,
  ): () => void;
}

export function ScreenVisibilityProvider({ children }: { children: ReactNode }) {
  const navigation = useNavigation<TransitionEmitter>();
  const { key } = useRoute();
  const isParentVisible = use(ScreenVisibilityContext);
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

  return (
    <ScreenVisibilityContext value={isParentVisible && (isUncovered || isAppearing)}>
      {children}
    </ScreenVisibilityContext>
  );
}
