import { mapInBatches } from '../mapInBatches'
import { hasCue, listTermsOutside } from '../transcript/sentenceQueries'
import type { Transcript } from '../transcript/types'
import { getReaction, INITIATIVE_CUES } from './dialogue'
import { isRepeat } from './selectItems'
import {
  contradictsSentence,
  dropsOption,
  exchangesPart,
  hasConflictingValue,
  listDroppedTerms,
  listSubjectTerms,
} from './sentenceConflicts'
import type { Candidate } from './types'

/** Bounds the search for later mentions, which keeps the time linear. */
const MAX_MENTION_COUNT = 10
/** Each item is compared with dozens of sentences, so a batch holds few. */
const ITEM_BATCH_SIZE = 10
/** Within about one minute, a reversal need not repeat its subject. */
const NEARBY_SENTENCE_COUNT = 12

/** The sentence at `laterIndex` replaces or cancels the item at `index`. */
export interface Reversal {
  index: number
  laterIndex: number
}

/** "Let's ship on Monday instead", or the same after "Change of plan." */
function announcesReversal({ sentences }: Transcript, index: number): boolean {
  const previous = sentences[index - 1]
  return (
    hasCue(sentences[index], 'reversal') ||
    (hasCue(previous, 'reversal') &&
      listTermsOutside(previous, 'reversal').length === 0)
  )
}

/** Whether a plain statement, such as "The workshop is cancelled", reverses an item. */
function isReversedByStatement(
  transcript: Transcript,
  { index, laterIndex }: Reversal
): boolean {
  const earlier = transcript.sentences[index]
  const later = transcript.sentences[laterIndex]
  const isReversal = hasCue(later, 'cancellation')
    ? contradictsSentence(later, earlier)
    : announcesReversal(transcript, laterIndex) &&
      hasConflictingValue(later, earlier) &&
      exchangesPart(later, earlier)
  return (
    isReversal &&
    !later.isQuestion &&
    !hasCue(later, 'hedge', 'condition', 'wish', ...INITIATIVE_CUES) &&
    getReaction(transcript, laterIndex) !== 'rejected'
  )
}

function isReversedByItem(
  transcript: Transcript,
  { index, laterIndex }: Reversal
): boolean {
  const earlier = transcript.sentences[index]
  const later = transcript.sentences[laterIndex]
  if (listDroppedTerms(later).length > 0) return dropsOption(later, earlier)
  if (announcesReversal(transcript, laterIndex))
    return exchangesPart(later, earlier)
  // Two tasks can differ in only a date or a number, as two doses do.
  return (
    hasCue(later, 'decision', 'choice', 'directive') &&
    contradictsSentence(later, earlier)
  )
}

/** The later sentences that share a term with the one at `index`, or follow it before the next initiative. */
function listRelatedIndices(
  { sentences, termIndex }: Transcript,
  index: number
): number[] {
  const indices = listSubjectTerms(sentences[index]).flatMap(
    (term) => termIndex.get(term)?.slice(-MAX_MENTION_COUNT) ?? []
  )
  const nextSentences = sentences.slice(
    index + 1,
    index + 1 + NEARBY_SENTENCE_COUNT
  )
  for (const [offset, next] of nextSentences.entries()) {
    indices.push(index + 1 + offset)
    if (hasCue(next, 'plan', ...INITIATIVE_CUES)) break
  }
  return [...new Set(indices)].filter((laterIndex) => laterIndex > index)
}

/** One sentence reverses only the last item that it fits, and the repeats of that item. */
function keepLatestItems(
  { sentences }: Transcript,
  reversals: Reversal[]
): Reversal[] {
  const latestIndices = new Map(
    reversals.map(({ laterIndex, index }) => [laterIndex, index])
  )
  return reversals.filter(({ laterIndex, index }) =>
    isRepeat(
      sentences[index],
      sentences[latestIndices.get(laterIndex) ?? index]
    )
  )
}

/** The `candidates` of one section that a later explicit candidate or a statement reverses. */
export async function findReversals(
  transcript: Transcript,
  candidates: Candidate[]
): Promise<Reversal[]> {
  const explicitIndices = new Set(
    candidates.filter(({ isExplicit }) => isExplicit).map(({ index }) => index)
  )
  const isReversal = (reversal: Reversal): boolean =>
    explicitIndices.has(reversal.laterIndex)
      ? isReversedByItem(transcript, reversal)
      : isReversedByStatement(transcript, reversal)
  const reversals = await mapInBatches(
    candidates,
    ({ index }) =>
      listRelatedIndices(transcript, index)
        .map((laterIndex) => ({ index, laterIndex }))
        .find(isReversal),
    ITEM_BATCH_SIZE
  )
  return keepLatestItems(
    transcript,
    reversals.filter((reversal) => reversal !== undefined)
  )
}
