import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EventScreen } from '../../src/components/events/EventScreen';

export { RouteErrorBoundary as ErrorBoundary } from '../../src/components/kit';

export default function EventRoute(): ReactElement {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <EventScreen key={eventId} eventId={eventId} />;
}
