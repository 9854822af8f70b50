import { useQueryClient } from '@tanstack/react-query';
import {
  DarkTheme,
  DefaultTheme,
  Stack,
  ThemeProvider,
  type ErrorBoundaryProps,
} from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { FailureScreen } from '@/components/app/FailureScreen';
import { renderScreenLayout } from '@/components/app/renderScreenLayout';
import { StartupGate } from '@/components/app/StartupGate';
import { TimeZoneReloader } from '@/components/app/TimeZoneReloader';
import { useServices } from '@/contexts/services';
import { useTheme } from '@/contexts/theme';
import { SHEET_ROUTE_NAMES } from '@/hooks/ui/navigation';

/** Puts the tabs under a screen that a link opens, so that Back leads to Today. */
export const unstable_settings = { anchor: '(tabs)' };

// The sheet animates itself, over the screen that opened it.
const SHEET_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
} as const;

export default function RootLayout() {
  const { scheme, colors } = useTheme();
  const isMotionReduced = useReducedMotion();

  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;

  return (
    <ThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <StatusBar style="auto" />
      <TimeZoneReloader />
      <SafeAreaProvider>
        <StartupGate>
          <Stack
            screenLayout={renderScreenLayout}
            screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
          >
            <Stack.Screen name="(tabs)" />
            {SHEET_ROUTE_NAMES.map((name) => (
              <Stack.Screen key={name} name={name} options={SHEET_OPTIONS} />
            ))}
          </Stack>
        </StartupGate>
      </SafeAreaProvider>
    </ThemeProvider>
  );
}

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps) {
  const { logError } = useServices();
  const queryClient = useQueryClient();
  useEffect(() => logError('render', error), [error, logError]);

  function restartScreens() {
    // A cached result may be what could not be rendered.
    queryClient.removeQueries();
    void retry();
  }

  return (
    <FailureScreen
      title="Something went wrong"
      message="Everything that you saved is still in your diary."
      onRetry={restartScreens}
    />
  );
}
