import type { ReactElement } from 'react';

import { Notice, Page, Screen } from '../kit';

export function SettingsScreen(): ReactElement {
  return (
    <Screen title="Settings">
      <Page>
        <Notice message="Everything you enter stays on this phone." />
      </Page>
    </Screen>
  );
}
