import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TabBar, TABS } from '../../src/components/shell/TabBar';

export { RouteErrorBoundary as ErrorBoundary } from '../../src/components/kit';

export default function MainTabs(): ReactElement {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ routeName, title }) => (
        <Tabs.Screen key={routeName} name={routeName} options={{ title }} />
      ))}
    </Tabs>
  );
}
