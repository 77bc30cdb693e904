import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { LeagueLoader } from '../../../../src/components/league/LeagueLoader';
import { MemberScreen } from '../../../../src/components/league/members/MemberScreen';

export { RouteErrorBoundary as ErrorBoundary } from '../../../../src/components/kit';

export default function MemberRoute(): ReactElement {
  const { eventId, periodId, entryId } =
    useLocalSearchParams<Record<'eventId' | 'periodId' | 'entryId', string>>();
  return (
    <LeagueLoader eventId={eventId}>
      {(league) => <MemberScreen league={league} periodId={periodId} entryId={entryId} />}
    </LeagueLoader>
  );
}
