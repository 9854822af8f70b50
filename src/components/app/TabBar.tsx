import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from 'expo-router/js-tabs';
import { use } from 'react';
import { Platform, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { createStylesHook } from '@/contexts/theme';
import { useStableCallback } from '@/hooks/ui/useStableCallback';

interface Tab {
  name: string;
  title: string;
  icon: IconName;
  activeIcon: IconName;
}

export const TABS: Tab[] = [
  { name: 'index', title: 'Today', icon: 'today-outline', activeIcon: 'today' },
  { name: 'history', title: 'History', icon: 'calendar-outline', activeIcon: 'calendar' },
  { name: 'trends', title: 'Trends', icon: 'analytics-outline', activeIcon: 'analytics' },
  { name: 'my-foods', title: 'My Foods', icon: 'bookmarks-outline', activeIcon: 'bookmarks' },
  { name: 'settings', title: 'Settings', icon: 'settings-outline', activeIcon: 'settings' },
];

// iOS has no trait for a tab: VoiceOver reads the buttons of a tab bar as tabs.
const IS_IOS = Platform.OS === 'ios';

export function TabBar({ state, navigateToTab, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  return (
    <View
      accessibilityRole={IS_IOS ? 'tabbar' : 'tablist'}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, index) => {
        const tab = TABS.find(({ name }) => name === route.name);
        if (!tab) return null;
        return (
          <TabButton
            key={route.key}
            tab={tab}
            isActive={index === state.index}
            onPress={() => navigateToTab(route.key)}
          />
        );
      })}
    </View>
  );
}

function TabButton({ tab, isActive, onPress }: { tab: Tab; isActive: boolean; onPress(): void }) {
  const styles = useStyles();
  const handlePress = useStableCallback(onPress);
  const { title, icon, activeIcon } = tab;
  const color = isActive ? 'accent' : 'textMuted';
  return (
    <Pressable
      role={IS_IOS ? 'button' : 'tab'}
      label={title}
      aria-selected={isActive}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      onPress={handlePress}
      style={styles.tab}
    >
      <Icon name={isActive ? activeIcon : icon} size={24} color={color} />
      <Text variant="caption" weight="medium" color={color} maxScale={1.1} numberOfLines={1}>
        {title}
      </Text>
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderTopWidth: 1,
  },
  tab: { flex: 1, alignItems: 'center', paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
}));
