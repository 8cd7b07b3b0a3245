import { countSharedTerms, isInsideCue } from '../transcript/sentenceQueries'
import type { Sentence, Transcript } from '../transcript/types'
import type { Candidate, ScoredCandidate } from './types'

/** Also bounds the pairwise search for repeats. */
const MAX_ITEM_COUNT = 60
const MAX_ITEM_WORD_COUNT = 45
const MIN_REPEATED_TERM_SHARE = 0.75

export function listSentenceIndices({
  index,
  contextIndices = [],
}: Candidate): number[] {
  return [index, ...contextIndices].sort((first, second) => first - second)
}

export function omitCandidates(
  candidates: ScoredCandidate[],
  omitted: Candidate[]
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

/** The candidates that are explicit or reach `minScore`, each stated once and in its fullest form. */
export function selectItems(
  { sentences }: Transcript,
  candidates: ScoredCandidate[],
  minScore: number
): Candidate[] {
  const qualified = candidates
    .filter(({ isExplicit, score }) => isExplicit || score >= minScore)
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
        sentences[second.index].terms.size - sentences[first.index].terms.size
    )
  const quotedIndices = new Set<number>()
  const selected: Candidate[] = []
  const hasContext = ({ contextIndices = [] }: Candidate): boolean =>
    contextIndices.length > 0

  for (const candidate of [
    ...qualified.filter(hasContext),
    ...qualified.filter((other) => !hasContext(other)),
  ]) {
    const indices = listSentenceIndices(candidate)
    if (indices.some((index) => quotedIndices.has(index))) continue
    const quotedSentences = [...quotedIndices].map((index) => sentences[index])
    if (
      indices.every((index) =>
        quotedSentences.some((quoted) => isRepeat(sentences[index], quoted))
      )
    )
      continue
    selected.push(candidate)
    for (const index of indices) quotedIndices.add(index)
  }
  return selected
}
