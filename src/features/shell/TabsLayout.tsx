import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { observer } from 'mobx-react-lite';

import { useStores } from '../../storage/stores';
import { TabBar, TABS } from './TabBar';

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
