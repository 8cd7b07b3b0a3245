import type { Database, SqlStatement } from '@/services/Database'
import { formatLocalDate } from '@/utils/formatLocalDate'

export function createAddWordsStatement(
  date: Date,
  wordCount: number
): SqlStatement {
  return {
    sql: `INSERT INTO daily_word_counts (local_date, word_count) VALUES (?, ?)
      ON CONFLICT (local_date) DO UPDATE SET word_count = word_count + excluded.word_count`,
    parameters: [formatLocalDate(date), wordCount],
  }
}

export async function readWordCount(
  database: Database,
  date: Date
): Promise<number> {
  const rows = await database.execute<{ wordCount: number }>(
    'SELECT word_count AS wordCount FROM daily_word_counts WHERE local_date = ?',
    [formatLocalDate(date)]
  )
  return rows.at(0)?.wordCount ?? 0
}
