// A correction to the period just closed can change who should have gone up or down.
import { formatList } from '../common';
import { getEntryName } from '../events';
import { createRefusal, type Command, type League, type Period } from '../model';
import { isSamePosition } from './boxLayout';
import { listBoxTables } from './boxTable';
import { listExchanges, toAppliedExchanges } from './exchanges';
import { describeRank } from './moveReasons';
import { getMoveDirection, type ProposedMove } from './moves';
import { findEntryBox, listPeriodBoxes, replacePeriod } from './periods';
import { relocateEntries } from './relocateEntries';

const NO_CORRECTION = createRefusal('no_correction', 'The boxes already agree with the results.');

function findCorrectablePeriod(league: League): Period | undefined {
  const period = league.periods.at(-2);
  return league.status === 'live' && period?.status === 'closed' ? period : undefined;
}

/**
 * The mid-period moves that would bring the current boxes into line with corrected results. An entry
 * that has since left, or was placed for another reason, stays where it is.
 */
export function listCorrectionMoves(league: League): ProposedMove[] {
  const period = findCorrectablePeriod(league);
  if (!period) return [];
  const tables = listBoxTables(league, period);
  const earnedExchanges = toAppliedExchanges(listExchanges(tables, league.config));
  const changes = tables
    .flatMap(({ box, rows }) =>
      rows.map(({ entryId }, index) => ({
        entryId,
        box,
        rank: index + 1,
        applied: period.appliedExchanges?.[entryId] ?? box,
        earned: earnedExchanges[entryId] ?? box,
      })),
    )
    .filter(({ applied, earned }) => !isSamePosition(applied, earned))
    .map((change) => ({ ...change, currentBox: findEntryBox(league, change.entryId) }));

  return changes.flatMap(({ entryId, box, rank, applied, earned, currentBox }) => {
    const earnedBox = listPeriodBoxes(league).find((other) => isSamePosition(other, earned));
    if (!currentBox || !earnedBox || !isSamePosition(currentBox, applied)) return [];
    // If the entry that overtook this one filled a vacancy in the same box, they only trade reasons.
    const hasSwappedReasons = changes.some(
      (other) =>
        other.currentBox === currentBox &&
        isSamePosition(other.earned, applied) &&
        isSamePosition(other.applied, earned),
    );
    if (hasSwappedReasons) return [];
    return {
      entryId,
      kind: getMoveDirection(currentBox, earnedBox),
      toBoxId: earnedBox.id,
      reason: `Finished ${describeRank(rank, box)} after a corrected result`,
    };
  });
}

/** Records the corrected exchanges as dealt with, so that they are not offered again. */
function acknowledgeCorrection(league: League): League | undefined {
  const period = findCorrectablePeriod(league);
  if (!period) return undefined;
  const exchanges = listExchanges(listBoxTables(league, period), league.config);
  return replacePeriod(league, { ...period, appliedExchanges: toAppliedExchanges(exchanges) });
}

export const applyCorrectionMoves: Command<League, undefined> = (league) => {
  const moves = listCorrectionMoves(league);
  const acknowledged = acknowledgeCorrection(league);
  if (!acknowledged || moves.length === 0) return NO_CORRECTION;
  const names = formatList(moves.map((move) => getEntryName(league, move.entryId)));
  return relocateEntries(acknowledged, moves, {
    title: `Move ${names}?`,
    confirmLabel: 'Move',
    description: `Moved ${names} after a correction`,
  });
};

export const declineCorrectionMoves: Command<League, undefined> = (league) => {
  const acknowledged = acknowledgeCorrection(league);
  if (!acknowledged) return NO_CORRECTION;
  const description = 'Kept the boxes as they were after a correction';
  return { ok: true, event: acknowledged, action: { type: 'decline_correction', description } };
};
