import type { ReactElement } from 'react';

import type { League } from '../../rules';
import { navigateBack, Screen } from '../kit';

export function LeagueScreen({ league }: { league: League }): ReactElement {
  return (
    <Screen title={league.name} onBack={navigateBack}>
      {null}
    </Screen>
  );
}
