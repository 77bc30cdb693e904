export const LEAGUE_SCHEMA = `
CREATE TABLE leagues (
  event_id TEXT PRIMARY KEY REFERENCES events ON DELETE CASCADE,
  structure TEXT NOT NULL,
  box_size INTEGER NOT NULL,
  move_count INTEGER NOT NULL,
  period_days INTEGER NOT NULL,
  match_format TEXT NOT NULL
) STRICT;
`;
