import { countSharedTerms, isInsideCue } from '../transcript/sentenceQueries'
import type { Sentence, Transcript } from '../transcript/types'
import type { Candidate, Quotation, ScoredCandidate } from './types'

/** Also bounds the pairwise search for repeats. */
const MAX_ITEM_COUNT = 60
const MAX_ITEM_WORD_COUNT = 45
const MIN_REPEATED_TERM_SHARE = 0.75

export function listSentenceIndices({
  index,
  contextIndices = [],
}: Quotation): number[] {
  return [index, ...contextIndices].sort((first, second) => first - second)
}

export function omitCandidates(
  candidates: ScoredCandidate[],
  omitted: Quotation[]
): ScoredCandidate[] {
  const omittedIndices = new Set(omitted.flatMap(listSentenceIndices))
  return candidates.filter(({ index }) => !omittedIndices.has(index))
}

/** Whether `sentence` adds few terms to `original`, and no name, number or date. */
export function isRepeat(sentence: Sentence, original: Sentence): boolean {
  const sharedCount = countSharedTerms(sentence, original)
  if (sharedCount <= MIN_REPEATED_TERM_SHARE * sentence.terms.size) return false
  return sentence.words.every(
    ({ symbol, term }, index) =>
      !term ||
      original.terms.has(term) ||
      (symbol !== '@name' &&
        !isInsideCue(sentence, index, 'number', 'deadline'))
  )
}

function countQuotedTerms(
  { sentences }: Transcript,
  candidate: Candidate
): number {
  // Each sentence counts too, because a reply such as "I will" has no term.
  return listSentenceIndices(candidate).reduce(
    (sum, index) => sum + 1 + sentences[index].terms.size,
    0
  )
}

/** The best `MAX_ITEM_COUNT` readable `candidates`, with the most terms first. */
function rankCandidates(
  transcript: Transcript,
  candidates: ScoredCandidate[]
): Candidate[] {
  const { sentences } = transcript
  return candidates
    .filter(
      ({ index }) =>
        sentences[index].isComplete &&
        sentences[index].wordCount <= MAX_ITEM_WORD_COUNT
    )
    .sort(
      (first, second) =>
        Number(second.isExplicit) - Number(first.isExplicit) ||
        second.score - first.score
    )
    .slice(0, MAX_ITEM_COUNT)
    .sort(
      (first, second) =>
        countQuotedTerms(transcript, second) -
        countQuotedTerms(transcript, first)
    )
}

/** The readable `candidates`, each stated once and in its fullest form. */
export function selectItems(
  transcript: Transcript,
  candidates: ScoredCandidate[]
): Candidate[] {
  const { sentences } = transcript
  const quotedIndices = new Set<number>()
  const selected: Candidate[] = []
  for (const candidate of rankCandidates(transcript, candidates)) {
    const indices = listSentenceIndices(candidate)
    if (indices.some((index) => quotedIndices.has(index))) continue
    const quotedSentences = [...quotedIndices].map((index) => sentences[index])
    const isRepeated = indices.every((index) =>
      quotedSentences.some((quoted) => isRepeat(sentences[index], quoted))
    )
    if (isRepeated) continue

    selected.push(candidate)
    for (const index of indices) quotedIndices.add(index)
  }
  return selected
}
