import type { BackupRecords } from '@/features/backup/backupSchema'
import {
  DICTATION_COLUMNS,
  parseDictationRow,
} from '@/features/dictation/storage/dictationRows'
import {
  MEETING_COLUMNS,
  parseMeetingRow,
} from '@/features/meetings/storage/meetingRows'
import {
  createPlaceInsertStatement,
  PLACE_COLUMNS,
} from '@/features/places/storage/placeRows'
import {
  createTermUpsertStatement,
  TERM_COLUMNS,
} from '@/features/vocabulary/storage/termRows'
import type { Database } from '@/services/Database'
import { insertRecords } from '../../dev/sampleData/insertRecords'
import type { Records } from '../../dev/sampleData/insertRecords'

export type StoredRecords = Required<Pick<Records, 'dictations' | 'meetings'>> &
  Pick<BackupRecords, 'places' | 'terms' | 'wordCounts'>

export async function insertStoredRecords(
  database: Database,
  {
    places = [],
    terms = [],
    wordCounts = [],
    ...recordings
  }: Partial<StoredRecords>
) {
  await database.executeTransaction([
    ...places.map(createPlaceInsertStatement),
    ...terms.map(createTermUpsertStatement),
    ...wordCounts.map(({ localDate, wordCount }) => ({
      sql: 'INSERT INTO daily_word_counts VALUES (?, ?)',
      parameters: [localDate, wordCount],
    })),
  ])
  await insertRecords(database, recordings)
}

export async function readStoredRecords(
  database: Database
): Promise<StoredRecords> {
  const selectRows = (columns: string, table: string) =>
    database.execute(`SELECT ${columns} FROM ${table} ORDER BY 1`)
  return {
    places: await selectRows(PLACE_COLUMNS, 'places'),
    terms: await selectRows(TERM_COLUMNS, 'terms'),
    wordCounts: await selectRows(
      'local_date AS localDate, word_count AS wordCount',
      'daily_word_counts'
    ),
    dictations: (await selectRows(DICTATION_COLUMNS, 'dictations')).map(
      parseDictationRow
    ),
    meetings: (await selectRows(MEETING_COLUMNS, 'meetings')).map(
      parseMeetingRow
    ),
  }
}
