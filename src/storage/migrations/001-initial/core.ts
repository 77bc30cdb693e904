export const CORE_SCHEMA = `
CREATE TABLE players (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  gender TEXT NOT NULL,
  level INTEGER,
  rating REAL,
  archived INTEGER NOT NULL,
  created_at TEXT NOT NULL
) STRICT;

CREATE TABLE events (
  id TEXT PRIMARY KEY,
  kind TEXT NOT NULL,
  sport TEXT NOT NULL,
  name TEXT NOT NULL,
  date TEXT NOT NULL,
  status TEXT NOT NULL,
  created_at TEXT NOT NULL,
  finished_at TEXT,
  start_time TEXT,
  finish_time TEXT,
  avg_match_min INTEGER
) STRICT;
CREATE INDEX events_by_list_order ON events (status = 'live', status = 'draft', date, created_at);

CREATE TABLE courts (
  event_id TEXT NOT NULL REFERENCES events ON DELETE CASCADE,
  id TEXT NOT NULL,
  name TEXT NOT NULL,
  "order" INTEGER NOT NULL,
  available INTEGER NOT NULL,
  PRIMARY KEY (event_id, id)
) STRICT;

CREATE TABLE entries (
  event_id TEXT NOT NULL REFERENCES events ON DELETE CASCADE,
  id TEXT NOT NULL,
  player_ids TEXT NOT NULL,
  -- The generated columns put foreign keys on the elements of player_ids.
  first_player_id TEXT AS (player_ids ->> 0) STORED NOT NULL REFERENCES players,
  second_player_id TEXT AS (player_ids ->> 1) STORED REFERENCES players,
  seed INTEGER,
  wildcard INTEGER NOT NULL,
  checked_in INTEGER NOT NULL,
  withdrawn INTEGER NOT NULL,
  withdrawn_after_group INTEGER,
  withdrawal_match_id TEXT,
  arrive_at TEXT,
  leave_at TEXT,
  PRIMARY KEY (event_id, id)
) STRICT;
CREATE INDEX entries_by_first_player ON entries (first_player_id);
CREATE INDEX entries_by_second_player ON entries (second_player_id);

CREATE TABLE matches (
  event_id TEXT NOT NULL REFERENCES events ON DELETE CASCADE,
  id TEXT NOT NULL,
  round INTEGER NOT NULL,
  entry_a_ids TEXT NOT NULL,
  entry_b_ids TEXT NOT NULL,
  status TEXT NOT NULL,
  sets TEXT NOT NULL,
  winner TEXT,
  automatic INTEGER,
  court_id TEXT,
  scheduled_at TEXT,
  started_at TEXT,
  finished_at TEXT,
  box_id TEXT,
  updated_at TEXT NOT NULL,
  PRIMARY KEY (event_id, id),
  FOREIGN KEY (event_id, court_id) REFERENCES courts DEFERRABLE INITIALLY DEFERRED
) STRICT;

CREATE TABLE action_log (
  id INTEGER PRIMARY KEY,
  event_id TEXT NOT NULL REFERENCES events ON DELETE CASCADE,
  type TEXT NOT NULL,
  payload TEXT NOT NULL,
  at TEXT NOT NULL
) STRICT;
CREATE INDEX action_log_by_event ON action_log (event_id);
`;
