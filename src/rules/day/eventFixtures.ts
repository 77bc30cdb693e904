// Dispatches on the kind of event, so that the commands in this directory serve both kinds.
import type { Action, Change, ScheduledEvent, Timestamp } from '../model';
import { announceStarts, fillCourts, type Fixture, type MatchDetails } from '../schedule';
import { getSocialMatchDetails, listSocialFixtures } from '../social';
import { getTournamentMatchDetails, listTournamentFixtures } from '../tournament';

/** The matches that are on court or still to play, in dependency order. */
export function listFixtures(event: ScheduledEvent): Fixture[] {
  return event.kind === 'tournament' ? listTournamentFixtures(event) : listSocialFixtures(event);
}

export function getMatchDetails(event: ScheduledEvent, matchId: string): MatchDetails {
  return event.kind === 'tournament'
    ? getTournamentMatchDetails(event, matchId)
    : getSocialMatchDetails(event, matchId);
}

/** The last step of a command that edits courts or times: fills the idle courts. */
export function rescheduleEvent<State extends ScheduledEvent>(
  before: State,
  edited: State,
  action: Action,
  now: Timestamp,
): Change<State> {
  const event = fillCourts(edited, listFixtures(edited), now);
  const notice = announceStarts(before, event, (matchId) => getMatchDetails(edited, matchId));
  return { ok: true, event, action, notice };
}
