import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';
import { Page } from './Page';
import { Screen } from './Screen';

export function RouteErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen title="Drawsheet">
      <Page>
        <EmptyState
          icon="alert-circle-outline"
          title="This screen could not be shown"
          message="Everything you have saved is still on this phone."
          action={{ label: 'Retry', onPress: retry }}
        />
      </Page>
    </Screen>
  );
}
