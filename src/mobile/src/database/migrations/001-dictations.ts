import type { Migration } from '.'

export const CREATE_DICTATIONS: Migration = [
  // row_id gives the search index a key that VACUUM does not renumber.
  `CREATE TABLE dictations (
    row_id INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    text TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    duration_sec REAL NOT NULL,
    model_id TEXT NOT NULL,
    language TEXT NOT NULL,
    source_app TEXT,
    status TEXT NOT NULL CHECK (status IN ('recording', 'unfinished', 'done', 'failed')),
    audio_path TEXT,
    place_id TEXT,
    lat REAL,
    lon REAL,
    word_count INTEGER NOT NULL,
    is_saved INTEGER NOT NULL
  )`,
  // The partial indexes keep launch and completion independent of the size of the history.
  `CREATE INDEX incomplete_dictations ON dictations (created_at) WHERE status <> 'done'`,
  `CREATE INDEX unsaved_dictations ON dictations (is_saved) WHERE is_saved = 0`,
  `CREATE TABLE latest_result (
    singleton INTEGER PRIMARY KEY CHECK (singleton = 1),
    dictation_id TEXT NOT NULL REFERENCES dictations (id) ON DELETE CASCADE
  )`,
  // Separate from dictations, because a free user's earlier results are deleted.
  `CREATE TABLE daily_word_counts (
    local_date TEXT PRIMARY KEY,
    word_count INTEGER NOT NULL
  ) WITHOUT ROWID`,
]
