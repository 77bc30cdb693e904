import { router } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { isLockDue, type EventSummary } from '../../rules';
import type { SqlConnection } from '../../storage/database';
import { listEvents } from '../../storage/eventRepository';
import {
  Button,
  EmptyState,
  Hero,
  ListPage,
  Loading,
  Page,
  Screen,
  Section,
  type ButtonProps,
} from '../kit';
import { EventCard } from './EventCard';
import { LiveEventHero } from './LiveEventHero';

const PAGE_SIZE = 20;

const CREATE_BUTTON: ButtonProps = {
  label: 'Create event',
  icon: 'add',
  onPress: () => router.navigate('/events/new'),
};

export function EventsScreen(): ReactElement {
  const { getNow } = useServices();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const events = useDatabaseQuery(
    useCallback(
      async (connection: SqlConnection) =>
        // A lock is stored when its event is opened, but the list shows it as soon as it is due.
        (await listEvents(connection, limit)).map((event): EventSummary =>
          isLockDue(event, getNow()) ? { ...event, status: 'locked' } : event,
        ),
      [getNow, limit],
    ),
  );

  return (
    <Screen title="Drawsheet">
      {events ? (
        <EventList
          events={events}
          onEndReached={() => events.length === limit && setLimit(limit + PAGE_SIZE)}
        />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}

function EventList({
  events,
  onEndReached,
}: {
  events: EventSummary[];
  onEndReached: () => void;
}): ReactElement {
  const [firstEvent] = events;
  if (!firstEvent) {
    return (
      <Page>
        <Hero
          label="Welcome"
          title="Run your club’s day"
          description="Tournaments, socials and box leagues for tennis, padel and pickleball. No signal needed."
        />
        <EmptyState
          icon="trophy-outline"
          title="No events yet"
          message="Pick your players and a format, and Drawsheet makes the draw and the order of play."
          action={CREATE_BUTTON}
        />
      </Page>
    );
  }
  return (
    <ListPage
      items={events}
      getKey={(event) => event.id}
      initialNumToRender={6}
      onEndReached={onEndReached}
      header={
        <>
          {firstEvent.status === 'live' ? (
            <LiveEventHero key={firstEvent.id} summary={firstEvent} />
          ) : (
            <Hero
              label="Courts are clear"
              title="Nothing is live"
              description="Open a draft to start play, or create your next event."
            />
          )}
          <Section title="Events" icon="calendar" trailing={<Button {...CREATE_BUTTON} />} />
        </>
      }
      renderItem={(event) => <EventCard event={event} />}
    />
  );
}
