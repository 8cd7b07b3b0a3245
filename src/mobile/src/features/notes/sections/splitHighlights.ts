import { countTermsOutside, hasCue } from '../transcript/sentenceQueries'
import type { Transcript } from '../transcript/types'
import { isShortCall } from './sentenceStatistics'
import type { Candidate, Quotation } from './types'

const MAX_SUMMARY_SENTENCE_COUNT = 3
/** A transcript without any highlight is very short or unpunctuated, so the search covers only its start. */
const FALLBACK_SENTENCE_COUNT = 20
const MIN_FALLBACK_TERM_COUNT = 2

/** The sentence with the most terms, even if another section lists it. */
function findFallbackSummary(
  { sentences }: Transcript,
  omitted: Quotation[]
): Candidate[] {
  const termCounts = sentences
    .slice(0, FALLBACK_SENTENCE_COUNT)
    .map((sentence, index) =>
      omitted.some((item) => item.index === index)
        ? 0
        : countTermsOutside(sentence, 'smallTalk')
    )
  const index = termCounts.indexOf(
    Math.max(MIN_FALLBACK_TERM_COUNT, ...termCounts)
  )
  return index < 0 ? [] : [{ index, isExplicit: false, features: {} }]
}

/** The summary takes the best of `highlights`, first those that announce the subject, and wishes last. */
export function splitHighlights(
  transcript: Transcript,
  highlights: Candidate[],
  omitted: Quotation[]
): { summary: Candidate[]; keyPoints: Candidate[] } {
  if (highlights.length === 0)
    return { summary: findFallbackSummary(transcript, omitted), keyPoints: [] }

  const getPriority = ({ index }: Candidate): number =>
    Number(hasCue(transcript.sentences[index], 'overview')) -
    Number(hasCue(transcript.sentences[index], 'wish', 'preference'))
  const ordered = [...highlights]
  // A short call repeats too few terms to rank by, and states its subject first.
  if (isShortCall(transcript))
    ordered.sort((first, second) => first.index - second.index)
  ordered.sort((first, second) => getPriority(second) - getPriority(first))
  const summaryCount = Math.min(
    MAX_SUMMARY_SENTENCE_COUNT,
    Math.ceil(highlights.length / 3)
  )
  return {
    summary: ordered.slice(0, summaryCount),
    keyPoints: ordered.slice(summaryCount),
  }
}
