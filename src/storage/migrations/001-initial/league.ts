export const LEAGUE_SCHEMA = `
CREATE TABLE leagues (
  event_id TEXT PRIMARY KEY REFERENCES events ON DELETE CASCADE,
  structure TEXT NOT NULL,
  discipline TEXT NOT NULL,
  box_size INTEGER NOT NULL,
  move_count INTEGER NOT NULL,
  period_days INTEGER NOT NULL,
  match_format TEXT NOT NULL,
  timed_min INTEGER,
  points TEXT NOT NULL,
  min_match_count INTEGER NOT NULL
) STRICT;

CREATE TABLE periods (
  event_id TEXT NOT NULL REFERENCES events ON DELETE CASCADE,
  id TEXT NOT NULL,
  "index" INTEGER NOT NULL,
  start TEXT NOT NULL,
  "end" TEXT NOT NULL,
  status TEXT NOT NULL,
  closed_at TEXT,
  applied_exchanges TEXT,
  PRIMARY KEY (event_id, id)
) STRICT;
CREATE INDEX unlocked_periods ON periods (event_id, "index") WHERE status <> 'locked';

CREATE TABLE boxes (
  event_id TEXT NOT NULL REFERENCES events ON DELETE CASCADE,
  id TEXT NOT NULL,
  period_id TEXT NOT NULL,
  level INTEGER NOT NULL,
  slot INTEGER NOT NULL,
  name TEXT NOT NULL,
  entry_ids TEXT NOT NULL,
  PRIMARY KEY (event_id, id),
  FOREIGN KEY (event_id, period_id) REFERENCES periods DEFERRABLE INITIALLY DEFERRED
) STRICT;
CREATE INDEX boxes_by_period ON boxes (event_id, period_id, level, slot);
CREATE INDEX matches_by_box ON matches (box_id, event_id) WHERE box_id IS NOT NULL;

CREATE TABLE box_moves (
  event_id TEXT NOT NULL REFERENCES events ON DELETE CASCADE,
  id TEXT NOT NULL,
  period_id TEXT NOT NULL,
  "order" INTEGER NOT NULL,
  entry_id TEXT NOT NULL,
  kind TEXT NOT NULL,
  to_box_id TEXT,
  reason TEXT NOT NULL,
  PRIMARY KEY (event_id, id),
  FOREIGN KEY (event_id, period_id) REFERENCES periods DEFERRABLE INITIALLY DEFERRED,
  FOREIGN KEY (event_id, entry_id) REFERENCES entries DEFERRABLE INITIALLY DEFERRED,
  FOREIGN KEY (event_id, to_box_id) REFERENCES boxes DEFERRABLE INITIALLY DEFERRED
) STRICT;
CREATE INDEX box_moves_by_period ON box_moves (event_id, period_id, "order");
CREATE INDEX box_moves_by_entry ON box_moves (event_id, entry_id);
CREATE INDEX box_moves_by_box ON box_moves (event_id, to_box_id);

CREATE TABLE league_absences (
  event_id TEXT NOT NULL REFERENCES events ON DELETE CASCADE,
  id TEXT NOT NULL,
  level INTEGER NOT NULL,
  slot INTEGER NOT NULL,
  PRIMARY KEY (event_id, id),
  FOREIGN KEY (event_id, id) REFERENCES entries DEFERRABLE INITIALLY DEFERRED
) STRICT;

CREATE TABLE review_options (
  event_id TEXT PRIMARY KEY REFERENCES events ON DELETE CASCADE,
  even_out INTEGER NOT NULL,
  "end" TEXT
) STRICT;

CREATE TABLE review_edits (
  event_id TEXT NOT NULL REFERENCES events ON DELETE CASCADE,
  id TEXT NOT NULL,
  kind TEXT NOT NULL,
  level INTEGER,
  slot INTEGER,
  PRIMARY KEY (event_id, id),
  FOREIGN KEY (event_id, id) REFERENCES entries DEFERRABLE INITIALLY DEFERRED
) STRICT;
`;
