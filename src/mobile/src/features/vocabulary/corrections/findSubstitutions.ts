import { diffArrays } from 'diff'
import {
  isSentenceStart,
  joinTokens,
  tokenizeSimpleWords,
} from '@/features/formatting/tokens'
import type { Token } from '@/features/formatting/tokens'

export interface Word extends Token {
  isSentenceStart: boolean
}

/** Consecutive words, and the words that an edit put in their position. */
export interface Substitution {
  previousWords: Word[]
  editedWords: Word[]
}

/** The diff takes quadratic time in this count, and a larger edit is a rewrite. */
const MAX_CHANGED_WORD_COUNT = 200
const QUOTATION_START = /[:“„«]|"$/
const TITLE = /^(dr|mrs?|ms|prof|sra?|st)$/
const WORD_JOINER = /^['’.@-]$/
/** A term also matches beside these, so they stay out of it: "d'Anne", "Kwan's". */
const ELIDED_WORD = /^([cdjlmnst]|qu)$/
const POSSESSIVE_ENDING = 's'

function startsSentence(tokens: Token[], index: number): boolean {
  if (index > 0 && TITLE.test(tokens[index - 1].key)) return false
  return (
    isSentenceStart(tokens, index) ||
    QUOTATION_START.test(tokens[index].separator)
  )
}

/** Keeps "O'Brien" and "Jean-Luc" whole, and splits Chinese and Japanese text by character. */
function splitWords(text: string): Word[] {
  const tokens = tokenizeSimpleWords(text.normalize('NFC')).slice(0, -1)
  const words: Word[] = []
  tokens.forEach((token, index) => {
    const lastWord = words.at(-1)
    if (
      lastWord &&
      WORD_JOINER.test(token.separator) &&
      !ELIDED_WORD.test(lastWord.text) &&
      token.text !== POSSESSIVE_ENDING
    ) {
      lastWord.text += token.separator + token.text
      lastWord.key += token.key
    } else {
      words.push({
        ...token,
        isSentenceStart: startsSentence(tokens, index),
      })
    }
  })
  return words
}

export function joinWords(words: Word[]): string {
  return joinTokens(words).slice(words[0].separator.length)
}

/** Whether the word has a capital that its position does not explain. */
export function hasOwnCapital({ text, isSentenceStart }: Word): boolean {
  const letters = isSentenceStart ? text.slice(1) : text
  return letters !== letters.toLowerCase()
}

function isSameWord(previous: Word, edited: Word): boolean {
  return (
    previous.key === edited.key &&
    (previous.text === edited.text || !hasOwnCapital(edited))
  )
}

/** Ignores insertions, deletions, punctuation, lost capitals and sentence-start capitals. */
export function findSubstitutions(
  previousText: string,
  editedText: string
): Substitution[] {
  const changes =
    diffArrays(splitWords(previousText), splitWords(editedText), {
      comparator: isSameWord,
      maxEditLength: MAX_CHANGED_WORD_COUNT,
    }) ?? []
  return changes.flatMap((change, index) => {
    const nextChange = changes.at(index + 1)
    return change.removed && nextChange?.added
      ? [{ previousWords: change.value, editedWords: nextChange.value }]
      : []
  })
}
