import type { Migration } from '.'

export const CREATE_PLACES: Migration = [
  `CREATE TABLE places (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    radius_m INTEGER NOT NULL,
    updated_at TEXT NOT NULL
  ) WITHOUT ROWID`,
]
