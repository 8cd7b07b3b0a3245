import { createDictationInsertStatement } from '@/features/dictation/storage/dictationRows'
import { createMeetingInsertStatement } from '@/features/meetings/storage/meetingRows'
import { createPlaceInsertStatement } from '@/features/places/storage/placeRows'
import { createTermMergeStatement } from '@/features/vocabulary/storage/termRows'
import type { Database, SqlStatement } from '@/services/Database'
import { RECORD_KINDS } from '../backupSchema'
import type { BackupRecords, RecordKind } from '../backupSchema'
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
  records: BackupRecords,
  reportProgress: ProgressReporter
): Promise<SqlStatement[]> {
  const statements: SqlStatement[] = []
  const totalCount = RECORD_KINDS.reduce(
    (sum, kind) => sum + records[kind].length,
    0
  )
  let preparedCount = 0

  async function addStatements<Kind extends RecordKind>(
    kind: Kind,
    convertBatch: (batch: BackupRecords[Kind][number][]) => SqlStatement[]
  ): Promise<void> {
    for (
      let index = 0;
      index < records[kind].length;
      index += BATCH_SIZES[kind]
    ) {
      await reportProgress('preparing', preparedCount / totalCount)
      const batch = records[kind].slice(index, index + BATCH_SIZES[kind])
      statements.push(...convertBatch(batch))
      preparedCount += batch.length
    }
  }

  async function addUpserts<Table extends 'places' | 'dictations' | 'meetings'>(
    table: Table,
    createInsert: (record: BackupRecords[Table][number]) => SqlStatement
  ): Promise<void> {
    const conflictClause = await createConflictClause(database, table)
    await addStatements(table, (batch) => [
      combineInserts(batch.map(createInsert), conflictClause),
    ])
  }

  await addStatements('terms', (batch) => batch.map(createTermMergeStatement))
  await addStatements('wordCounts', (batch) =>
    batch.map(createWordCountStatement)
  )
  // Places precede the recordings, because a trigger clears a reference to an absent place.
  await addUpserts('places', createPlaceInsertStatement)
  await addUpserts('dictations', (dictation) =>
    createDictationInsertStatement({
      ...dictation,
      status: 'done',
      audioPath: null,
      isSaved: true,
    })
  )
  await addUpserts('meetings', (meeting) =>
    createMeetingInsertStatement({
      ...meeting,
      status: 'ready',
      audioPath: null,
    })
  )
  return statements
}
