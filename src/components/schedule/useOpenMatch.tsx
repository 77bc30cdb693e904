import { useOpenSheet } from '../../contexts/SheetContext';
import type { ScheduledEvent } from '../../rules';
import { MoveSheet } from './MoveSheet';

export type OpenMatch = (matchId: string) => void;

/** Returns the handler for a tap on a match: score entry once it is on court, and Move before. */
export function useOpenMatch(event: ScheduledEvent, openScore: OpenMatch): OpenMatch {
  const openSheet = useOpenSheet();
  return (matchId) => {
    const isWaiting = (event.matches[matchId]?.status ?? 'pending') === 'pending';
    if (isWaiting)
      openSheet(<MoveSheet event={event} matchId={matchId} onEnterScore={openScore} />);
    else openScore(matchId);
  };
}
