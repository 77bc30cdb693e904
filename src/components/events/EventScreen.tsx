import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';

import { useEvent } from '../../hooks/useEvent';
import { Deferred, EmptyState, Loading, navigateBack, Page, Screen } from '../kit';
import { LeagueScreen } from '../league/LeagueScreen';
import { SocialScreen } from '../social/SocialScreen';
import { TournamentScreen } from '../tournament/TournamentScreen';

export function EventScreen({ eventId }: { eventId: string }): ReactElement {
  const isFocused = useIsFocused();
  const query = useEvent(eventId);
  if (query.status !== 'loaded') {
    return (
      <Screen title="Event" onBack={navigateBack}>
        {query.status === 'loading' ? (
          <Loading />
        ) : (
          <Page>
            <EmptyState
              icon="search-outline"
              title="Event not found"
              message="This event has been deleted."
              action={{ label: 'Back to events', onPress: navigateBack }}
            />
          </Page>
        )}
      </Screen>
    );
  }
  switch (query.event.kind) {
    case 'tournament':
      return <TournamentScreen tournament={query.event} />;
    case 'social':
      return <SocialScreen social={query.event} />;
    case 'league':
      // The league stays mounted under its box and review screens, whose updates come first.
      return (
        <Deferred urgent={isFocused}>
          <LeagueScreen league={query.event} />
        </Deferred>
      );
  }
}
