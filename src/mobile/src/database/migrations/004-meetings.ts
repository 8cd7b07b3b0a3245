import type { Migration } from '.'

export const CREATE_MEETINGS: Migration = [
  // row_id gives the search index a key that VACUUM does not renumber. notes_text and
  // transcript are the plain text that it indexes. The long columns come last, because
  // SQLite reads a row only as far as the last selected column.
  `CREATE TABLE meetings (
    row_id INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    title TEXT NOT NULL,
    started_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    duration_sec REAL NOT NULL,
    consent_confirmed INTEGER NOT NULL,
    language TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('recording', 'processing', 'ready', 'failed')),
    place_id TEXT,
    audio_path TEXT,
    refined INTEGER NOT NULL,
    action_items TEXT NOT NULL,
    summary TEXT NOT NULL,
    original_summary TEXT NOT NULL,
    key_points TEXT NOT NULL,
    decisions TEXT NOT NULL,
    open_questions TEXT NOT NULL,
    notes_text TEXT NOT NULL,
    transcript TEXT NOT NULL,
    segments TEXT NOT NULL
  )`,
  `CREATE INDEX meetings_by_start ON meetings (started_at)`,
  // An unfinished transcription stays outside the meeting: saving its progress neither
  // reindexes the transcript nor touches the text that a ready meeting already has.
  `CREATE TABLE meeting_jobs (
    meeting_id TEXT PRIMARY KEY REFERENCES meetings (id) ON DELETE CASCADE,
    model_id TEXT,
    language TEXT NOT NULL,
    should_replace_notes INTEGER NOT NULL,
    decoded_sample_count INTEGER NOT NULL
  ) WITHOUT ROWID`,
  `CREATE TABLE meeting_job_segments (
    meeting_id TEXT NOT NULL REFERENCES meeting_jobs (meeting_id) ON DELETE CASCADE,
    segment_index INTEGER NOT NULL,
    text TEXT NOT NULL,
    start_sec REAL NOT NULL,
    end_sec REAL NOT NULL,
    PRIMARY KEY (meeting_id, segment_index)
  ) WITHOUT ROWID`,
]
