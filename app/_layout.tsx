import { Stack } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AppProviders } from '../src/components/shell/AppProviders';

export { RouteErrorBoundary as ErrorBoundary } from '../src/components/kit';

void preventAutoHideAsync();

export default function RootLayout(): ReactElement {
  return (
    <AppProviders>
      <Stack screenOptions={{ headerShown: false }} />
    </AppProviders>
  );
}
