import { Tabs } from 'expo-router/js-tabs';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { LanguageBoundary } from './LanguageBoundary';
import { TabBar, TABS } from './TabBar';

// This is the default on phones. In a browser, it takes inactive tabs out of the focus order.
if (Platform.OS === 'web') enableScreens();

export function TabsLayout() {
  return (
    <Tabs
      tabBar={(props) => (
        <LanguageBoundary>
          <TabBar {...props} />
        </LanguageBoundary>
      )}
      screenLayout={({ children }) => <LanguageBoundary>{children}</LanguageBoundary>}
      screenOptions={{ headerShown: false }}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
