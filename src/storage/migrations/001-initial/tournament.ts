export const TOURNAMENT_SCHEMA = `
CREATE TABLE tournament_configs (
  event_id TEXT PRIMARY KEY REFERENCES events ON DELETE CASCADE,
  format TEXT NOT NULL,
  discipline TEXT NOT NULL,
  category TEXT NOT NULL,
  match_format TEXT NOT NULL,
  timed_min INTEGER,
  group_size INTEGER NOT NULL,
  first_match_consolation INTEGER NOT NULL,
  consolation_match_format TEXT
) STRICT;

CREATE TABLE draws (
  event_id TEXT PRIMARY KEY REFERENCES events ON DELETE CASCADE,
  lines TEXT NOT NULL,
  "groups" TEXT NOT NULL
) STRICT;
`;
