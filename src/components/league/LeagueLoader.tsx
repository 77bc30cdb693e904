import type { ReactElement } from 'react';

import { useEvent } from '../../hooks/useEvent';
import type { League } from '../../rules';
import { EventScreen } from '../events/EventScreen';

interface LeagueLoaderProps {
  eventId: string;
  children: (league: League) => ReactElement;
}

/** Opens a league for one of its routes. `EventScreen` shows the loading and not-found states. */
export function LeagueLoader({ eventId, children }: LeagueLoaderProps): ReactElement {
  const query = useEvent(eventId);
  if (query.status === 'loaded' && query.event.kind === 'league') return children(query.event);
  return <EventScreen eventId={eventId} />;
}
