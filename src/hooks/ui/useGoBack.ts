import { router, useNavigation } from 'expo-router';
import { useCallback } from 'react';

/** Returns a function that closes this screen. The second tap of a double tap closes no other. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    if (!navigation.isFocused()) return;
    if (router.canGoBack()) router.back();
    else router.replace('/');
  }, [navigation]);
}
