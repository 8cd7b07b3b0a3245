import type { Cue } from '../languages/types'
import {
  countTermsOutside,
  hasCue,
  listMatches,
  startsWithCue,
} from '../transcript/sentenceQueries'
import type { Sentence, Transcript } from '../transcript/types'
import { getReaction } from './dialogue'
import {
  getRelativePosition,
  sumPairSalience,
  sumTermSalience,
} from './sentenceStatistics'
import type { Candidate } from './types'

const MIN_WORD_COUNT = 5
const MAX_WORD_COUNT = 32
const MIN_TERM_COUNT = 2
/** About two minutes of speech, in which a meeting states its subject. */
const OPENING_WORD_COUNT = 300

/** Whether `sentence` is a reply, depends on the previous sentence, or concerns procedure. */
function isAside(sentence: Sentence): boolean {
  if (
    hasCue(sentence, 'deferral', 'objection') ||
    startsWithCue(sentence, 'continuation')
  )
    return true
  if (hasCue(sentence, 'overview')) return false
  return (
    startsWithCue(sentence, 'anaphor') ||
    listMatches(sentence, 'smallTalk', 'procedure').some(
      ({ startIndex }) => startIndex >= sentence.bodyIndex
    )
  )
}

function isReadableAlone(sentence: Sentence): boolean {
  return (
    sentence.isComplete &&
    !sentence.isQuestion &&
    sentence.wordCount >= MIN_WORD_COUNT &&
    sentence.wordCount <= MAX_WORD_COUNT &&
    !isAside(sentence) &&
    countTermsOutside(sentence, 'agreement', 'smallTalk') >= MIN_TERM_COUNT
  )
}

function getCueDensity(sentence: Sentence, cue: Cue): number {
  return listMatches(sentence, cue).length / sentence.wordCount
}

/** Sums, over the terms of `sentence`, the share of the meeting between first and last mention. */
function sumTermSpread(
  { termIndex, sentences }: Transcript,
  sentence: Sentence
): number {
  let spread = 0
  for (const term of sentence.terms) {
    const indices = termIndex.get(term) ?? [0]
    spread += (indices[indices.length - 1] - indices[0]) / sentences.length
  }
  return spread
}

export function findKeyPointCandidate(
  transcript: Transcript,
  index: number
): Candidate | null {
  const sentence = transcript.sentences[index]
  if (!isReadableAlone(sentence)) return null
  // Without the reply, a rejected proposal would read as the outcome.
  if (
    hasCue(sentence, 'proposal', 'directive', 'commitment') &&
    getReaction(transcript, index) === 'rejected'
  )
    return null

  const { wordCount } = sentence
  return {
    index,
    isExplicit: false,
    features: {
      termSalience: sumTermSalience(transcript, index) / wordCount,
      pairSalience: sumPairSalience(transcript, index) / wordCount,
      termSpread: sumTermSpread(transcript, sentence) / wordCount,
      length: Math.log(wordCount),
      determiners: getCueDensity(sentence, 'determiner'),
      personalPronouns: getCueDensity(sentence, 'personalPronoun'),
      anaphors: getCueDensity(sentence, 'anaphor'),
      outcome: hasCue(
        sentence,
        'requirement',
        'preference',
        'decision',
        'choiceVerb'
      ),
      numbers: getCueDensity(sentence, 'number'),
      openingProximity: Math.exp(
        -transcript.wordOffsets[index] / OPENING_WORD_COUNT
      ),
      position: getRelativePosition(transcript, index),
    },
  }
}
