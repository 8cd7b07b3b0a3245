import { createVocabulary } from '@/features/vocabulary/createVocabulary'
import { createTermUpsertStatement } from '@/features/vocabulary/storage/termRows'
import type { Term } from '@/features/vocabulary/termSchema'
import { createEmitter } from '@/utils/createEmitter'
import { createFakeAccessStore } from '../createFakeAccessStore'
import { createTestDatabase } from '../createTestDatabase'

export async function createVocabularyFixture({
  terms = [] as Term[],
  contactNames = [] as string[],
} = {}) {
  const dependencies = {
    database: await createTestDatabase(),
    recordChanges: createEmitter(),
    accessStore: createFakeAccessStore({ isEntitled: true }),
    contactPicker: { pickContactNames: async () => contactNames },
  }
  await dependencies.database.executeTransaction(
    terms.map(createTermUpsertStatement)
  )
  return { ...dependencies, ...createVocabulary(dependencies) }
}
