import { addDays } from 'date-fns/addDays'
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval'
import { endOfMonth } from 'date-fns/endOfMonth'
import { getUnixTime } from 'date-fns/getUnixTime'
import { startOfDay } from 'date-fns/startOfDay'
import { startOfMonth } from 'date-fns/startOfMonth'
import type { RepositoryDependencies } from '@/database/createRecordWriter'
import { SEQUENCE_BIT_COUNT } from '@/database/migrations/005-search'
import { createSearchIndexer } from '@/features/search/createSearchIndexer'
import { searchItems } from '@/features/search/searchItems'
import type { AppServices } from '@/services/AppServices'
import type { SqlValue } from '@/services/Database'
import type { HistoryItem, HistoryPage, PageRequest } from '../types'
import { ITEM_COLUMNS, RECORD_JOINS } from './historyRows'

/** About three screens of rows. */
export const PAGE_SIZE = 25

export interface HistoryRepository {
  /** Lists or searches dictations and meetings, newest first. */
  getPage(request: PageRequest): Promise<HistoryPage>
  /** Finished items only, newest first. */
  listRecentItems(maxCount: number): Promise<HistoryItem[]>
  /** The items of the local day of `date`, oldest first. */
  listDayItems(date: Date): Promise<HistoryItem[]>
  /** The item count of each local day in the month of `date`. Index 0 is the 1st. */
  countItemsByDay(date: Date): Promise<number[]>
  listSourceApps(): Promise<string[]>
}

// DISTINCT would read the whole index. This seeks once for each app.
const SELECT_SOURCE_APPS = `WITH RECURSIVE apps (name) AS (
    SELECT ''
    UNION ALL
    SELECT (SELECT min(source_app) FROM history_items WHERE source_app > name)
    FROM apps WHERE name IS NOT NULL
  ) SELECT name FROM apps WHERE name <> '' ORDER BY name COLLATE NOCASE`

/** Returns the Unix times at which the local day of `date` and the next one start. */
function getDayRange(date: Date): [number, number] {
  return [
    getUnixTime(startOfDay(date)),
    getUnixTime(startOfDay(addDays(date, 1))),
  ]
}

/** The arguments are SQL expressions for Unix times. The end is exclusive. */
function createRangeCondition(startTime: string, endTime: string): string {
  return `sort_key >= ((${startTime}) << ${SEQUENCE_BIT_COUNT})
    AND sort_key < ((${endTime}) << ${SEQUENCE_BIT_COUNT})`
}

export function createHistoryRepository({
  database,
  errorReporter,
  recordChanges,
}: RepositoryDependencies &
  Pick<AppServices, 'errorReporter'>): HistoryRepository {
  const indexer = createSearchIndexer(database)
  // A search updates the index itself. Updating after each write lowers the latency of that search.
  recordChanges.subscribe(() => {
    indexer.updateIndex().catch(errorReporter.reportError)
  })

  function selectItems(
    clause: string,
    parameters: SqlValue[]
  ): Promise<HistoryItem[]> {
    return database.execute<HistoryItem>(
      `SELECT ${ITEM_COLUMNS} FROM history_items ${RECORD_JOINS} ${clause}`,
      parameters
    )
  }

  function listItems({ filters, cursor }: PageRequest): Promise<HistoryItem[]> {
    const conditions = ['sort_key < CAST(? AS INTEGER)']
    const parameters = [cursor]
    if (filters.kind === 'dictation') conditions.push('meeting_row_id IS NULL')
    if (filters.kind === 'meeting')
      conditions.push('meeting_row_id IS NOT NULL')
    if (filters.isUnfinished) conditions.push('is_unfinished = 1')
    if (filters.sourceApp !== null) {
      conditions.push('history_items.source_app = ?')
      parameters.push(filters.sourceApp)
    }
    return selectItems(
      `WHERE ${conditions.join(' AND ')} ORDER BY sort_key DESC LIMIT ${PAGE_SIZE}`,
      parameters
    )
  }

  async function findItems(request: PageRequest): Promise<HistoryItem[]> {
    if (request.query.trim() === '') return listItems(request)
    await indexer.updateIndex()
    return searchItems(database, request, PAGE_SIZE)
  }

  return {
    async getPage(request) {
      const items = await findItems(request)
      return { items, nextCursor: items.at(PAGE_SIZE - 1)?.sortKey ?? null }
    },
    listRecentItems: (maxCount) =>
      selectItems('WHERE NOT is_unfinished ORDER BY sort_key DESC LIMIT ?', [
        maxCount,
      ]),
    listDayItems: (date) =>
      selectItems(
        `WHERE ${createRangeCondition('?', '?')} ORDER BY sort_key`,
        getDayRange(date)
      ),
    async countItemsByDay(date) {
      const days = eachDayOfInterval({
        start: startOfMonth(date),
        end: endOfMonth(date),
      })
      const rows = await database.execute<{ itemCount: number }>(
        `SELECT (
          SELECT count(*) FROM history_items WHERE ${createRangeCondition('value ->> 0', 'value ->> 1')}
        ) AS itemCount FROM json_each(?) ORDER BY key`,
        [JSON.stringify(days.map(getDayRange))]
      )
      return rows.map(({ itemCount }) => itemCount)
    },
    async listSourceApps() {
      const rows = await database.execute<{ name: string }>(SELECT_SOURCE_APPS)
      return rows.map(({ name }) => name)
    },
  }
}
