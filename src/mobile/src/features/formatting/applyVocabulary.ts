import { foldText, joinTokens, tokenizeSimpleWords, type Token } from './tokens'

export interface VocabularyTerm {
  phrase: string
  /** Null writes `phrase` itself, which fixes its spelling and case. */
  replacement: string | null
}

interface Entry {
  /** The symbols before the first word and after the last: ".NET", "C++". */
  prefix: string
  suffix: string
  output: string
  /** Set for a name without its accents, so that "Rene" becomes "René" and "resume" stays. */
  requiresCapital: boolean
}

/** A trie over words. An edge after the first also holds the separator before its word. */
interface TrieNode {
  children?: Map<string, TrieNode>
  entries: Entry[]
}

interface Match {
  entry: Entry
  endIndex: number
}

const APOSTROPHE = /^['’]$/
const ADDRESS_SEPARATOR = /^[.@]$/
/** French and Italian words that attach to the next one: "d'Anne". */
const ELIDED_WORD = /^([cdjlmnst]|.*qu|.*ll|un)$/
/** English endings that attach to a whole word: "Kwan's". */
const CLITIC = /^(s|d|ll|ve)$/
/** Without their accents, shorter names are ordinary words: "Lê", "Hà". */
const MIN_UNACCENTED_LENGTH = 3

/** U+02BC is a letter to Unicode, but an apostrophe to the reader. */
function tokenizePhrase(text: string): Token[] {
  return tokenizeSimpleWords(text.replace(/ʼ/g, '’'))
}

/** A hyphen equals a space, since engines choose freely between them. */
function getEdgeKey({ separator, key }: Token, isFirstWord: boolean): string {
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

/** Among equal phrases the entry added last applies, so replacements are added last. */
function buildTrie(terms: readonly VocabularyTerm[]): TrieNode {
  const root: TrieNode = { entries: [] }
  const spellings = terms
    .filter((term) => !term.replacement)
    .map((term) => term.phrase.trim())
  for (const spelling of spellings) {
    const unaccentedSpelling = spelling
      .normalize('NFD')
      .replace(/[\u0300-\u036f]/g, '')
    if (
      unaccentedSpelling !== spelling &&
      unaccentedSpelling.length >= MIN_UNACCENTED_LENGTH &&
      spelling !== spelling.toLowerCase()
    ) {
      addEntry(root, unaccentedSpelling, spelling, true)
    }
  }
  for (const spelling of spellings) addEntry(root, spelling, spelling, false)
  for (const { phrase, replacement } of terms) {
    if (replacement) addEntry(root, phrase.trim(), replacement, false)
  }
  return root
}

/** Whether the token at `index` continues the word before it: "don't", "O'Brien", "kwan@example.com". */
function continuesWord(tokens: Token[], index: number): boolean {
  if (index === 0 || index === tokens.length - 1) return false
  const { separator } = tokens[index]
  return APOSTROPHE.test(separator) || ADDRESS_SEPARATOR.test(separator)
}

function isWordStart(tokens: Token[], index: number): boolean {
  return (
    !continuesWord(tokens, index) ||
    (APOSTROPHE.test(tokens[index].separator) &&
      ELIDED_WORD.test(tokens[index - 1].key))
  )
}

function isWordEnd(tokens: Token[], endIndex: number): boolean {
  const { separator, key } = tokens[endIndex]
  return (
    !continuesWord(tokens, endIndex) ||
    (APOSTROPHE.test(separator) && CLITIC.test(key))
  )
}

function selectEntry(
  entries: Entry[],
  firstToken: Token,
  nextToken: Token
): Entry | undefined {
  const countSymbols = (entry: Entry): number =>
    entry.prefix.length + entry.suffix.length
  return entries
    .filter(
      ({ prefix, suffix, requiresCapital }) =>
        foldText(firstToken.separator).endsWith(prefix) &&
        foldText(nextToken.separator).startsWith(suffix) &&
        (!requiresCapital || firstToken.text !== firstToken.key)
    )
    .sort((first, second) => countSymbols(first) - countSymbols(second))
    .pop()
}

function findLongestMatch(
  root: TrieNode,
  tokens: Token[],
  startIndex: number
): Match | null {
  let match: Match | null = null
  let node: TrieNode | undefined = root
  for (let index = startIndex; index < tokens.length - 1; index++) {
    node = node.children?.get(getEdgeKey(tokens[index], index === startIndex))
    if (!node) break
    const entry = selectEntry(
      node.entries,
      tokens[startIndex],
      tokens[index + 1]
    )
    if (entry && isWordEnd(tokens, index + 1))
      match = { entry, endIndex: index + 1 }
  }
  return match && isWordStart(tokens, startIndex) ? match : null
}

/** Replaces whole words, ignoring case, longest phrase first. Its output is never matched again. */
export function applyVocabulary(
  text: string,
  terms: readonly VocabularyTerm[]
): string {
  if (terms.length === 0) return text
  const tokens = tokenizePhrase(text)
  const root = buildTrie(getCandidateTerms(terms, tokens))

  const output: Token[] = []
  let index = 0
  while (index < tokens.length) {
    const token = tokens[index]
    const match = findLongestMatch(root, tokens, index)
    if (match) {
      const { entry, endIndex } = match
      const separator = token.separator.slice(
        0,
        token.separator.length - entry.prefix.length
      )
      output.push({ ...token, separator, text: entry.output })
      tokens[endIndex].separator = tokens[endIndex].separator.slice(
        entry.suffix.length
      )
      index = endIndex
    } else {
      output.push(token)
      index++
    }
  }
  return joinTokens(output)
}
