export const SOCIAL_SCHEMA = `
CREATE TABLE social_configs (
  event_id TEXT PRIMARY KEY REFERENCES events ON DELETE CASCADE,
  format TEXT NOT NULL,
  rounds INTEGER NOT NULL,
  rank_by TEXT NOT NULL,
  match_format TEXT NOT NULL
) STRICT;

CREATE TABLE social_rounds (
  event_id TEXT NOT NULL REFERENCES events ON DELETE CASCADE,
  id TEXT NOT NULL,
  number INTEGER NOT NULL,
  match_ids TEXT NOT NULL,
  resting_ids TEXT NOT NULL,
  PRIMARY KEY (event_id, id)
) STRICT;

CREATE TABLE planned_rounds (
  event_id TEXT NOT NULL REFERENCES events ON DELETE CASCADE,
  id TEXT NOT NULL,
  number INTEGER NOT NULL,
  matchups TEXT NOT NULL,
  resting_ids TEXT NOT NULL,
  PRIMARY KEY (event_id, id)
) STRICT;
`;
