import type { Social, SocialConfig } from '../../rules';
import type { SqlConnection } from '../database';
import type { RecordSet } from '../patch';
import { defineTable } from '../table';
import { courtsTable, loadDayEvent, selectEventRecord, type EventCore } from './core';

const configsTable = defineTable<SocialConfig>('social_configs', ['event_id'], {
  format: 'scalar',
  rounds: 'scalar',
  rankBy: 'scalar',
  matchFormat: 'scalar',
});

export function listSocialRecords(social: Social): RecordSet[] {
  return [
    { table: configsTable, records: [social.config] },
    { table: courtsTable, records: social.courts },
  ];
}

export async function loadSocial(connection: SqlConnection, core: EventCore): Promise<Social> {
  return {
    ...(await loadDayEvent(connection, core)),
    kind: 'social',
    config: await selectEventRecord(connection, configsTable, core.id),
  };
}
