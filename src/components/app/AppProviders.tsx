import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { COLORS } from '@/constants/colors';
import { LARGE_TEXT_SCALE } from '@/constants/typography';
import { ClockContext, useClockState } from '@/contexts/clock';
import { ServicesContext } from '@/contexts/services';
import { ThemeContext, type Theme } from '@/contexts/theme';
import type { AppServices } from '@/services/appServices';

const MIN_WIDTH_FOR_ICON_TILES = 330;

export function AppProviders({
  services,
  children,
}: {
  services: AppServices;
  children: ReactNode;
}) {
  const { clock, useFontScale } = services;
  const clockState = useClockState(clock);
  const fontScale = useFontScale();
  const showsIconTiles = useWindowDimensions().width / fontScale >= MIN_WIDTH_FOR_ICON_TILES;
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = useMemo<Theme>(
    () => ({
      scheme,
      colors: COLORS[scheme],
      fontScale,
      isLargeText: fontScale >= LARGE_TEXT_SCALE,
      showsIconTiles,
    }),
    [scheme, fontScale, showsIconTiles],
  );

  // The native root view shows behind screen transitions and the keyboard.
  useEffect(() => void setBackgroundColorAsync(theme.colors.background), [theme]);

  return (
    <ServicesContext value={services}>
      <ThemeContext value={theme}>
        <ClockContext value={clockState}>
          <GestureHandlerRootView
            style={[styles.root, { backgroundColor: theme.colors.background }]}
          >
            <KeyboardProvider>{children}</KeyboardProvider>
          </GestureHandlerRootView>
        </ClockContext>
      </ThemeContext>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
