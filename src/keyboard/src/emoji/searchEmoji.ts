import { removeAccents } from '../utils/letterCase'
import type { Emoji } from './emojiCatalog'

/** Several screens of results. It bounds the work of a one-letter query. */
const MAX_RESULT_COUNT = 60

/** Lower-case words without accents. The catalog's terms are built with the same function. */
export function splitSearchTerms(text: string): string[] {
  const foldedText = removeAccents(text.toLowerCase())
    .replace(/ß/g, 'ss')
    .replace(/œ/g, 'oe')
  return foldedText.match(/[a-z0-9]+/g) ?? []
}

/** A lower rank is listed first. */
const MATCH_RANKS = {
  wholeLabel: 0,
  labelWords: 1,
  keywords: 2,
  labelPrefix: 3,
  other: 4,
}

function rankMatch({ searchText }: Emoji, phrase: string): number {
  if (searchText.startsWith(`${phrase}|`)) return MATCH_RANKS.wholeLabel
  const phraseIndex = searchText.indexOf(phrase)
  if (phraseIndex > searchText.indexOf('|')) return MATCH_RANKS.keywords
  if (phraseIndex >= 0) return MATCH_RANKS.labelWords
  return searchText.startsWith(phrase.trimEnd())
    ? MATCH_RANKS.labelPrefix
    : MATCH_RANKS.other
}

/** The emoji in which every term of `query` starts a word, best match first. */
export function searchEmoji(catalog: Emoji[], query: string): Emoji[] {
  const prefixes = splitSearchTerms(query).map((term) => ` ${term}`)
  if (prefixes.length === 0) return []
  const matches = prefixes.reduce(
    (remaining, prefix) =>
      remaining.filter((emoji) => emoji.searchText.includes(prefix)),
    catalog
  )
  const phrase = `${prefixes.join('')} `
  const matchesByRank = Object.values(MATCH_RANKS).map((): Emoji[] => [])
  for (const emoji of matches)
    matchesByRank[rankMatch(emoji, phrase)].push(emoji)
  return matchesByRank.flat().slice(0, MAX_RESULT_COUNT)
}
