import type { Cue } from '../languages/types'
import { hasCue, listTermPairs } from '../transcript/sentenceQueries'
import type { Sentence, TermUsage, Transcript, Word } from '../transcript/types'

/** About three minutes of speech, in which a meeting assigns its tasks. */
const CLOSING_WORD_COUNT = 500

/** About five minutes of speech. The fitted weights come from far longer meetings. */
const MAX_SHORT_CALL_WORD_COUNT = 750

export function isShortCall({ wordCount }: Transcript): boolean {
  return wordCount <= MAX_SHORT_CALL_WORD_COUNT
}

/** Whether the meeting uses `word` after a determiner, which it does not do with a person's name. */
export function isNoun({ termUsage }: Transcript, { term }: Word): boolean {
  return term !== null && termUsage.get(term)?.nounCount !== 0
}

/** Whether `sentence` names a thing, a person or a date. */
export function isConcrete(
  transcript: Transcript,
  sentence: Sentence
): boolean {
  return (
    hasCue(sentence, 'deadline') ||
    // The first word has a capital in any case.
    sentence.words
      .slice(sentence.bodyIndex + 1)
      .some((word) => word.symbol === '@name' || isNoun(transcript, word))
  )
}

/** From 0 for a term of one sentence to 1 for a term of every sentence. */
function getSalience(
  { termIndex, sentences }: Transcript,
  term: string
): number {
  return (
    Math.log(termIndex.get(term)?.length ?? 1) / Math.log(sentences.length + 1)
  )
}

export function sumTermSalience(transcript: Transcript, index: number): number {
  return [...transcript.sentences[index].terms].reduce(
    (sum, term) => sum + getSalience(transcript, term),
    0
  )
}

export function sumPairSalience(transcript: Transcript, index: number): number {
  return listTermPairs(transcript.sentences[index]).reduce(
    (sum, pair) => sum + getSalience(transcript, pair),
    0
  )
}

/** Grows with how often the meeting uses the terms of the sentence at `index` in one way. */
export function getUsageSalience(
  { sentences, termUsage }: Transcript,
  index: number,
  usage: keyof TermUsage
): number {
  let sum = 0
  for (const term of sentences[index].terms)
    sum += Math.log1p(termUsage.get(term)?.[usage] ?? 0)
  return Math.log1p(sum)
}

/** From 0 at the start of the meeting to 1 at its end. */
export function getRelativePosition(
  { wordOffsets, wordCount }: Transcript,
  index: number
): number {
  return wordOffsets[index] / wordCount
}

/** Rises to 1 over the last minutes, so all of a short call is near its close. */
export function getClosingProximity(
  { wordOffsets, wordCount }: Transcript,
  index: number
): number {
  return Math.exp((wordOffsets[index] - wordCount) / CLOSING_WORD_COUNT)
}

/** The number of other sentences within `radius` of `index` that hold one of `cues`. */
export function countNearbyCues(
  { sentences }: Transcript,
  index: number,
  radius: number,
  cues: Cue[]
): number {
  return sentences
    .slice(Math.max(0, index - radius), index + radius + 1)
    .filter(
      (sentence) => sentence !== sentences[index] && hasCue(sentence, ...cues)
    ).length
}
