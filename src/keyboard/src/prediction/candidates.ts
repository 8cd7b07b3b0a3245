import { compareCosts, mergeCosts } from './costs'

export interface Candidate {
  /** In dictionary case. */
  spelling: string
  cost: number
}

const MAXIMUM_CANDIDATE_COUNT = 5

/** Best first. A spelling that several sources propose gets the sum of their probabilities. */
export function rankCandidates(candidates: Candidate[]): Candidate[] {
  const costs = new Map<string, number>()
  for (const { spelling, cost } of candidates) {
    const previousCost = costs.get(spelling)
    costs.set(
      spelling,
      previousCost === undefined ? cost : mergeCosts(previousCost, cost)
    )
  }
  return Array.from(costs, ([spelling, cost]) => ({ spelling, cost })).sort(
    compareCosts
  )
}

/** The best spellings of `candidates`, without those that repeat a better one in another case. */
export function listSuggestions(candidates: Candidate[]): string[] {
  const spellings = new Map<string, string>()
  for (const { spelling } of rankCandidates(candidates)) {
    const key = spelling.toLowerCase()
    if (!spellings.has(key)) spellings.set(key, spelling)
    if (spellings.size === MAXIMUM_CANDIDATE_COUNT) break
  }
  return [...spellings.values()]
}
