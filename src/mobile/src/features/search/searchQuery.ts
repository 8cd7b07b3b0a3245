import type { HistoryFilters } from '@/features/history/types'
import { normalizeText } from './tokenizeText'

/** Each word costs one index lookup, so the search field refuses a pasted document. */
export const MAX_QUERY_LENGTH = 100

/** Returns one normalized phrase for each space-separated part of `query`: `e-mail` is ` e mail`. */
export function parsePhrases(query: string): string[] {
  const phrases = query.split(/\s+/).map(normalizeText)
  return [...new Set(phrases)].filter((phrase) => phrase !== '')
}

/**
 * Filters are tokens in the index, so that FTS5 intersects a common word with a rare filter
 * without reading rows. No token of a text starts with an underscore.
 */
export function listTags({
  kind,
  sourceApp,
  isUnfinished,
}: HistoryFilters): string[] {
  const tags: string[] = []
  if (kind !== null) tags.push(`_${kind}`)
  if (isUnfinished) tags.push('_unfinished')
  if (sourceApp !== null) {
    const codePoints = Array.from(sourceApp, (character) =>
      character.codePointAt(0)
    )
    tags.push(`_app_${codePoints.join('_')}`)
  }
  return tags
}

/** Returns the FTS5 query for rows with every phrase, each as a prefix. Quoting disables operators. */
export function formatMatchExpression(
  phrases: string[],
  filters: HistoryFilters
): string {
  return [
    ...phrases.map((phrase) => `"${phrase}"*`),
    ...listTags(filters).map((tag) => `"${tag}"`),
  ].join(' AND ')
}
