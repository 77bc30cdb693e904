import type { DayEvent, MatchFormat, Side } from '../model';

const MAX_ANNOUNCED_STARTS = 2;

/** What the schedule and score entry need to know about a match of any kind of event. */
export interface MatchDetails {
  /** "Semi-final", "Group A" or "Round 3" */
  title: string;
  sideNames: Record<Side, string>;
  format: MatchFormat;
  allowDraw: boolean;
}

/** "Ann Reid v Bea Shah". A side that names another match is put in parentheses. */
export function formatPairing({ sideNames }: Pick<MatchDetails, 'sideNames'>): string {
  return [sideNames.a, sideNames.b]
    .map((name) => (name.includes(' v ') ? `(${name})` : name))
    .join(' v ');
}

export function getCourtName(event: DayEvent, courtId: string | undefined): string {
  const court = event.courts.find(({ id }) => id === courtId);
  if (!court) throw new RangeError(`event "${event.id}" has no court with the id "${courtId}"`);
  return court.name;
}

/** Announces the matches that went on court between `before` and `after`, one per line. */
export function announceStarts(
  before: DayEvent,
  after: DayEvent,
  getDetails: (matchId: string) => MatchDetails,
): string | undefined {
  const startedMatches = Object.values(after.matches).filter(
    (match) => match.status === 'playing' && match !== before.matches[match.id],
  );
  if (startedMatches.length > MAX_ANNOUNCED_STARTS)
    return `${startedMatches.length} matches are going on court.`;
  const lines = startedMatches.map(
    ({ id, courtId }) =>
      `Next on ${getCourtName(after, courtId)}: ${formatPairing(getDetails(id))}`,
  );
  return lines.length > 0 ? lines.join('\n') : undefined;
}
