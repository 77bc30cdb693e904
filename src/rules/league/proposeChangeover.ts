import { memoizeByIdentity } from '../common';
import { createRefusal, type Box, type League, type Refusal } from '../model';
import { arrangeBoxes } from './arrangeBoxes';
import { createBoxes } from './boxLayout';
import { listBoxTables } from './boxTable';
import { listExchanges, type Exchange } from './exchanges';
import { getBoxSizeError, getLeagueSizeError, listMemberPlayers } from './members';
import { explainDeparture, explainPlacement } from './moveReasons';
import type { ProposedMove } from './moves';
import { getLatestPeriod, getPeriodId } from './periods';
import { fillPositions, isArrival, isDeparture, listPlacementsAt } from './placements';

export interface Changeover {
  /** The index of the period that would start. */
  periodIndex: number;
  exchanges: Exchange[];
  boxes: Box[];
  moves: ProposedMove[];
  /** Why the period cannot start yet. */
  refusal?: Refusal;
}

/** Derives the next period's boxes from the latest tables and the organiser's review edits. */
export const proposeChangeover = memoizeByIdentity((league: League): Changeover => {
  const isFirst = league.status === 'draft';
  const periodIndex = isFirst ? 0 : getLatestPeriod(league).index + 1;
  const tables = listBoxTables(league);
  const exchanges = isFirst ? [] : listExchanges(tables, league.config);
  const edits = Object.values(league.reviewEdits);
  const departures = edits.filter(isDeparture);
  const stayingIds = tables
    .flatMap(({ box }) => box.entryIds)
    .filter((entryId) => !isDeparture(league.reviewEdits[entryId]));
  const entryCount = stayingIds.length + edits.filter(isArrival).length;

  const { positions, placements } = arrangeBoxes({ league, tables, exchanges, entryCount });
  const boxes = createBoxes(getPeriodId(periodIndex), fillPositions(positions, placements));
  const arrivals = boxes.flatMap((box) =>
    listPlacementsAt(placements, box).flatMap(
      (placement) => explainPlacement(league, placement, box) ?? [],
    ),
  );
  return {
    periodIndex,
    exchanges,
    boxes,
    moves: [...arrivals, ...departures.map((edit) => explainDeparture(league, edit))],
    refusal: validateBoxes(league, boxes),
  };
});

function validateBoxes(league: League, boxes: Box[]): Refusal | undefined {
  const entryIds = boxes.flatMap((box) => box.entryIds);
  const leagueSizeError = getLeagueSizeError(entryIds.length, league.config.discipline);
  if (leagueSizeError) return createRefusal('league_size', leagueSizeError);

  const players = listMemberPlayers(league, 'next_period');
  const repeatedPlayer = players.find((player, index) => players.indexOf(player) < index);
  if (repeatedPlayer) {
    const message = `${repeatedPlayer.name} is entered twice. Take one of those entries out.`;
    return createRefusal('already_entered', message);
  }
  const boxSizeError = getBoxSizeError(league, boxes);
  return boxSizeError ? createRefusal('box_size', boxSizeError) : undefined;
}
