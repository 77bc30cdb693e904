import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { BoxScreen } from '../../../../src/components/league/boxes/BoxScreen';
import { LeagueLoader } from '../../../../src/components/league/LeagueLoader';

export { RouteErrorBoundary as ErrorBoundary } from '../../../../src/components/kit';

export default function BoxRoute(): ReactElement {
  const { eventId, periodId, boxId } =
    useLocalSearchParams<Record<'eventId' | 'periodId' | 'boxId', string>>();
  return (
    <LeagueLoader eventId={eventId}>
      {(league) => <BoxScreen league={league} periodId={periodId} boxId={boxId} />}
    </LeagueLoader>
  );
}
