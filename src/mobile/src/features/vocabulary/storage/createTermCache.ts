import type { RepositoryDependencies } from '@/database/createRecordWriter'
import type { VocabularyTerm } from '@/features/formatting/applyVocabulary'

/** Create it before any `recordChanges` listener that reads it, since listeners run in order. */
export function createTermCache({
  database,
  recordChanges,
}: RepositoryDependencies): () => Promise<readonly VocabularyTerm[]> {
  let currentLoad: Promise<readonly VocabularyTerm[]> | null = null
  let parsedJson = '[]'
  let terms: readonly VocabularyTerm[] = []

  // Most changes concern other tables. Those then cost JavaScript one string comparison.
  async function loadTerms(): Promise<readonly VocabularyTerm[]> {
    const [{ json }] = await database.execute<{ json: string }>(
      `SELECT json_group_array(json_object('phrase', phrase, 'replacement', replacement)) AS json
        FROM terms`
    )
    if (json !== parsedJson) {
      terms = JSON.parse(json) as VocabularyTerm[]
      parsedJson = json
    }
    return terms
  }

  recordChanges.subscribe(() => {
    currentLoad = null
  })

  return () => {
    currentLoad ??= loadTerms().catch((error: unknown) => {
      currentLoad = null
      throw error
    })
    return currentLoad
  }
}
