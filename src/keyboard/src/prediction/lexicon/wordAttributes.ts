import type { Lexicon } from './lexiconFile'
import { getNodeText } from './trie'

/** The bits of `Lexicon.attributes` that index `Lexicon.caseMasks`. Index 0 is lower case. */
export const CASE_INDEX_BITS = 0b0001_1111
/** Usually a name, but also a word in lower case: "China" and "china". */
export const ALSO_LOWER_CASE = 0b0010_0000
/** Frequent in text but in no spelling list: a name, slang or a common typo. */
export const UNVERIFIED = 0b0100_0000
export const OFFENSIVE = 0b1000_0000

export function hasAttribute(
  lexicon: Lexicon,
  node: number,
  flag: number
): boolean {
  return (lexicon.attributes[node] & flag) !== 0
}

/** The word that ends at `node`, in its dictionary case. */
export function getSpelling(lexicon: Lexicon, node: number): string {
  const text = getNodeText(lexicon, node)
  const caseMask = lexicon.caseMasks[lexicon.attributes[node] & CASE_INDEX_BITS]
  if (caseMask === 0) return text
  return Array.from(text, (character, index) =>
    (caseMask >>> index) & 1 ? character.toUpperCase() : character
  ).join('')
}
