import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { observer } from 'mobx-react-lite';
import { enableScreens } from 'react-native-screens';

import { useStores } from '../../storage/stores';
import { TabBar, TABS } from './TabBar';

// This is the default on phones. In a browser, it takes inactive tabs out of the focus order.
enableScreens();

export const TabsLayout = observer(function TabsLayout() {
  const { settings } = useStores();
  if (!settings.current.introDone) return <Redirect href="/intro" />;
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
});
