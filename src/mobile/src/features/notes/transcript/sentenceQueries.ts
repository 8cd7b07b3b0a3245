import type { CueMatch } from '../cueMatching'
import type { Cue } from '../languages/types'
import type { Sentence } from './types'

export function hasCue(sentence: Sentence, ...cues: Cue[]): boolean {
  return cues.some((cue) => sentence.cues.has(cue))
}

export function listMatches(sentence: Sentence, ...cues: Cue[]): CueMatch[] {
  return sentence.matches.filter(({ cue }) => cues.includes(cue))
}

/** Whether one of `cues` is among the opening markers or directly after them. */
export function startsWithCue(sentence: Sentence, ...cues: Cue[]): boolean {
  return listMatches(sentence, ...cues).some(
    ({ startIndex }) => startIndex <= sentence.bodyIndex
  )
}

export function isInsideCue(
  sentence: Sentence,
  wordIndex: number,
  ...cues: Cue[]
): boolean {
  return sentence.matches.some(
    ({ cue, startIndex, endIndex }) =>
      startIndex <= wordIndex && wordIndex < endIndex && cues.includes(cue)
  )
}

/** The terms of the content words that are no part of `cues`. */
export function listTermsOutside(sentence: Sentence, ...cues: Cue[]): string[] {
  return sentence.words.flatMap(({ term }, index) =>
    term && !isInsideCue(sentence, index, ...cues) ? term : []
  )
}

export function countTermsOutside(sentence: Sentence, ...cues: Cue[]): number {
  return listTermsOutside(sentence, ...cues).length
}

export function isSameClause(
  { words }: Sentence,
  firstIndex: number,
  lastIndex: number
): boolean {
  return !words
    .slice(firstIndex + 1, lastIndex + 1)
    .some(({ startsClause }) => startsClause)
}

export function countSharedTerms(first: Sentence, second: Sentence): number {
  return [...first.terms].filter((term) => second.terms.has(term)).length
}

/** Adjacent content words, which are mostly compound nouns: "payment page". */
export function listTermPairs({ words }: Sentence): string[] {
  return words.flatMap(({ term }, index) => {
    const nextTerm = words[index + 1]?.term
    return term && nextTerm ? `${term} ${nextTerm}` : []
  })
}
