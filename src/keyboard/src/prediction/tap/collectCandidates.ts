import { Beam } from '../Beam'
import type { Candidate } from '../candidates'
import { hasCapital } from '../letterCase'
import { NO_NODE, NO_WORD, ROOT } from '../lexicon/trie'
import { getOmissionCosts } from './editCosts'
import { SEARCH, type Segment, type TapSearch } from './TapSearch'

export const COLLECT = {
  margin: 10,
  count: 8,
  prefixCount: 5,
  prefixMargin: 6,
  completion: 1,
}

interface ScoredWord {
  node: number
  segment: Segment
  score: number
}

/** The words that the taps may spell in full. */
export function collectWholeWords(search: TapSearch): Candidate[] {
  const { symbols, descendantCounts, wordCosts, bestCosts } = search.source.trie
  const beam = new Beam<ScoredWord>(COLLECT.margin)

  function visitNode(node: number, segment: Segment, cost: number): void {
    if (wordCosts[node] !== NO_WORD) addWord(beam, node, segment, cost)
    const omissionCosts = getOmissionCosts(symbols[node])
    const last = node + descendantCounts[node]
    for (
      let child = node + 1;
      child <= last;
      child += descendantCounts[child] + 1
    ) {
      const childCost = cost + omissionCosts[symbols[child]]
      const score = childCost + bestCosts[child] * SEARCH.lookahead
      if (score < beam.scoreLimit && score < searchLimit)
        visitNode(child, segment, childCost)
    }
  }

  const hypotheses = search.getHypotheses()
  const searchLimit = hypotheses[0].score + SEARCH.margin
  for (const { node, segment, cost, score } of hypotheses) {
    if (score < beam.scoreLimit) visitNode(node, segment, cost)
  }
  return spellWords(search, beam)
}

/** The words that the taps may be the start of. With no taps, the likeliest next words. */
export function collectCompletions(search: TapSearch): Candidate[] {
  const beam = new Beam<ScoredWord>(COLLECT.margin)
  const prefixes = search.getHypotheses().slice(0, COLLECT.prefixCount)
  for (const { node, segment, cost, score } of prefixes) {
    if (score > prefixes[0].score + COLLECT.prefixMargin) break
    if (node === ROOT ? cost > 0 : segment.firstWordNode !== NO_NODE) continue
    for (const completion of new Set(segment.source.findCompletions(node))) {
      addWord(beam, completion, segment, cost + COLLECT.completion)
    }
  }
  return spellWords(search, beam)
}

function addWord(
  beam: Beam<ScoredWord>,
  node: number,
  segment: Segment,
  cost: number
): void {
  if (segment.source.isOffensive(node)) return
  beam.addEntry(segment.stateOffset + node, {
    node,
    segment,
    score: cost + segment.source.getCost(node),
  })
}

function spellWords(
  { source }: TapSearch,
  beam: Beam<ScoredWord>
): Candidate[] {
  return beam
    .getBestEntries(COLLECT.count)
    .map(({ node, segment: { firstWordNode }, score }) => {
      const spelling = source.getSpelling(node)
      return {
        spelling:
          firstWordNode === NO_NODE
            ? spelling
            : joinWords(
                source.getSpelling(firstWordNode),
                spelling,
                source.hasCompoundNouns
              ),
        cost: score,
      }
    })
}

function joinWords(
  first: string,
  second: string,
  hasCompoundNouns: boolean
): string {
  const isCompound = hasCompoundNouns && hasCapital(first) && hasCapital(second)
  return isCompound ? first + second.toLowerCase() : `${first} ${second}`
}
