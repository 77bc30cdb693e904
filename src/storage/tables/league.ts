import type {
  Absence,
  Box,
  BoxMove,
  League,
  LeagueConfig,
  Period,
  ReviewEdit,
  ReviewOptions,
} from '../../rules';
import type { RecordSet } from '../patch';
import { defineTable } from '../table';

export const leaguesTable = defineTable<LeagueConfig>('leagues', ['event_id'], {
  structure: 'scalar',
  discipline: 'scalar',
  boxSize: 'scalar',
  moveCount: 'scalar',
  periodDays: 'scalar',
  matchFormat: 'scalar',
  timedMin: 'scalar',
  points: 'json',
  minMatchCount: 'scalar',
});

export const periodsTable = defineTable<Period>('periods', ['event_id', 'id'], {
  id: 'scalar',
  index: 'scalar',
  start: 'scalar',
  end: 'scalar',
  status: 'scalar',
  closedAt: 'timestamp',
  appliedExchanges: 'json',
});

export const boxesTable = defineTable<Box>('boxes', ['event_id', 'id'], {
  id: 'scalar',
  periodId: 'scalar',
  level: 'scalar',
  slot: 'scalar',
  name: 'scalar',
  entryIds: 'json',
});

export const boxMovesTable = defineTable<BoxMove>('box_moves', ['event_id', 'id'], {
  id: 'scalar',
  periodId: 'scalar',
  order: 'scalar',
  entryId: 'scalar',
  kind: 'scalar',
  toBoxId: 'scalar',
  reason: 'scalar',
});

export const absencesTable = defineTable<Absence>('league_absences', ['event_id', 'id'], {
  id: 'scalar',
  level: 'scalar',
  slot: 'scalar',
});

export const reviewOptionsTable = defineTable<ReviewOptions>('review_options', ['event_id'], {
  evenOut: 'boolean',
  end: 'scalar',
});

export const reviewEditsTable = defineTable<ReviewEdit>('review_edits', ['event_id', 'id'], {
  id: 'scalar',
  kind: 'scalar',
  level: 'scalar',
  slot: 'scalar',
});

export function listLeagueRecords(league: League): RecordSet[] {
  return [
    { table: leaguesTable, records: [league.config] },
    { table: periodsTable, records: league.periods },
    { table: boxesTable, records: league.boxes },
    { table: boxMovesTable, records: league.moves },
    { table: absencesTable, records: Object.values(league.absences) },
    { table: reviewOptionsTable, records: [league.reviewOptions] },
    { table: reviewEditsTable, records: Object.values(league.reviewEdits) },
  ];
}
