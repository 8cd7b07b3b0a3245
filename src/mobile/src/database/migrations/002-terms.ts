import type { Migration } from '.'

export const CREATE_TERMS: Migration = [
  // phrase_key comes from getPhraseKey, because SQLite folds the case of ASCII letters only.
  `CREATE TABLE terms (
    phrase_key TEXT PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    phrase TEXT NOT NULL,
    replacement TEXT,
    source TEXT NOT NULL CHECK (source IN ('manual', 'correction', 'contact')),
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  ) WITHOUT ROWID`,
]
