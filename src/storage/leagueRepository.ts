// Reads only the periods of a league that are needed, so that no read depends on its history.
import { range, sortBy } from 'es-toolkit';

import { getLatestPeriod, getPeriodId, indexById, listPathSteps } from '../rules';
import type { Box, League, PathStep, Period } from '../rules';
import type { SqlConnection } from './database';
import { loadEntryIndex } from './entryIndex';
import { selectRecords, type Table } from './table';
import {
  entriesTable,
  matchesTable,
  selectEventRecord,
  selectEventRecords,
  type EventRecord,
} from './tables/core';
import {
  absencesTable,
  boxesTable,
  boxMovesTable,
  leaguesTable,
  periodsTable,
  reviewEditsTable,
  reviewOptionsTable,
} from './tables/league';

/** Selects the event's records whose `column` holds one of `keys`. */
function selectByKeys<Item>(
  connection: SqlConnection,
  eventId: string,
  table: Table<Item>,
  column: string,
  keys: string[],
): Promise<Item[]> {
  const clause = `WHERE event_id = ? AND ${column} IN (SELECT value FROM json_each(?))`;
  return selectRecords(connection, table, clause, [eventId, JSON.stringify(keys)]);
}

async function loadBoxesAndMoves(
  connection: SqlConnection,
  eventId: string,
  periods: Period[],
): Promise<Pick<League, 'boxes' | 'moves'>> {
  const periodIds = periods.map((period) => period.id);
  const boxes = await selectByKeys(connection, eventId, boxesTable, 'period_id', periodIds);
  const moves = await selectByKeys(connection, eventId, boxMovesTable, 'period_id', periodIds);
  return { boxes: sortBy(boxes, ['level', 'slot']), moves: sortBy(moves, ['order']) };
}

async function loadMatches(
  connection: SqlConnection,
  eventId: string,
  boxes: Box[],
): Promise<League['matches']> {
  const boxIds = boxes.map((box) => box.id);
  return indexById(await selectByKeys(connection, eventId, matchesTable, 'box_id', boxIds));
}

async function loadWithPeriods(
  connection: SqlConnection,
  event: EventRecord,
  periods: Period[],
): Promise<League> {
  const { boxes, moves } = await loadBoxesAndMoves(connection, event.id, periods);
  const absences = await selectEventRecords(connection, absencesTable, event.id);
  const reviewEdits = await selectEventRecords(connection, reviewEditsTable, event.id);
  const entries = await selectByKeys(connection, event.id, entriesTable, 'id', [
    ...boxes.flatMap((box) => box.entryIds),
    ...moves.map((move) => move.entryId),
    ...[...absences, ...reviewEdits].map((record) => record.id),
  ]);
  return {
    ...event,
    ...(await loadEntryIndex(connection, entries)),
    kind: 'league',
    config: await selectEventRecord(connection, leaguesTable, event.id),
    periods,
    boxes,
    moves,
    matches: await loadMatches(connection, event.id, boxes),
    absences: indexById(absences),
    reviewOptions: await selectEventRecord(connection, reviewOptionsTable, event.id),
    reviewEdits: indexById(reviewEdits),
  };
}

/** Loads a league with the periods that can still change. */
export async function loadLeague(connection: SqlConnection, event: EventRecord): Promise<League> {
  const clause = `WHERE event_id = ? AND status <> 'locked' ORDER BY "index"`;
  const periods = await selectRecords(connection, periodsTable, clause, [event.id]);
  return loadWithPeriods(connection, event, periods);
}

/** Loads a league with only the period `periodId`, to be read and not changed. */
export async function loadLeaguePeriod(
  connection: SqlConnection,
  event: EventRecord,
  periodId: string,
): Promise<League> {
  const periods = await selectByKeys(connection, event.id, periodsTable, 'id', [periodId]);
  if (periods.length === 0)
    throw new RangeError(`league "${event.id}" has no period "${periodId}"`);
  return loadWithPeriods(connection, event, periods);
}

/** Lists the league's last `limit` periods, oldest first. */
export async function listRecentPeriods(
  connection: SqlConnection,
  league: League,
  limit: number,
): Promise<Period[]> {
  const periodCount = getLatestPeriod(league).index + 1;
  const periodIds = range(Math.max(0, periodCount - limit), periodCount).map(getPeriodId);
  return sortBy(await selectByKeys(connection, league.id, periodsTable, 'id', periodIds), [
    'index',
  ]);
}

/** Loads the path of the player or pair `playerIds` through the league's last `limit` periods. */
export async function loadMemberPath(
  connection: SqlConnection,
  league: League,
  playerIds: string[],
  limit: number,
): Promise<PathStep[]> {
  const entries = await selectByKeys(
    connection,
    league.id,
    entriesTable,
    'first_player_id',
    playerIds,
  );
  const entryIds = entries
    .filter((entry) => entry.playerIds.every((playerId) => playerIds.includes(playerId)))
    .map((entry) => entry.id);
  const periods = await listRecentPeriods(connection, league, limit);
  const { boxes, moves } = await loadBoxesAndMoves(connection, league.id, periods);
  const ownBoxes = boxes.filter((box) => entryIds.some((id) => box.entryIds.includes(id)));
  const matches = await loadMatches(connection, league.id, ownBoxes);
  return listPathSteps({ ...league, periods, boxes, moves, matches }, entryIds);
}
