import type { Migration } from '.'

/** A sort key is the Unix time in seconds, then this many bits that number the items of that second. */
export const SEQUENCE_BIT_COUNT = 24

/** About 1,500 dictations or four hours of meetings, which take seconds to erase word by word. */
export const BULK_DELETION_BYTES = 200_000

function selectNextSortKey(timestampColumn: string): string {
  const firstKey = `(unixepoch(${timestampColumn}) << ${SEQUENCE_BIT_COUNT})`
  return `(SELECT coalesce(max(sort_key) + 1, ${firstKey}) FROM history_items
    WHERE sort_key >= ${firstKey} AND sort_key < ${firstKey} + (1 << ${SEQUENCE_BIT_COUNT}))`
}

function createChangeCondition(columns: string[]): string {
  return columns.map((name) => `old.${name} IS NOT new.${name}`).join(' OR ')
}

const INSERT_DICTATION_ITEM = `INSERT INTO history_items (sort_key, dictation_row_id, source_app, is_unfinished)
  SELECT ${selectNextSortKey('new.created_at')}, new.row_id, new.source_app, new.status <> 'done'
  WHERE new.is_saved AND new.status <> 'recording'`

const INSERT_MEETING_ITEM = `INSERT INTO history_items (sort_key, meeting_row_id, is_unfinished)
  SELECT ${selectNextSortKey('new.started_at')}, new.row_id, new.status <> 'ready'
  WHERE new.status <> 'recording'`

/** Triggers and cascades maintain these tables, so code that writes a record never mentions them. */
export const CREATE_SEARCH: Migration = [
  // FTS5 can stop after one page only in rowid order, so its rowid is this chronological key.
  `CREATE TABLE history_items (
    sort_key INTEGER PRIMARY KEY,
    dictation_row_id INTEGER UNIQUE REFERENCES dictations (row_id) ON DELETE CASCADE,
    meeting_row_id INTEGER REFERENCES meetings (row_id) ON DELETE CASCADE,
    source_app TEXT,
    is_unfinished INTEGER NOT NULL
  )`,
  `CREATE UNIQUE INDEX meeting_items ON history_items (meeting_row_id) WHERE meeting_row_id IS NOT NULL`,
  `CREATE INDEX items_by_source_app ON history_items (source_app) WHERE source_app IS NOT NULL`,
  `CREATE INDEX unfinished_items ON history_items (is_unfinished) WHERE is_unfinished = 1`,

  // The indexer moves an item from search_queue to here, with its text split and folded.
  `CREATE TABLE search_documents (
    sort_key INTEGER PRIMARY KEY,
    tokens TEXT NOT NULL,
    tags TEXT NOT NULL
  )`,
  // tokenchars keeps the ASCII symbols of tokenizeText, and the underscore that starts a tag.
  `CREATE VIRTUAL TABLE search_index USING fts5 (
    tokens, tags, content = 'search_documents', content_rowid = 'sort_key', columnsize = 0,
    prefix = '1 2 3', tokenize = "ascii tokenchars '_#$%&*+<=>@|~'"
  )`,
  // By default FTS5 only marks a row as deleted, and its words stay in the file.
  `INSERT INTO search_index (search_index, rank) VALUES ('secure-delete', 1)`,
  // AUTOINCREMENT never reuses an id, so an id stands for one version of an item's text.
  `CREATE TABLE search_queue (
    queue_id INTEGER PRIMARY KEY AUTOINCREMENT,
    sort_key INTEGER NOT NULL UNIQUE REFERENCES history_items ON DELETE CASCADE
  )`,
  // One row: the amount of text erased from the index since the indexer last ran.
  `CREATE TABLE search_deletions AS SELECT 0 AS byte_count`,

  `CREATE TRIGGER history_item_inserted AFTER INSERT ON history_items
    BEGIN INSERT INTO search_queue (sort_key) VALUES (new.sort_key); END`,
  `CREATE TRIGGER search_document_inserted AFTER INSERT ON search_documents
    BEGIN
      INSERT INTO search_index (rowid, tokens, tags) VALUES (new.sort_key, new.tokens, new.tags);
    END`,
  `CREATE TRIGGER history_item_deleted AFTER DELETE ON history_items
    BEGIN
      INSERT INTO search_index (search_index, rowid, tokens, tags)
        SELECT 'delete', sort_key, tokens, tags FROM search_documents WHERE sort_key = old.sort_key;
      UPDATE search_deletions SET byte_count = byte_count + octet_length(tokens)
        FROM search_documents WHERE sort_key = old.sort_key;
      DELETE FROM search_documents WHERE sort_key = old.sort_key;
    END`,
  // Erasing a whole history word by word takes minutes. Once a deletion proves to be large,
  // the index is emptied in one step, and the items that remain are queued again.
  `CREATE TRIGGER bulk_deletion_detected AFTER UPDATE ON search_deletions
    WHEN old.byte_count > ${BULK_DELETION_BYTES} AND new.byte_count > old.byte_count
    BEGIN
      INSERT INTO search_queue (sort_key)
        SELECT sort_key FROM search_documents JOIN history_items USING (sort_key);
      INSERT INTO search_index (search_index) VALUES ('delete-all');
      DELETE FROM search_documents;
    END`,

  `CREATE TRIGGER dictation_inserted AFTER INSERT ON dictations
    BEGIN ${INSERT_DICTATION_ITEM}; END`,
  `CREATE TRIGGER dictation_updated AFTER UPDATE ON dictations
    WHEN ${createChangeCondition(['status', 'is_saved', 'created_at', 'source_app', 'text'])}
    BEGIN
      DELETE FROM history_items WHERE dictation_row_id = old.row_id;
      ${INSERT_DICTATION_ITEM};
    END`,

  `CREATE TRIGGER meeting_inserted AFTER INSERT ON meetings
    BEGIN ${INSERT_MEETING_ITEM}; END`,
  `CREATE TRIGGER meeting_updated AFTER UPDATE ON meetings
    WHEN ${createChangeCondition(['status', 'started_at', 'title', 'notes_text', 'transcript'])}
    BEGIN
      DELETE FROM history_items WHERE meeting_row_id = old.row_id;
      ${INSERT_MEETING_ITEM};
    END`,
]
