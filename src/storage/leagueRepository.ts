// Reads a league one period at a time, so that opening it does not depend on its history.
import { indexById, type League, type Period } from '../rules';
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

/** Loads a league with the periods that can still change. */
export async function loadLeague(connection: SqlConnection, event: EventRecord): Promise<League> {
  const clause = `WHERE event_id = ? AND status <> 'locked' ORDER BY "index"`;
  const periods = await selectRecords(connection, periodsTable, clause, [event.id]);
  return loadWithPeriods(connection, event, periods);
}

async function loadWithPeriods(
  connection: SqlConnection,
  event: EventRecord,
  periods: Period[],
): Promise<League> {
  const selectByKeys = <Item>(
    table: Table<Item>,
    column: string,
    keys: string[],
  ): Promise<Item[]> =>
    selectRecords(
      connection,
      table,
      `WHERE event_id = ? AND ${column} IN (SELECT value FROM json_each(?))`,
      [event.id, JSON.stringify(keys)],
    );

  const boxes: League['boxes'] = [];
  const moves: League['moves'] = [];
  for (const period of periods) {
    const selectByPeriod = <Item>(table: Table<Item>, orderBy: string): Promise<Item[]> =>
      selectRecords(connection, table, `WHERE event_id = ? AND period_id = ? ORDER BY ${orderBy}`, [
        event.id,
        period.id,
      ]);
    boxes.push(...(await selectByPeriod(boxesTable, 'level, slot')));
    moves.push(...(await selectByPeriod(boxMovesTable, '"order"')));
  }
  const absences = await selectEventRecords(connection, absencesTable, event.id);
  const reviewEdits = await selectEventRecords(connection, reviewEditsTable, event.id);
  const boxIds = boxes.map((box) => box.id);
  const entryIds = [
    ...boxes.flatMap((box) => box.entryIds),
    ...moves.map((move) => move.entryId),
    ...[...absences, ...reviewEdits].map((record) => record.id),
  ];
  return {
    ...event,
    ...(await loadEntryIndex(connection, await selectByKeys(entriesTable, 'id', entryIds))),
    kind: 'league',
    config: await selectEventRecord(connection, leaguesTable, event.id),
    periods,
    boxes,
    moves,
    matches: indexById(await selectByKeys(matchesTable, 'box_id', boxIds)),
    absences: indexById(absences),
    reviewOptions: await selectEventRecord(connection, reviewOptionsTable, event.id),
    reviewEdits: indexById(reviewEdits),
  };
}
