export const SOCIAL_SCHEMA = `
CREATE TABLE social_configs (
  event_id TEXT PRIMARY KEY REFERENCES events ON DELETE CASCADE,
  format TEXT NOT NULL,
  rounds INTEGER NOT NULL,
  rank_by TEXT NOT NULL,
  match_format TEXT NOT NULL
) STRICT;
`;
