import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { LeagueLoader } from '../../../src/components/league/LeagueLoader';
import { ReviewScreen } from '../../../src/components/league/review/ReviewScreen';

export { RouteErrorBoundary as ErrorBoundary } from '../../../src/components/kit';

export default function ReviewRoute(): ReactElement {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return (
    <LeagueLoader eventId={eventId}>{(league) => <ReviewScreen league={league} />}</LeagueLoader>
  );
}
