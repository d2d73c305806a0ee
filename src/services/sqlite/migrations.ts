/**
 * `records.save_order` is greater for a later save, because a save always inserts a new row.
 * The long text columns come last: SQLite reads a row only up to the last column in use, so
 * listing reads neither of them and searching does not read `notes`.
 */
const CREATE_TABLES = `
  CREATE TABLE records (
    save_order INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    komi REAL NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('in_progress', 'completed')),
    result TEXT,
    first_player TEXT NOT NULL CHECK (first_player IN ('B', 'W')),
    source TEXT NOT NULL CHECK (source IN ('created', 'imported')),
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    move_count INTEGER NOT NULL,
    thumbnail TEXT NOT NULL,
    folded_name TEXT NOT NULL,
    folded_notes TEXT NOT NULL,
    notes TEXT NOT NULL
  ) STRICT;

  CREATE INDEX records_list_order ON records (status, updated_at);

  CREATE TABLE setup_stones (
    record_id TEXT NOT NULL REFERENCES records (id) ON DELETE CASCADE,
    stone_index INTEGER NOT NULL,
    color TEXT NOT NULL CHECK (color IN ('B', 'W')),
    x INTEGER NOT NULL,
    y INTEGER NOT NULL,
    PRIMARY KEY (record_id, stone_index)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE moves (
    record_id TEXT NOT NULL REFERENCES records (id) ON DELETE CASCADE,
    move_number INTEGER NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('play', 'pass', 'resign')),
    color TEXT NOT NULL CHECK (color IN ('B', 'W')),
    x INTEGER,
    y INTEGER,
    PRIMARY KEY (record_id, move_number)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE draft (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    content TEXT NOT NULL
  ) STRICT;
`;

/**
 * The script at index N migrates `user_version` N to N + 1. To change the schema, append a script;
 * never edit one that has been released.
 */
export const MIGRATIONS: readonly string[] = [CREATE_TABLES];
