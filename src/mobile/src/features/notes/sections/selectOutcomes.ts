import type { Transcript } from '../transcript/types'
import { findActionCandidate } from './actionItems'
import { findDecisionCandidate } from './decisions'
import { findReversals, type Reversal } from './reversals'
import { scoreCandidates } from './scoreCandidates'
import { omitCandidates, selectItems } from './selectItems'
import { isShortCall } from './sentenceStatistics'
import type { Candidate, ScoredCandidate, SectionWeights } from './types'

/** Chosen by cross-validation: lower scores lengthen the lists and add under one point of F1. */
const MIN_ACTION_SCORE = 0.15
const MIN_DECISION_SCORE = 0.09

interface Outcomes {
  decisions: Candidate[]
  actionItems: Candidate[]
  /** The decisions and action items that a later sentence replaced. */
  reversed: Reversal[]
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

export async function selectOutcomes(
  transcript: Transcript,
  weights: SectionWeights
): Promise<Outcomes> {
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
  return { decisions, actionItems, reversed }
}
