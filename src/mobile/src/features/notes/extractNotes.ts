import { formatItems, joinSentences } from './formatNotes'
import { mapInBatches } from './mapInBatches'
import { findActionCandidate } from './sections/actionItems'
import { findDecisionCandidate } from './sections/decisions'
import { findKeyPointCandidate } from './sections/keyPoints'
import { findQuestionCandidate } from './sections/openQuestions'
import { findReversals, type Reversal } from './sections/reversals'
import { computeProbability, isShortCall } from './sections/scoring'
import { omitCandidates, selectItems } from './sections/selectItems'
import { selectKeyPoints } from './sections/selectKeyPoints'
import { splitHighlights } from './sections/splitHighlights'
import type {
  CandidateFinder,
  ScoredCandidate,
  SectionWeights,
  Weights,
} from './sections/types'
import FITTED_WEIGHTS from './sections/weights.json'
import { analyzeTranscript } from './transcript/analyzeTranscript'
import type { Transcript } from './transcript/types'
import type { Notes, NotesInput } from './types'

/** Chosen by cross-validation: lower scores lengthen the lists and add under one point of F1. */
const MIN_ACTION_SCORE = 0.15
const MIN_DECISION_SCORE = 0.09

async function scoreCandidates(
  transcript: Transcript,
  findCandidate: CandidateFinder,
  weights: Weights = { bias: 0 }
): Promise<ScoredCandidate[]> {
  const candidates = await mapInBatches(
    transcript.sentences,
    (_sentence, index) => {
      const candidate = findCandidate(transcript, index)
      return (
        candidate && {
          ...candidate,
          score: computeProbability(candidate.features, weights),
        }
      )
    }
  )
  return candidates.filter((candidate) => candidate !== null)
}

/** The qualified `candidates`, in which the sentence that reverses a candidate replaces it. */
async function resolveCandidates(
  transcript: Transcript,
  candidates: ScoredCandidate[],
  minScore: number
): Promise<{ current: ScoredCandidate[]; reversed: Reversal[] }> {
  const qualified = candidates.filter(
    ({ isExplicit, score }) =>
      isExplicit || (score >= minScore && !isShortCall(transcript))
  )
  const reversed = await findReversals(transcript, qualified)
  const replacements = reversed.map(({ laterIndex }) => ({
    index: laterIndex,
    isExplicit: true,
    features: {},
    score: 1,
  }))
  const current = omitCandidates(
    [...qualified, ...omitCandidates(replacements, qualified)],
    reversed
  )
  return { current, reversed }
}

/**
 * Makes meeting notes out of a transcript's own sentences.
 * Yields to the event loop as it works.
 */
export async function extractNotes(
  input: NotesInput,
  weights: SectionWeights = FITTED_WEIGHTS
): Promise<Notes> {
  const transcript = await analyzeTranscript(input)
  const decisionCandidates = await resolveCandidates(
    transcript,
    await scoreCandidates(transcript, findDecisionCandidate, weights.decisions),
    MIN_DECISION_SCORE
  )
  const actionCandidates = await resolveCandidates(
    transcript,
    await scoreCandidates(transcript, findActionCandidate, weights.actionItems),
    MIN_ACTION_SCORE
  )
  const reversed = [
    ...decisionCandidates.reversed,
    ...actionCandidates.reversed,
  ]

  // A sentence that fits both sections is an action item unless it is an explicit decision.
  const explicitDecisions = decisionCandidates.current.filter(
    ({ isExplicit }) => isExplicit
  )
  const actionItems = selectItems(
    transcript,
    omitCandidates(actionCandidates.current, [
      ...explicitDecisions,
      ...reversed,
    ])
  )
  const decisions = selectItems(
    transcript,
    omitCandidates(decisionCandidates.current, actionItems)
  )
  const openQuestions = selectItems(
    transcript,
    await scoreCandidates(transcript, findQuestionCandidate)
  )

  const highlights = selectKeyPoints(
    transcript,
    omitCandidates(
      await scoreCandidates(
        transcript,
        findKeyPointCandidate,
        weights.keyPoints
      ),
      reversed
    ),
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
