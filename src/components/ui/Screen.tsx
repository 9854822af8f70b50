import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_PADDING, SPACING } from '@/constants/spacing';
import { createStylesHook } from '@/contexts/theme';

interface ScreenProps {
  header: ReactNode;
  /** Stays at the bottom of the screen, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ header, footer, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const isInTab = tabBarHeight !== undefined;
  // The keyboard first covers what lies under the screen's content: the tab bar or the home bar.
  const keyboardOffset = { opened: tabBarHeight ?? insets.bottom };
  const bottomInset = isInTab ? 0 : insets.bottom;

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {header}
      <View style={[styles.body, !footer && { marginBottom: bottomInset }]}>{children}</View>
      {footer && (
        <KeyboardStickyView offset={keyboardOffset}>
          <View
            style={[
              styles.footer,
              !isInTab && styles.footerBar,
              { paddingBottom: bottomInset + SPACING.sm },
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  footer: {
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: SPACING.sm,
    backgroundColor: colors.background,
  },
  footerBar: { backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.border },
}));
