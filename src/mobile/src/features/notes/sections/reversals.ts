import type { Cue } from '../languages/types'
import { mapInBatches } from '../mapInBatches'
import {
  hasCue,
  isInsideCue,
  listMatches,
  listTermsOutside,
} from '../transcript/sentenceQueries'
import type { Sentence, Transcript } from '../transcript/types'
import { findDecisionCandidate, listSubjectTerms } from './decisions'
import { isNegated } from './dialogue'
import type { Candidate } from './types'

/** Bounds the search for later mentions, which keeps the time linear. */
const MAX_MENTION_COUNT = 10
/** Within about two minutes, one shared term identifies the subject of a reversal. */
const NEARBY_SENTENCE_COUNT = 20
const MIN_SHARED_TERM_SHARE = 0.5
/** Each decision is compared with dozens of sentences, so a batch holds few. */
const DECISION_BATCH_SIZE = 10
const VALUE_CUES: Cue[] = ['deadline', 'number']

function listLaterMentions(transcript: Transcript, index: number): number[] {
  const indices = listSubjectTerms(transcript.sentences[index]).flatMap(
    (term) => transcript.termIndex.get(term)?.slice(-MAX_MENTION_COUNT) ?? []
  )
  return [...new Set(indices)].filter((laterIndex) => laterIndex > index)
}

function getSharedTermShare(terms: string[], other: Sentence): number {
  return terms.filter((term) => other.terms.has(term)).length / terms.length
}

function listValues(sentence: Sentence, cue: Cue): string[] {
  return sentence.words.flatMap(({ term }, index) =>
    term && isInsideCue(sentence, index, cue) ? term : []
  )
}

/** Whether both sentences name a date, or both a number, and each has one that the other lacks. */
function hasConflictingValue(first: Sentence, second: Sentence): boolean {
  return VALUE_CUES.some(
    (cue) =>
      listValues(first, cue).some((term) => !second.terms.has(term)) &&
      listValues(second, cue).some((term) => !first.terms.has(term))
  )
}

function isNegative(sentence: Sentence): boolean {
  const [cancellation] = listMatches(sentence, 'cancellation')
  return cancellation
    ? !isNegated(sentence, cancellation)
    : hasCue(sentence, 'negation')
}

/** Whether `later` has no subject beyond that of `earlier`, and another date, number or polarity. */
function contradictsDecision(later: Sentence, earlier: Sentence): boolean {
  const terms = listTermsOutside(
    later,
    'decision',
    'directive',
    'cancellation',
    ...VALUE_CUES
  )
  return (
    getSharedTermShare(terms, earlier) === 1 &&
    (isNegative(later) !== isNegative(earlier) ||
      hasConflictingValue(later, earlier))
  )
}

/** "Let's ship on Monday instead", or the same after "Change of plan." */
function announcesReversal(
  { sentences }: Transcript,
  laterIndex: number,
  index: number
): boolean {
  const later = sentences[laterIndex]
  const previous = sentences[laterIndex - 1]
  const isAnnounced =
    hasCue(later, 'reversal', 'retraction') ||
    (hasCue(previous, 'reversal') && listSubjectTerms(previous).length === 0)
  return (
    isAnnounced &&
    (laterIndex - index <= NEARBY_SENTENCE_COUNT ||
      getSharedTermShare(listSubjectTerms(sentences[index]), later) >=
        MIN_SHARED_TERM_SHARE)
  )
}

/** Whether a later decision replaces or cancels the one at `index`. */
function isReversed(transcript: Transcript, index: number): boolean {
  const { sentences } = transcript
  return listLaterMentions(transcript, index).some(
    (laterIndex) =>
      (announcesReversal(transcript, laterIndex, index) ||
        contradictsDecision(sentences[laterIndex], sentences[index])) &&
      findDecisionCandidate(transcript, laterIndex)?.isExplicit
  )
}

export async function listReversedDecisions(
  transcript: Transcript,
  decisions: Candidate[]
): Promise<Candidate[]> {
  const reversedFlags = await mapInBatches(
    decisions,
    ({ index }) => isReversed(transcript, index),
    DECISION_BATCH_SIZE
  )
  return decisions.filter((_decision, index) => reversedFlags[index])
}
