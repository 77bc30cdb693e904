import { difference, omit } from 'es-toolkit';

import { findDrawMatch, type DrawMatch } from '../draws';
import { getEntryName, isSameResult } from '../events';
import {
  createRefusal,
  hasEnteredScore,
  type Command,
  type Match,
  type Score,
  type Tournament,
  type Warning,
} from '../model';
import { formatPairing, putRecords } from '../schedule';
import { createClearWarning, describeResult, validateScore } from '../scoring';
import { completeChange } from './completeChange';
import { createDrawRecord } from './reconcileRecords';
import { getDrawMatchDetails } from './tournamentFixtures';
import { listIdsWithdrawnBy, listLoserIds, markReinstated, markWithdrawn } from './withdrawals';

export interface ResultInput {
  matchId: string;
  score: Score;
  /** After a walkover or retirement, takes the side that did not win out of the whole event. */
  withdrawLoser?: boolean;
}

/** Records or corrects a result. */
export const recordResult: Command<Tournament, ResultInput> = (
  tournament,
  { matchId, score, withdrawLoser },
  { now },
) => {
  if (tournament.status === 'draft')
    return createRefusal('not_started', 'Start play before entering a score.');
  const match = findDrawMatch(tournament, matchId);
  if (match?.a.kind !== 'entry' || match.b.kind !== 'entry') {
    return createRefusal('not_ready', 'A score needs both sides of the match to be known.');
  }
  const { format, allowDraw, sideNames } = getDrawMatchDetails(tournament, match);
  const refusal = validateScore(format, score, allowDraw);
  if (refusal) return refusal;

  const record: Match = {
    ...createDrawRecord(match, now),
    status: score.status,
    winner: score.winner,
    sets: score.sets,
    courtId: match.record?.courtId,
    startedAt: match.record?.startedAt,
    finishedAt: match.record?.finishedAt ?? now,
  };
  const withdrawnIds = withdrawLoser && score.status !== 'done' ? listLoserIds(record) : [];
  const reinstatedIds = difference(listIdsWithdrawnBy(tournament, matchId), withdrawnIds);
  const withEntries = withdrawnIds.reduce(
    (state, entryId) => markWithdrawn(state, entryId, matchId),
    reinstatedIds.reduce(markReinstated, tournament),
  );

  if (isSameResult(match.record, record)) {
    const action = { type: 'edit_withdrawal', description: 'Changed who is out of the event' };
    return completeChange(tournament, withEntries, action, now);
  }

  const description = describeResult(format, score, sideNames);
  const action = { type: 'record_result', description: `Recorded that ${description}` };
  const change = completeChange(
    tournament,
    putRecords(withEntries, [record]),
    action,
    now,
    matchId,
  );
  const warning = change.warning ?? getWithdrawnWinnerWarning(withEntries, match, score);
  return { ...change, warning, notice: change.notice ?? `Saved: ${description}` };
};

/** Deletes a result, which returns the match to the queue. */
export const clearResult: Command<Tournament, { matchId: string }> = (
  tournament,
  { matchId },
  { now },
) => {
  const match = findDrawMatch(tournament, matchId);
  if (match?.record?.automatic) {
    return createRefusal(
      'automatic_result',
      'This walkover follows from a withdrawal. Reinstate that entry to clear it.',
    );
  }
  if (!match || !hasEnteredScore(match.record))
    return createRefusal('no_result', 'This match has no result to clear.');

  const cleared = { ...tournament, matches: omit(tournament.matches, [matchId]) };
  const edited = listIdsWithdrawnBy(tournament, matchId).reduce(markReinstated, cleared);
  const pairing = formatPairing(getDrawMatchDetails(tournament, match));
  const action = { type: 'clear_result', description: `Cleared the result of ${pairing}` };
  const change = completeChange(tournament, edited, action, now, matchId);
  return { ...change, warning: change.warning ?? createClearWarning(pairing) };
};

/** The warning for a `score` that newly advances a withdrawn entry through a bracket. */
function getWithdrawnWinnerWarning(
  tournament: Tournament,
  match: DrawMatch,
  { winner }: Score,
): Warning | undefined {
  if (!winner || winner === match.score?.winner || !match.node.nextNode) return undefined;
  const slot = match[winner];
  if (slot.kind !== 'entry' || !tournament.entries[slot.entryId]?.withdrawn) return undefined;
  return {
    title: 'The winner has withdrawn',
    message: `${getEntryName(tournament, slot.entryId)} will give a walkover in the next round, unless you reinstate them on the Players tab.`,
    confirmLabel: 'Save anyway',
  };
}
