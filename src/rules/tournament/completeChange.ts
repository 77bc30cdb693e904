import { formatCount } from '../common';
import { resolveDraw, type DrawMatch } from '../draws';
import {
  hasEnteredScore,
  type Action,
  type Change,
  type Timestamp,
  type Tournament,
  type Warning,
} from '../model';
import { announceStarts, fillCourts, formatPairing, getCourtName } from '../schedule';
import { describeResult } from '../scoring';
import { reconcileRecords } from './reconcileRecords';
import {
  getDrawMatchDetails,
  getTournamentMatchDetails,
  listTournamentFixtures,
} from './tournamentFixtures';

/** Whether the match is on court or has a result that the organiser entered. */
export function hasStarted({ status, record }: DrawMatch): boolean {
  return status === 'playing' || hasEnteredScore(record);
}

/**
 * The last step of every command that edits the draw or its results. It resets the matches whose
 * sides changed, warns of those that had started, reopens a finished event that has matches to play
 * again, and fills the idle courts. `editedMatchId` is the match whose own result was edited.
 */
export function completeChange(
  before: Tournament,
  edited: Tournament,
  action: Action,
  now: Timestamp,
  editedMatchId?: string,
): Change<Tournament> {
  const reconciled = reconcileRecords(edited, now);
  const resetMatches = resolveDraw(before).filter(
    (match) =>
      hasStarted(match) && match.node.id !== editedMatchId && !isRecordKept(reconciled, match),
  );
  const fixtures = listTournamentFixtures(reconciled);
  const isReopened =
    before.status === 'finished' &&
    (resetMatches.length > 0 || fixtures.length > listTournamentFixtures(before).length);
  const reopened: Tournament = isReopened
    ? { ...reconciled, status: 'live', finishedAt: undefined }
    : reconciled;

  const freedCourtId = editedMatchId && before.matches[editedMatchId]?.courtId;
  const event = fillCourts(reopened, fixtures, now, freedCourtId);
  return {
    ok: true,
    event,
    action,
    warning: resetMatches.length > 0 ? createResetWarning(before, resetMatches) : undefined,
    notice: announceStarts(before, event, (matchId) =>
      getTournamentMatchDetails(reconciled, matchId),
    ),
  };
}

function isRecordKept(tournament: Tournament, { node, record }: DrawMatch): boolean {
  const nextRecord = tournament.matches[node.id];
  return (
    nextRecord?.entryAIds[0] === record?.entryAIds[0] &&
    nextRecord?.entryBIds[0] === record?.entryBIds[0]
  );
}

function createResetWarning(tournament: Tournament, matches: DrawMatch[]): Warning {
  const matchCount = formatCount(matches.length, 'match', 'matches');
  return {
    title: `Reset ${matchCount}?`,
    message:
      'This changes who plays in the matches below. Their scores will be deleted, and every other result stands.',
    details: matches.map((match) => {
      const details = getDrawMatchDetails(tournament, match);
      const description = match.score
        ? describeResult(details.format, match.score, details.sideNames)
        : `${formatPairing(details)}, now on ${getCourtName(tournament, match.record?.courtId)}`;
      return `${details.title}: ${description}`;
    }),
    confirmLabel: `Reset ${matchCount}`,
    destructive: true,
  };
}
