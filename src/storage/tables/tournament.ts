import type { Draw, Tournament, TournamentConfig } from '../../rules';
import type { SqlConnection } from '../database';
import type { RecordSet } from '../patch';
import { defineTable } from '../table';
import { courtsTable, loadDayEvent, selectEventRecord, type EventCore } from './core';

const configsTable = defineTable<TournamentConfig>('tournament_configs', ['event_id'], {
  format: 'scalar',
  discipline: 'scalar',
  category: 'scalar',
  matchFormat: 'scalar',
  timedMin: 'scalar',
  groupSize: 'scalar',
  firstMatchConsolation: 'boolean',
  consolationMatchFormat: 'scalar',
});

const drawsTable = defineTable<Draw>('draws', ['event_id'], { lines: 'json', groups: 'json' });

export function listTournamentRecords(tournament: Tournament): RecordSet[] {
  return [
    { table: configsTable, records: [tournament.config] },
    { table: drawsTable, records: [tournament.draw] },
    { table: courtsTable, records: tournament.courts },
  ];
}

export async function loadTournament(
  connection: SqlConnection,
  core: EventCore,
): Promise<Tournament> {
  return {
    ...(await loadDayEvent(connection, core)),
    kind: 'tournament',
    config: await selectEventRecord(connection, configsTable, core.id),
    draw: await selectEventRecord(connection, drawsTable, core.id),
  };
}
