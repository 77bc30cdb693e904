import { omit } from 'es-toolkit';

import { CORRECTION_WINDOW_HOURS } from '../events';
import { createRefusal } from '../model';
import type { Command, League, Match, Period, Refusal, Score } from '../model';
import { formatPairing, putRecords } from '../schedule';
import { createClearWarning, describeResult, validateScore } from '../scoring';
import { getFixtureId, getFixtureSideNames, type BoxPairing } from './boxTable';
import { isPeriodLocked } from './periods';

/** Returns the period of the fixture `pairing`, or why its result cannot be changed. */
function getEditablePeriod(league: League, pairing: BoxPairing): Period | Refusal {
  const { boxId, a, b } = pairing;
  const box = league.boxes.find(({ id }) => id === boxId);
  const period = league.periods.find(({ id }) => id === box?.periodId);
  // A box that is not loaded belongs to a locked period.
  if (!box || !period || isPeriodLocked(league, period)) {
    const message = `That period closed more than ${CORRECTION_WINDOW_HOURS} hours ago, so its results are locked.`;
    return createRefusal('period_locked', message);
  }
  if (period.status === 'review') {
    return createRefusal('not_started', 'Start the first period before entering a score.');
  }
  const areInSameBox = a !== b && box.entryIds.includes(a) && box.entryIds.includes(b);
  if (areInSameBox || league.matches[getFixtureId(pairing)]) return period;
  return createRefusal('no_fixture', `Those two have no fixture in ${box.name}.`);
}

/** Records or corrects a result, in the current period or in one that is not yet locked. */
export const recordBoxResult: Command<League, BoxPairing & { score: Score }> = (
  league,
  { score, ...pairing },
  { now },
) => {
  const period = getEditablePeriod(league, pairing);
  if ('ok' in period) return period;
  const { matchFormat } = league.config;
  const refusal = validateScore(matchFormat, score, true);
  if (refusal) return refusal;

  const id = getFixtureId(pairing);
  const match: Match = {
    id,
    boxId: pairing.boxId,
    round: period.index + 1,
    entryAIds: [pairing.a],
    entryBIds: [pairing.b],
    status: score.status,
    winner: score.winner,
    sets: score.sets,
    finishedAt: league.matches[id]?.finishedAt ?? now,
    updatedAt: now,
  };
  const description = describeResult(matchFormat, score, getFixtureSideNames(league, pairing));
  return {
    ok: true,
    event: putRecords(league, [match]),
    action: { type: 'record_result', description: `Recorded that ${description}` },
    notice: `Saved: ${description}`,
  };
};

export const clearBoxResult: Command<League, BoxPairing> = (league, pairing) => {
  const period = getEditablePeriod(league, pairing);
  if ('ok' in period) return period;
  const id = getFixtureId(pairing);
  if (!league.matches[id]) return createRefusal('no_result', 'This match has no result to clear.');

  const description = formatPairing({ sideNames: getFixtureSideNames(league, pairing) });
  return {
    ok: true,
    event: { ...league, matches: omit(league.matches, [id]) },
    action: { type: 'clear_result', description: `Cleared the result of ${description}` },
    warning: createClearWarning(description),
  };
};
