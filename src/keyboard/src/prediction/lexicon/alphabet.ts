/**
 * The characters that a lexicon stores. A character's index is its symbol.
 * Symbol 0 marks a word boundary and any character outside the alphabet.
 */
export const ALPHABET = " abcdefghijklmnopqrstuvwxyz'-àáâäæçèéêëíîïñóôöœßùúûüÿ"
const UNACCENTED_ALPHABET =
  " abcdefghijklmnopqrstuvwxyz'-aaaaaceeeeiiinoooosuuuuy"

export const BOUNDARY = 0
export const APOSTROPHE = ALPHABET.indexOf("'")
export const HYPHEN = ALPHABET.indexOf('-')
export const SYMBOL_COUNT = ALPHABET.length
export const BASE_SYMBOL_COUNT = HYPHEN + 1

/** A case mask has one bit per character. Longer input is left as typed. */
export const MAXIMUM_WORD_LENGTH = 32

export function getSymbol(lowerCaseCharacter: string): number {
  return Math.max(ALPHABET.indexOf(lowerCaseCharacter), BOUNDARY)
}

/** For each symbol, the symbol of the same letter without its accent. */
export const BASE_SYMBOLS = Uint8Array.from(UNACCENTED_ALPHABET, getSymbol)

/** The form under which a word is looked up: lower case, with a straight apostrophe. */
export function normalizeWord(word: string): string {
  return word.toLowerCase().replaceAll('’', "'")
}

export function isInAlphabet(normalizedWord: string): boolean {
  for (const character of normalizedWord) {
    if (getSymbol(character) === BOUNDARY) return false
  }
  return true
}
