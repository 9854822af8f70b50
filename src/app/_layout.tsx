import {
  DarkTheme,
  DefaultTheme,
  Stack,
  ThemeProvider,
  type ErrorBoundaryProps,
} from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { FailureScreen } from '@/components/app/FailureScreen';
import { StartupGate } from '@/components/app/StartupGate';
import { useTheme } from '@/contexts/theme';
import { useToastLifecycle } from '@/hooks/useToastLifecycle';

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
  useToastLifecycle();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;

  return (
    <ThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <StatusBar style="auto" />
      <SafeAreaProvider>
        <StartupGate>
          <Stack
            screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
          >
            <Stack.Screen name="(tabs)" />
            <Stack.Screen name="serving-picker" options={SHEET_OPTIONS} />
            <Stack.Screen name="quick-add" options={SHEET_OPTIONS} />
          </Stack>
        </StartupGate>
      </SafeAreaProvider>
    </ThemeProvider>
  );
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  return (
    <FailureScreen
      title="Something went wrong"
      message="Everything that you saved is still in your diary."
      onRetry={retry}
    />
  );
}
