import { QueryClientProvider } from '@tanstack/react-query';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { COLORS } from '@/constants/colors';
import { LARGE_TEXT_SCALE } from '@/constants/typography';
import { ClockContext, useClockState } from '@/contexts/clock';
import { ServicesContext } from '@/contexts/services';
import { ThemeContext, type Theme } from '@/contexts/theme';
import { createQueryClient } from '@/hooks/queries/queryClient';
import type { AppServices } from '@/services/appServices';

const MIN_WIDTH_FOR_ICON_TILES = 330;

export function AppProviders({
  services,
  children,
}: {
  services: AppServices;
  children: ReactNode;
}) {
  const clockState = useClockState(services.clock);
  const { width, fontScale } = useWindowDimensions();
  const showsIconTiles = width / fontScale >= MIN_WIDTH_FOR_ICON_TILES;
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme: Theme = {
    scheme,
    colors: COLORS[scheme],
    fontScale,
    isLargeText: fontScale >= LARGE_TEXT_SCALE,
    showsIconTiles,
  };
  const [queryClient] = useState(() => createQueryClient(services));

  // The native root view shows behind screen transitions and the keyboard.
  useEffect(() => void setBackgroundColorAsync(COLORS[scheme].background), [scheme]);

  return (
    <ServicesContext value={services}>
      <ThemeContext value={theme}>
        <ClockContext value={clockState}>
          <GestureHandlerRootView
            style={[styles.root, { backgroundColor: theme.colors.background }]}
          >
            <QueryClientProvider client={queryClient}>
              <KeyboardProvider>{children}</KeyboardProvider>
            </QueryClientProvider>
          </GestureHandlerRootView>
        </ClockContext>
      </ThemeContext>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
