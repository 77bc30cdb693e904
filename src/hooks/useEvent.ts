import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useClub } from '../contexts/ClubContext';
import { getById, type ClubEvent } from '../rules';
import type { LoggedAction } from '../storage/actionLog';
import { useNow } from './useNow';

type EventQuery = { status: 'loading' | 'missing' } | { status: 'loaded'; event: ClubEvent };

/** Opens an event, and applies due locks and auto-starts each minute. Throws if it cannot be read. */
export function useEvent(eventId: string): EventQuery {
  const { events } = useClub();
  const now = useNow();
  const event = useStore(events.state, (state) => state[eventId]?.event);
  const [isMissing, setIsMissing] = useState(false);
  const [error, setError] = useState<unknown>();

  useEffect(() => {
    events.openEvent(eventId).then((loaded) => setIsMissing(!loaded), setError);
  }, [events, eventId, now]);

  if (event) return { status: 'loaded', event };
  if (error) throw error;
  return { status: isMissing ? 'missing' : 'loading' };
}

/** The latest version of `snapshot`, for a sheet that stays open across commands. */
export function useLatestEvent<State extends ClubEvent>(snapshot: State): State {
  const { events } = useClub();
  const latest = useStore(events.state, (state) => state[snapshot.id]?.event);
  return (latest as State | undefined) ?? snapshot;
}

/** A getter for the latest version of `event`. Its identity survives saves, so handlers can too. */
export function useEventGetter<State extends ClubEvent>({ id }: State): () => State {
  const { events } = useClub();
  return () => getById(events.state.getState(), id).event as State;
}

export function useLastAction(eventId: string): LoggedAction | undefined {
  const { events } = useClub();
  return useStore(events.state, (state) => state[eventId]?.lastAction);
}
