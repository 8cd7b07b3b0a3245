import { formatItems, joinSentences } from './formatNotes'
import { findKeyPointCandidate } from './sections/keyPoints'
import { findQuestionCandidate } from './sections/openQuestions'
import { scoreCandidates } from './sections/scoreCandidates'
import { omitCandidates, selectItems } from './sections/selectItems'
import { selectKeyPoints } from './sections/selectKeyPoints'
import { selectOutcomes } from './sections/selectOutcomes'
import { splitHighlights } from './sections/splitHighlights'
import type { SectionWeights } from './sections/types'
import FITTED_WEIGHTS from './sections/weights.json'
import { analyzeTranscript } from './transcript/analyzeTranscript'
import type { Notes, NotesInput } from './types'

/**
 * Makes meeting notes out of a transcript's own sentences.
 * Yields to the event loop as it works.
 */
export async function extractNotes(
  input: NotesInput,
  weights: SectionWeights = FITTED_WEIGHTS
): Promise<Notes> {
  const transcript = await analyzeTranscript(input)
  const { decisions, actionItems, reversed } = await selectOutcomes(
    transcript,
    weights
  )
  const openQuestions = selectItems(
    transcript,
    await scoreCandidates(transcript, findQuestionCandidate)
  )

  const keyPointCandidates = await scoreCandidates(
    transcript,
    findKeyPointCandidate,
    weights.keyPoints
  )
  const highlights = selectKeyPoints(
    transcript,
    omitCandidates(keyPointCandidates, reversed),
    [...decisions, ...actionItems, ...openQuestions]
  )
  const { summary, keyPoints } = splitHighlights(
    transcript,
    highlights,
    reversed
  )
  return {
    summary: joinSentences(formatItems(transcript, summary)),
    keyPoints: formatItems(transcript, keyPoints),
    decisions: formatItems(transcript, decisions),
    actionItems: formatItems(transcript, actionItems),
    openQuestions: formatItems(transcript, openQuestions),
  }
}
