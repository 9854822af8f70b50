import { Tabs } from 'expo-router/js-tabs';

import { renderScreenLayout } from '@/components/app/renderScreenLayout';
import { TabBar, TABS } from '@/components/app/TabBar';

export default function TabsLayout() {
  return (
    <Tabs
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ name, title }) => (
        <Tabs.Screen key={name} name={name} options={{ title }} />
      ))}
    </Tabs>
  );
}
