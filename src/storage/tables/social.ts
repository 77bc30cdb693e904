import type { PlannedRound, Social, SocialConfig, SocialRound } from '../../rules';
import type { SqlConnection } from '../database';
import type { RecordSet } from '../patch';
import { defineTable } from '../table';
import {
  courtsTable,
  loadDayEvent,
  selectEventRecord,
  selectEventRecords,
  type EventCore,
} from './core';

const configsTable = defineTable<SocialConfig>('social_configs', ['event_id'], {
  format: 'scalar',
  rounds: 'scalar',
  rankBy: 'scalar',
  matchFormat: 'scalar',
});

const roundsTable = defineTable<SocialRound>('social_rounds', ['event_id', 'id'], {
  id: 'scalar',
  number: 'scalar',
  matchIds: 'json',
  restingIds: 'json',
});

const plannedRoundsTable = defineTable<PlannedRound>('planned_rounds', ['event_id', 'id'], {
  id: 'scalar',
  number: 'scalar',
  matchups: 'json',
  restingIds: 'json',
});

export function listSocialRecords(social: Social): RecordSet[] {
  return [
    { table: configsTable, records: [social.config] },
    { table: courtsTable, records: social.courts },
    { table: roundsTable, records: social.rounds },
    { table: plannedRoundsTable, records: social.plannedRounds },
  ];
}

export async function loadSocial(connection: SqlConnection, core: EventCore): Promise<Social> {
  return {
    ...(await loadDayEvent(connection, core)),
    kind: 'social',
    config: await selectEventRecord(connection, configsTable, core.id),
    rounds: await selectEventRecords(connection, roundsTable, core.id, 'number'),
    plannedRounds: await selectEventRecords(connection, plannedRoundsTable, core.id, 'number'),
  };
}
