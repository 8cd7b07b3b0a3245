import type { RepositoryDependencies } from '@/database/createRecordWriter'
import type { VocabularyTerm } from '@/features/formatting/applyVocabulary'
import type { AccessStore } from '@/features/subscription/types'
import type { ContactPicker } from '@/services/ContactPicker'
import { importContacts } from './importContacts'
import type { ImportResult } from './importContacts'
import { createTermCache } from './storage/createTermCache'
import { createTermRepository } from './storage/createTermRepository'
import type { TermRepository } from './storage/createTermRepository'

export interface Vocabulary {
  repository: TermRepository
  /** Cached. Empty without a subscription. */
  getTerms(): Promise<readonly VocabularyTerm[]>
  importContacts(): Promise<ImportResult>
}

interface VocabularyDependencies extends RepositoryDependencies {
  accessStore: AccessStore
  contactPicker: ContactPicker
}

export function createVocabulary(
  dependencies: VocabularyDependencies
): Vocabulary {
  const { accessStore, contactPicker } = dependencies
  const repository = createTermRepository(dependencies)
  const getCachedTerms = createTermCache(dependencies)
  return {
    repository,
    getTerms: async () =>
      accessStore.getState().isEntitled ? getCachedTerms() : [],
    importContacts: () => importContacts(contactPicker, repository),
  }
}
