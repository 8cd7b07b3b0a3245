import {
  FULL_TEXT,
  ITEM_KIND,
  RECORD_JOINS,
} from '@/features/history/storage/historyRows'
import type { HistoryItem } from '@/features/history/types'
import type { Database } from '@/services/Database'
import { createSerialQueue } from '@/utils/createSerialQueue'
import { listTags } from './searchQuery'
import { normalizeText } from './tokenizeText'

// A batch occupies the JavaScript thread, then the connection. Small batches keep dictation
// and rendering responsive while a large restore is indexed.
const MAX_BATCH_ITEM_COUNT = 200
const MAX_BATCH_BYTES = 30_000

const SELECT_LAST_QUEUE_ID = `SELECT max(queue_id) FROM (
    SELECT queue_id, total(byte_count) OVER (ORDER BY queue_id) - byte_count AS preceding_bytes
    FROM (
      SELECT queue_id, coalesce(octet_length(text), octet_length(transcript)) AS byte_count
      FROM search_queue JOIN history_items USING (sort_key) ${RECORD_JOINS}
      ORDER BY queue_id LIMIT ${MAX_BATCH_ITEM_COUNT}
    )
  ) WHERE preceding_bytes < ${MAX_BATCH_BYTES}`

const SELECT_BATCH = `SELECT queue_id AS queueId, ${FULL_TEXT} AS fullText, ${ITEM_KIND} AS kind,
    history_items.source_app AS sourceApp, is_unfinished AS isUnfinished
  FROM search_queue JOIN history_items USING (sort_key) ${RECORD_JOINS}
  WHERE queue_id <= (${SELECT_LAST_QUEUE_ID}) ORDER BY queue_id`

// The join drops an item that was edited or deleted after its batch was read.
const INSERT_BATCH = `INSERT INTO search_documents (sort_key, tokens, tags)
  SELECT sort_key, value ->> 'tokens', value ->> 'tags'
  FROM json_each(?) CROSS JOIN search_queue ON queue_id = value ->> 'queueId' ORDER BY sort_key`

interface QueuedRow extends Pick<HistoryItem, 'kind' | 'sourceApp'> {
  queueId: number
  fullText: string
  isUnfinished: number
}

export interface SearchIndexer {
  /** Indexes the items that the triggers have queued, and resolves when none is left. */
  updateIndex(): Promise<void>
}

export function createSearchIndexer(database: Database): SearchIndexer {
  const enqueue = createSerialQueue()

  async function startBatch(): Promise<QueuedRow[]> {
    // Separate small deletions must not add up to a bulk deletion.
    await database.execute(
      'UPDATE search_deletions SET byte_count = 0 WHERE byte_count > 0'
    )
    return database.execute<QueuedRow>(SELECT_BATCH)
  }

  function storeBatch(rows: QueuedRow[]): Promise<void> {
    const entries = rows.map((row) => ({
      queueId: row.queueId,
      // Keeping the lines lets a search find its excerpt without tokenizing a whole transcript.
      tokens: row.fullText.split('\n').map(normalizeText).join('\n'),
      tags: listTags({ ...row, isUnfinished: row.isUnfinished === 1 }).join(
        ' '
      ),
    }))
    return database.executeTransaction([
      { sql: INSERT_BATCH, parameters: [JSON.stringify(entries)] },
      {
        sql: 'DELETE FROM search_queue WHERE queue_id <= ?',
        parameters: [rows[rows.length - 1].queueId],
      },
    ])
  }

  async function drainQueue(): Promise<void> {
    let rows = await startBatch()
    while (rows.length > 0) {
      await storeBatch(rows)
      rows = await startBatch()
    }
  }

  return { updateIndex: () => enqueue(drainQueue) }
}
