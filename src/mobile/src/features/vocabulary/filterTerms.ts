import { removeAccents } from '@orbquill/keyboard/utils/letterCase'
import { foldText } from '@/features/formatting/tokens'
import type { Term } from './termSchema'

/** Folding is slower than matching, so its result is cached for each list. */
const searchTextsByList = new WeakMap<Term[], string[]>()

function foldAccents(text: string): string {
  return removeAccents(foldText(text))
}

/** Folds all terms at once, because Hermes normalizes through a platform call. A term has no line break. */
function createSearchTexts(terms: Term[]): string[] {
  const lines = terms.map(
    ({ phrase, replacement }) => `${phrase} ${replacement ?? ''}`
  )
  return foldAccents(lines.join('\n')).split('\n')
}

/** Keeps the terms that contain every word of `query`, ignoring case and accents. */
export function filterTerms(terms: Term[], query: string): Term[] {
  const words = foldAccents(query).match(/\S+/g)
  if (words === null) return terms
  const searchTexts = searchTextsByList.get(terms) ?? createSearchTexts(terms)
  searchTextsByList.set(terms, searchTexts)
  return terms.filter((_, index) =>
    words.every((word) => searchTexts[index].includes(word))
  )
}
