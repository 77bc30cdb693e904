import { useOpenSheet } from '../../contexts/SheetContext';
import { useEventGetter } from '../../hooks/useEvent';
import type { ScheduledEvent } from '../../rules';
import { MoveSheet } from './MoveSheet';

export type OpenMatch = (matchId: string) => void;

/** Returns the handler for a tap on a match: score entry once it is on court, and Move before. */
export function useOpenMatch(snapshot: ScheduledEvent, openScore: OpenMatch): OpenMatch {
  const openSheet = useOpenSheet();
  const getEvent = useEventGetter(snapshot);
  return (matchId) => {
    const event = getEvent();
    const isWaiting = (event.matches[matchId]?.status ?? 'pending') === 'pending';
    if (isWaiting && event.finishedAt === undefined)
      openSheet(<MoveSheet event={event} matchId={matchId} onEnterScore={openScore} />);
    else openScore(matchId);
  };
}
