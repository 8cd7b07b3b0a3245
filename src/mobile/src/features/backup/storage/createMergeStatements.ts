import { createInsertStatement } from '@/features/dictation/storage/dictationRows'
import { createMeetingInsertStatement } from '@/features/meetings/storage/meetingRows'
import { createPlaceInsertStatement } from '@/features/places/storage/placeRows'
import { createTermMergeStatement } from '@/features/vocabulary/storage/termRows'
import type { Database, SqlStatement } from '@/services/Database'
import type { BackupRecords } from '../backupSchema'
import type { ProgressReporter } from '../createProgressReporter'
import { BATCH_SIZES } from './batchSizes'

/** A newer record leaves these alone, so that the audio on this phone stays attached and resumable. */
const LOCAL_COLUMNS = ['row_id', 'id', 'status', 'audio_path']

/** Reads the schema, so a new column cannot be missed. */
async function createConflictClause(
  database: Database,
  table: string
): Promise<string> {
  const columns = await database.execute<{ name: string }>(
    'SELECT name FROM pragma_table_info(?)',
    [table]
  )
  const assignments = columns
    .filter(({ name }) => !LOCAL_COLUMNS.includes(name))
    .map(({ name }) => `${name} = excluded.${name}`)
  return `ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}
    WHERE excluded.updated_at > updated_at`
}

/** op-sqlite compiles every statement anew, triggers included, so many rows share one. */
function combineInserts(
  inserts: SqlStatement[],
  conflictClause: string
): SqlStatement {
  const rows = inserts.map(({ parameters = [] }) => parameters)
  const placeholders = `, (${rows[0].map(() => '?').join(', ')})`
  return {
    sql: `${inserts[0].sql}${placeholders.repeat(rows.length - 1)} ${conflictClause}`,
    parameters: rows.flat(),
  }
}

/** Keeps the larger count, because a sum would grow each time that a backup is merged. */
function createWordCountStatement({
  localDate,
  wordCount,
}: BackupRecords['wordCounts'][number]): SqlStatement {
  return {
    sql: `INSERT INTO daily_word_counts (local_date, word_count) VALUES (?, ?)
      ON CONFLICT (local_date) DO UPDATE SET word_count = max(word_count, excluded.word_count)`,
    parameters: [localDate, wordCount],
  }
}

/** Of two records with one id, the statements keep the newer, or the stored one in a tie. */
export async function createMergeStatements(
  database: Database,
  { places, terms, wordCounts, dictations, meetings }: BackupRecords,
  reportProgress: ProgressReporter
): Promise<SqlStatement[]> {
  const statements = [
    ...terms.map(createTermMergeStatement),
    ...wordCounts.map(createWordCountStatement),
  ]
  const totalRowCount = places.length + dictations.length + meetings.length
  let rowCount = 0

  async function addUpserts<Entity>(
    table: 'places' | 'dictations' | 'meetings',
    records: Entity[],
    createInsert: (record: Entity) => SqlStatement
  ): Promise<void> {
    const conflictClause = await createConflictClause(database, table)
    for (let index = 0; index < records.length; index += BATCH_SIZES[table]) {
      await reportProgress('preparing', rowCount / totalRowCount)
      const batch = records.slice(index, index + BATCH_SIZES[table])
      statements.push(combineInserts(batch.map(createInsert), conflictClause))
      rowCount += batch.length
    }
  }

  // Places come first, because a trigger clears a reference to a place that does not exist.
  await addUpserts('places', places, createPlaceInsertStatement)
  await addUpserts('dictations', dictations, (dictation) =>
    createInsertStatement({
      ...dictation,
      status: 'done',
      audioPath: null,
      isSaved: true,
    })
  )
  await addUpserts('meetings', meetings, (meeting) =>
    createMeetingInsertStatement({
      ...meeting,
      status: 'ready',
      audioPath: null,
    })
  )
  return statements
}
