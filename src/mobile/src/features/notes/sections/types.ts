import type { Transcript } from '../transcript/types'

/** The sentences of one item. */
export interface Quotation {
  /** The index in `Transcript.sentences`. */
  index: number
  /** The sentences that the item also quotes, such as the request before "I'll do it". */
  contextIndices?: number[]
}

/** A sentence that can become an item of a section. */
export interface Candidate extends Quotation {
  /** Whether its wording alone qualifies it, whatever its score. */
  isExplicit: boolean
  features: Features
}

export type Features = Record<string, number | boolean>

/** A logistic regression's weight for each feature, and its `bias`. */
export type Weights = Record<string, number>

export type SectionWeights = Record<
  'keyPoints' | 'decisions' | 'actionItems',
  Weights
>

export interface ScoredCandidate extends Candidate {
  /** From 0 to 1. */
  score: number
}

export type CandidateFinder = (
  transcript: Transcript,
  index: number
) => Candidate | null
