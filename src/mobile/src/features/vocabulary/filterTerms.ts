import { normalizeText } from '@/features/search/tokenizeText'
import type { Term } from './termSchema'

/** Normalizing costs far more than matching, so only the first keystroke pays for it. */
const searchTexts = new WeakMap<Term, string>()

function getSearchText(term: Term): string {
  const searchText =
    searchTexts.get(term) ??
    normalizeText(`${term.phrase} ${term.replacement ?? ''}`)
  searchTexts.set(term, searchText)
  return searchText
}

/** Keeps the terms in which every word of `query` starts a word, ignoring case and accents. */
export function filterTerms(terms: Term[], query: string): Term[] {
  const prefixes = normalizeText(query).match(/ \S+/g)
  if (prefixes === null) return terms
  return terms.filter((term) => {
    const searchText = getSearchText(term)
    return prefixes.every((prefix) => searchText.includes(prefix))
  })
}
