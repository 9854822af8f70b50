import { router, useNavigation } from 'expo-router';

/** Returns a function that closes this screen. A second call closes no other. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (!navigation.isFocused()) return;
    // With a target, the stack pops the dispatching screen and not whichever screen is on top.
    if (navigation.canGoBack())
      navigation.dispatch({ type: 'GO_BACK', target: navigation.getState()?.key });
    else router.replace('/');
  };
}
