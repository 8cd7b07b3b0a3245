import { countWords } from '@/features/formatting/countWords'
import { capitalizeWord } from '@/features/formatting/letterCase'
import { matchCues } from '../cueMatching'
import type { Language } from '../languages/loadLanguage'
import { parseWords } from './parseWords'
import { getLastWord, hasFinalMark } from './splitSentences'
import type { Sentence, Word } from './types'

/** Fluent speech repeats a stop word sooner than a content word: "the size of the image". */
const TERM_REPEAT_DISTANCE = 3
const STOP_WORD_REPEAT_DISTANCE = 2

/** Whether a word, or its prefix, is repeated within a few words: "a look likes a tro a tropical fruit". */
function hasFalseStart(words: Word[]): boolean {
  return words.some(({ symbol, term }, index) => {
    const distance = term ? TERM_REPEAT_DISTANCE : STOP_WORD_REPEAT_DISTANCE
    return words
      .slice(index + 1, index + 1 + distance)
      .some((later) =>
        term ? later.term?.startsWith(term) : later.symbol === symbol
      )
  })
}

export function analyzeSentence(
  clause: string,
  startSec: number,
  language: Language | null
): Sentence {
  const markers = language?.leadingMarkerPattern.exec(clause)?.[0] ?? ''
  const text = clause.slice(markers.length).replace(/[,;:，、]$/, '')
  const words = parseWords(clause, language)
  const symbols = words.map(({ symbol }) => symbol)
  const matches = language ? matchCues(symbols, language.cueTrie) : []
  const lastWord = getLastWord(text).replace(/[.…]+$/, '')

  return {
    text: text.replace(/[^\s¿¡]+/, capitalizeWord),
    startSec,
    words,
    bodyIndex: markers ? parseWords(markers, language).length : 0,
    wordCount: countWords(text),
    terms: new Set(words.flatMap(({ term }) => term ?? [])),
    matches,
    cues: new Set(matches.map(({ cue }) => cue)),
    isQuestion: /[?？؟]/.test(text.slice(-2)),
    isComplete: !language?.danglingWords.has(lastWord),
    isFluent: hasFinalMark(text) && !(language && hasFalseStart(words)),
  }
}
