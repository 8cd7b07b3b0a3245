import { removeAccents } from '@orbquill/keyboard/utils/letterCase'
import type { VocabularyTerm } from '../applyVocabulary'
import { foldText, tokenizeSimpleWords, type Token } from '../tokens'

export interface Entry {
  /** The symbols before the first word and after the last: ".NET", "C++". */
  prefix: string
  suffix: string
  output: string
  /** Set for a name without its accents, so that "Rene" becomes "René" and "resume" stays. */
  requiresCapital: boolean
}

/** A trie over words. An edge after the first also holds the separator before its word. */
export interface TrieNode {
  children?: Map<string, TrieNode>
  entries: Entry[]
}

/** Without their accents, shorter names are ordinary words: "Lê", "Hà". */
const MIN_UNACCENTED_LENGTH = 3

/** U+02BC is a letter to Unicode, but an apostrophe to the reader. */
export function tokenizePhrase(text: string): Token[] {
  return tokenizeSimpleWords(text.replace(/ʼ/g, '’'))
}

/** A hyphen equals a space, since engines choose freely between them. */
export function getEdgeKey(
  { separator, key }: Token,
  isFirstWord: boolean
): string {
  return isFirstWord
    ? key
    : foldText(separator).replace(/^-$|[^\S\n]+/g, ' ') + key
}

function addEntry(
  root: TrieNode,
  phrase: string,
  output: string,
  requiresCapital: boolean
): void {
  const tokens = tokenizePhrase(phrase)
  let node = root
  for (let index = 0; index < tokens.length - 1; index++) {
    const edgeKey = getEdgeKey(tokens[index], index === 0)
    node.children ??= new Map()
    const child = node.children.get(edgeKey) ?? { entries: [] }
    node.children.set(edgeKey, child)
    node = child
  }
  const prefix = foldText(tokens[0].separator)
  const suffix = foldText(tokens[tokens.length - 1].separator)
  node.entries.push({ prefix, suffix, output, requiresCapital })
}

/** Building the trie costs far more than this test, and few of 5,000 terms occur in one text. */
function getCandidateTerms(
  terms: readonly VocabularyTerm[],
  tokens: Token[]
): VocabularyTerm[] {
  const keys = new Set(tokens.map(({ key }) => key))
  return terms.filter(({ phrase }) => {
    const asciiFirstWord = /^\w+(?= |$)/.exec(phrase)
    return !asciiFirstWord || keys.has(asciiFirstWord[0].toLowerCase())
  })
}

function addUnaccentedName(root: TrieNode, spelling: string): void {
  const unaccentedSpelling = removeAccents(spelling)
  if (
    unaccentedSpelling !== spelling &&
    unaccentedSpelling.length >= MIN_UNACCENTED_LENGTH &&
    spelling !== spelling.toLowerCase()
  ) {
    addEntry(root, unaccentedSpelling, spelling, true)
  }
}

/** The trie of those `terms` that can occur in `tokens`. */
export function buildTermTrie(
  terms: readonly VocabularyTerm[],
  tokens: Token[]
): TrieNode {
  const root: TrieNode = { entries: [] }
  const candidateTerms = getCandidateTerms(terms, tokens)
  const spellings = candidateTerms
    .filter((term) => !term.replacement)
    .map((term) => term.phrase.trim())

  // Among equal phrases, the entry that is added last applies.
  for (const spelling of spellings) addUnaccentedName(root, spelling)
  for (const spelling of spellings) addEntry(root, spelling, spelling, false)
  for (const { phrase, replacement } of candidateTerms) {
    if (replacement) addEntry(root, phrase.trim(), replacement, false)
  }
  return root
}
