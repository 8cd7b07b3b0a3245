import { hasCue, startsWithCue } from '../transcript/sentenceQueries'
import type { Sentence, Transcript } from '../transcript/types'
import { isRepeat, listSentenceIndices } from './selectItems'
import type { Candidate, ScoredCandidate } from './types'

/** Summary and key points take a minute to read, and a little more for a long meeting. */
const BASE_WORD_BUDGET = 150
const WORD_BUDGET_PER_SPOKEN_WORD = 1 / 150
const MAX_TRANSCRIPT_SHARE = 0.7
/** Bounds the greedy selection, whose time is quadratic in it. */
const POOL_SIZE = 60
const MIN_POOL_SIZE = 20
const MIN_CLEAR_TERM_COUNT = 3
/** The share of its score that a sentence loses when all of its terms are covered. */
const REDUNDANCY_PENALTY = 0.35
const MIN_NEW_TERM_SHARE = 0.3

/** A long meeting has enough such sentences to leave out the others. */
function isClearStatement(sentence: Sentence): boolean {
  return (
    sentence.isFluent &&
    sentence.terms.size >= MIN_CLEAR_TERM_COUNT &&
    !hasCue(sentence, 'hedge') &&
    !startsWithCue(sentence, 'condition')
  )
}

function createPool(
  { sentences }: Transcript,
  candidates: ScoredCandidate[],
  listedItems: Candidate[]
): ScoredCandidate[] {
  const listedSentences = listedItems
    .flatMap(listSentenceIndices)
    .map((index) => sentences[index])
  const clearCandidates = candidates.filter(({ index }) =>
    isClearStatement(sentences[index])
  )
  return (
    clearCandidates.length >= MIN_POOL_SIZE ? clearCandidates : [...candidates]
  )
    .sort((first, second) => second.score - first.score)
    .slice(0, POOL_SIZE)
    .filter(
      ({ index }) =>
        !listedSentences.some((listed) => isRepeat(sentences[index], listed))
    )
}

/** The best sentences that repeat neither each other nor `listedItems`, best first. */
export function selectKeyPoints(
  transcript: Transcript,
  candidates: ScoredCandidate[],
  listedItems: Candidate[]
): Candidate[] {
  const { sentences, wordCount } = transcript
  const coveredTerms = new Set<string>()
  const getNewTermShare = ({ index }: Candidate): number => {
    const { terms } = sentences[index]
    return (
      [...terms].filter((term) => !coveredTerms.has(term)).length / terms.size
    )
  }
  const getGain = (candidate: ScoredCandidate): number =>
    candidate.score *
    (1 - REDUNDANCY_PENALTY * (1 - getNewTermShare(candidate)))

  const selected: Candidate[] = []
  let pool = createPool(transcript, candidates, listedItems)
  let wordBudget = Math.min(
    MAX_TRANSCRIPT_SHARE * wordCount,
    BASE_WORD_BUDGET + WORD_BUDGET_PER_SPOKEN_WORD * wordCount
  )
  while (pool.length > 0 && wordBudget > 0) {
    const best = pool.reduce((first, second) =>
      getGain(second) > getGain(first) ? second : first
    )
    selected.push(best)
    wordBudget -= sentences[best.index].wordCount
    for (const term of sentences[best.index].terms) coveredTerms.add(term)
    pool = pool.filter(
      (candidate) => getNewTermShare(candidate) >= MIN_NEW_TERM_SHARE
    )
  }
  return selected
}
