import { createDictationRepository } from '@/features/dictation/storage/createDictationRepository'
import { createHistoryRepository } from '@/features/history/storage/createHistoryRepository'
import { FIRST_PAGE_CURSOR, NO_FILTERS } from '@/features/history/types'
import type { HistoryFilters } from '@/features/history/types'
import { createMeetingRepository } from '@/features/meetings/storage/createMeetingRepository'
import { createEmitter } from '@/utils/createEmitter'
import { insertRecords } from '../../dev/sampleData/insertRecords'
import type { Records } from '../../dev/sampleData/insertRecords'
import { createFakeFileStore } from '../createFakeFileStore'
import { createTestDatabase } from '../createTestDatabase'

/** Inserts the records with plain SQL, as a restore does. */
export async function createHistoryFixture({
  path,
  ...records
}: Records & { path?: string } = {}) {
  const dependencies = {
    database: await createTestDatabase(path),
    fileStore: createFakeFileStore(),
    recordChanges: createEmitter(),
    errorReporter: {
      reportError(error: unknown) {
        throw error
      },
    },
  }
  await insertRecords(dependencies.database, records)
  const repository = createHistoryRepository(dependencies)

  function getPage(
    query = '',
    filters: Partial<HistoryFilters> = {},
    cursor = FIRST_PAGE_CURSOR
  ) {
    return repository.getPage({
      query,
      filters: { ...NO_FILTERS, ...filters },
      cursor,
    })
  }

  return {
    ...dependencies,
    repository,
    dictationRepository: createDictationRepository(dependencies),
    meetingRepository: createMeetingRepository(dependencies),
    getPage,
    async listTitles(query?: string, filters?: Partial<HistoryFilters>) {
      const { items } = await getPage(query, filters)
      return items.map(({ title }) => title)
    },
  }
}
