import type { VocabularyTerm } from '../applyVocabulary'
import { foldText, listWordOffsets, type Token } from '../tokens'
import { buildTermTrie, getEdgeKey, tokenizePhrase } from './termTrie'
import type { Entry, TrieNode } from './termTrie'

interface Match {
  entry: Entry
  /** The index of the first token after the phrase. */
  endIndex: number
}

/** A range of a text, in UTF-16 code units, and the `output` that replaces it. */
interface TermOccurrence {
  startOffset: number
  endOffset: number
  output: string
}

const APOSTROPHE = /^['’]$/
const ADDRESS_SEPARATOR = /^[.@]$/
/** French and Italian words that attach to the next one: "d'Anne". */
const ELIDED_WORD = /^([cdjlmnst]|.*qu|.*ll|un)$/
/** English endings that attach to a whole word: "Kwan's". */
const CLITIC = /^(s|d|ll|ve)$/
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

/** Matches whole words, ignoring case, longest phrase first. The occurrences are in text order. */
export function findTermOccurrences(
  text: string,
  terms: readonly VocabularyTerm[]
): TermOccurrence[] {
  if (terms.length === 0) return []
  const tokens = tokenizePhrase(text)
  const wordOffsets = listWordOffsets(tokens)
  const root = buildTermTrie(terms, tokens)
  const occurrences: TermOccurrence[] = []

  let index = 0
  while (index < tokens.length) {
    const match = findLongestMatch(root, tokens, index)
    if (match) {
      const { entry, endIndex } = match
      const wordEndOffset =
        wordOffsets[endIndex] - tokens[endIndex].separator.length
      occurrences.push({
        startOffset: wordOffsets[index] - entry.prefix.length,
        endOffset: wordEndOffset + entry.suffix.length,
        output: entry.output,
      })
    }
    index = match?.endIndex ?? index + 1
  }
  return occurrences
}
