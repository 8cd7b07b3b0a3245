import { mapInBatches } from '../mapInBatches'
import type { Transcript } from '../transcript/types'
import type {
  CandidateFinder,
  Features,
  ScoredCandidate,
  Weights,
} from './types'

export function computeProbability(
  features: Features,
  weights: Weights
): number {
  let logit = weights.bias
  for (const name in features) logit += weights[name] * Number(features[name])
  return 1 / (1 + Math.exp(-logit))
}

export async function scoreCandidates(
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
