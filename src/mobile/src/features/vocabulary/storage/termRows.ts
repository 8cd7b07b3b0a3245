import type { SqlStatement, SqlValue } from '@/services/Database'
import { getPhraseKey } from '../termSchema'
import type { Term } from '../termSchema'

/** Selects a `Term`. */
export const TERM_COLUMNS = `id, phrase, replacement, source, created_at AS createdAt,
  updated_at AS updatedAt`

const INSERT_TARGET =
  'terms (id, phrase_key, phrase, replacement, source, created_at, updated_at)'

function getTermValues(term: Term): SqlValue[] {
  return [
    term.id,
    getPhraseKey(term.phrase),
    term.phrase,
    term.replacement,
    term.source,
    term.createdAt,
    term.updatedAt,
  ]
}

/** Replaces the stored terms that have the same id or the same phrase. */
export function createTermUpsertStatement(term: Term): SqlStatement {
  return {
    sql: `INSERT OR REPLACE INTO ${INSERT_TARGET} VALUES (?, ?, ?, ?, ?, ?, ?)`,
    parameters: getTermValues(term),
  }
}

/** An upsert that has no effect unless `term` is newer than every term that it would replace. */
export function createTermMergeStatement(term: Term): SqlStatement {
  return {
    sql: `INSERT OR REPLACE INTO ${INSERT_TARGET} SELECT ?, ?, ?, ?, ?, ?, ?
      WHERE NOT EXISTS (SELECT 1 FROM terms WHERE (id = ? OR phrase_key = ?) AND updated_at >= ?)`,
    parameters: [
      ...getTermValues(term),
      term.id,
      getPhraseKey(term.phrase),
      term.updatedAt,
    ],
  }
}
