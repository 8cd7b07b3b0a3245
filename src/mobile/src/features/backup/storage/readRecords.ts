import { DICTATION_COLUMNS } from '@/features/dictation/storage/dictationRows'
import {
  MEETING_COLUMNS,
  parseMeetingRow,
} from '@/features/meetings/storage/meetingRows'
import { PLACE_COLUMNS } from '@/features/places/storage/placeRows'
import { TERM_COLUMNS } from '@/features/vocabulary/storage/termRows'
import type { Database } from '@/services/Database'
import { RECORD_KINDS } from '../backupSchema'
import type { RecordBatch, RecordCounts, RecordKind } from '../backupSchema'
import { BATCH_SIZES } from './batchSizes'

interface RecordSource {
  table: string
  columns: string
  /** A unique text column, by which the rows are paged. */
  keyColumn: string
  /** Selects the rows that a backup holds. */
  condition?: string
  parseRow?(row: object): object
}

const SOURCES: Record<RecordKind, RecordSource> = {
  places: { table: 'places', columns: PLACE_COLUMNS, keyColumn: 'id' },
  terms: { table: 'terms', columns: TERM_COLUMNS, keyColumn: 'id' },
  wordCounts: {
    table: 'daily_word_counts',
    columns: 'local_date AS localDate, word_count AS wordCount',
    keyColumn: 'local_date',
  },
  dictations: {
    table: 'dictations',
    columns: DICTATION_COLUMNS,
    keyColumn: 'id',
    condition: `status = 'done' OR text <> ''`,
  },
  meetings: {
    table: 'meetings',
    columns: MEETING_COLUMNS,
    keyColumn: 'id',
    condition: `status = 'ready'`,
    parseRow: parseMeetingRow,
  },
}

export async function countExportableRecords(
  database: Database
): Promise<RecordCounts> {
  const columns = RECORD_KINDS.map((kind) => {
    const { table, condition = 'TRUE' } = SOURCES[kind]
    return `(SELECT count(*) FROM ${table} WHERE ${condition}) AS ${kind}`
  })
  const [counts] = await database.execute<RecordCounts>(
    `SELECT ${columns.join(', ')}`
  )
  return counts
}

/** Counts the recordings with speech that exists only as audio, which no backup holds. */
export async function countUnfinishedRecordings(
  database: Database
): Promise<number> {
  const [{ recordingCount }] = await database.execute<{
    recordingCount: number
  }>(
    `SELECT (SELECT count(*) FROM dictations WHERE status <> 'done')
      + (SELECT count(*) FROM meetings WHERE status <> 'ready') AS recordingCount`
  )
  return recordingCount
}

function selectPage(
  database: Database,
  kind: RecordKind,
  previousKey: string
): Promise<{ pageKey: string }[]> {
  const { table, columns, keyColumn, condition = 'TRUE' } = SOURCES[kind]
  return database.execute(
    `SELECT ${columns}, ${keyColumn} AS pageKey FROM ${table}
    WHERE ${keyColumn} > ? AND (${condition}) ORDER BY ${keyColumn} LIMIT ?`,
    [previousKey, BATCH_SIZES[kind]]
  )
}

/** Pages by key, so that a concurrent write makes it neither skip nor repeat another record. */
export async function readRecordBatches(
  database: Database,
  onBatch: (batch: RecordBatch, fraction: number) => Promise<void>
): Promise<void> {
  const counts = await countExportableRecords(database)
  const expectedBatchCount = RECORD_KINDS.reduce(
    (sum, kind) => sum + Math.ceil(counts[kind] / BATCH_SIZES[kind]),
    0
  )
  let batchCount = 0
  for (const kind of RECORD_KINDS) {
    const { parseRow } = SOURCES[kind]
    let rows = await selectPage(database, kind, '')
    while (rows.length > 0) {
      batchCount++
      await onBatch(
        { [kind]: parseRow ? rows.map(parseRow) : rows },
        Math.min(1, batchCount / expectedBatchCount)
      )
      rows = await selectPage(database, kind, rows[rows.length - 1].pageKey)
    }
  }
}
