export const BACKUP_SCHEMA = `
CREATE TABLE backup_times (
  action TEXT PRIMARY KEY,
  at TEXT NOT NULL
) STRICT;

CREATE TABLE snapshots (
  id INTEGER PRIMARY KEY,
  created_at TEXT NOT NULL,
  player_count INTEGER NOT NULL,
  event_count INTEGER NOT NULL,
  backup_json TEXT NOT NULL
) STRICT;
`;
