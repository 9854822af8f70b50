import { isRunningInExpoGo, registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync, setOptions } from 'expo-splash-screen';

import { AppProviders } from '@/components/app/AppProviders';
import { DURATION_MS } from '@/constants/motion';
import type { AppServices } from '@/services/appServices';

import { routeContext } from './routeContext';

export function registerApp(services: AppServices): void {
  void preventAutoHideAsync();
  // Expo Go shows its own splash screen, and setOptions logs a warning there.
  if (!isRunningInExpoGo()) setOptions({ duration: DURATION_MS.fade, fade: true });

  registerRootComponent(function App() {
    return (
      <AppProviders services={services}>
        <ExpoRoot context={routeContext} />
      </AppProviders>
    );
  });
}
