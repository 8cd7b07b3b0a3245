import { createRecordWriter } from '@/database/createRecordWriter'
import type { RepositoryDependencies } from '@/database/createRecordWriter'
import { createDeleteStatement } from '@/database/recordStatements'
import { createId } from '@/utils/createId'
import { getPhraseKey } from '../termSchema'
import type { Term, TermDraft } from '../termSchema'
import {
  createTermMergeStatement,
  createTermUpsertStatement,
  TERM_COLUMNS,
} from './termRows'

/**
 * A phrase is stored once. A term that is added or edited replaces its duplicate, and
 * inherits that replacement if it has none of its own.
 */
export interface TermRepository {
  /** Newest first. */
  listTerms(): Promise<Term[]>
  findTerm(phrase: string): Promise<Term | null>
  /** Commits all of the drafts or none. */
  addTerms(drafts: TermDraft[], source: Term['source']): Promise<void>
  updateTerm(term: Term, draft: TermDraft): Promise<void>
  deleteTerm(id: string): Promise<void>
  /** Undoes a deletion, unless the phrase was added again since. */
  restoreTerm(term: Term): Promise<void>
}

export function createTermRepository(
  dependencies: RepositoryDependencies
): TermRepository {
  const { database } = dependencies
  const commitStatements = createRecordWriter(dependencies)

  async function findTerm(phrase: string): Promise<Term | null> {
    const terms = await database.execute<Term>(
      `SELECT ${TERM_COLUMNS} FROM terms WHERE phrase_key = ?`,
      [getPhraseKey(phrase)]
    )
    return terms.at(0) ?? null
  }

  async function mergeWithDuplicate(term: Term): Promise<Term> {
    const duplicate = await findTerm(term.phrase)
    if (duplicate === null || duplicate.id === term.id) return term
    return { ...term, replacement: term.replacement ?? duplicate.replacement }
  }

  async function storeTerms(terms: Term[]): Promise<void> {
    const mergedTerms = await Promise.all(terms.map(mergeWithDuplicate))
    await commitStatements(mergedTerms.map(createTermUpsertStatement))
  }

  return {
    listTerms: () =>
      database.execute<Term>(
        `SELECT ${TERM_COLUMNS} FROM terms ORDER BY created_at DESC, phrase_key`
      ),
    findTerm,
    addTerms(drafts, source) {
      const createdAt = new Date().toISOString()
      return storeTerms(
        drafts.map((draft) => ({
          ...draft,
          id: createId(),
          source,
          createdAt,
          updatedAt: createdAt,
        }))
      )
    },
    updateTerm: (term, draft) =>
      storeTerms([{ ...term, ...draft, updatedAt: new Date().toISOString() }]),
    deleteTerm: (id) => commitStatements([createDeleteStatement('terms', id)]),
    restoreTerm: (term) => commitStatements([createTermMergeStatement(term)]),
  }
}
