import type { TableName } from './rowSchemas';

/** What each table holds, as a plural in the organiser's words. */
export const TABLE_LABELS: Record<TableName, string> = {
  players: 'players',
  events: 'events',
  courts: 'courts',
  entries: 'entries',
  matches: 'matches',
  tournament_configs: 'tournament settings',
  draws: 'draws',
  social_configs: 'social settings',
  social_rounds: 'rounds',
  planned_rounds: 'planned rounds',
  leagues: 'league settings',
  periods: 'periods',
  boxes: 'boxes',
  box_moves: 'moves between boxes',
  league_absences: 'players sitting out',
  review_options: 'changeover settings',
  review_edits: 'changeover choices',
};
