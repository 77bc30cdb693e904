import { indexById, type League, type LeagueConfig } from '../../rules';
import type { SqlConnection } from '../database';
import type { RecordSet } from '../patch';
import { defineTable } from '../table';
import { matchesTable, selectEventRecord, selectEventRecords, type EventCore } from './core';

const leaguesTable = defineTable<LeagueConfig>('leagues', ['event_id'], {
  structure: 'scalar',
  boxSize: 'scalar',
  moveCount: 'scalar',
  periodDays: 'scalar',
  matchFormat: 'scalar',
});

export function listLeagueRecords(league: League): RecordSet[] {
  return [{ table: leaguesTable, records: [league.config] }];
}

export async function loadLeague(connection: SqlConnection, core: EventCore): Promise<League> {
  return {
    ...core,
    kind: 'league',
    config: await selectEventRecord(connection, leaguesTable, core.id),
    matches: indexById(await selectEventRecords(connection, matchesTable, core.id)),
  };
}
