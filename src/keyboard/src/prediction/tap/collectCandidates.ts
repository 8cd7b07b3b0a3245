import { Beam } from '../Beam'
import type { Candidate } from '../candidates'
import { hasCapital } from '../../utils/letterCase'
import { findHomophones } from '../lexicon/homophones'
import type { LexiconSource } from '../lexicon/LexiconSource'
import { NO_NODE, NO_WORD, ROOT, findWord } from '../lexicon/trie'
import { LOOKAHEAD_WEIGHT } from '../wordSource'
import { getMismatchDegree, getOmissionCosts } from './editCosts'
import { CONTEXT_WEIGHT, EDIT_COSTS } from './parameters'
import { BEAM_MARGIN, type Segment, type TapSearch } from './TapSearch'
import type { Tap } from './touchModel'

/** From each source. Case costs reorder them, so this is more than the bar shows. */
const CANDIDATE_COUNT = 8
/** A word that costs this much more than the best one is no useful suggestion. */
const WORD_MARGIN = 8
/** Only the best few readings of a prefix have a completion that can reach the bar. */
const PREFIX_COUNT = 4
const PREFIX_MARGIN = 5

export interface Reading extends Candidate {
  isOffensive: boolean
  nameRarity: number
}

interface ScoredWord {
  node: number
  segment: Segment
  score: number
}

/** The words that the taps may spell in full, perhaps with their last letters omitted. */
export function collectWholeWords(search: TapSearch, lastTap: Tap): Reading[] {
  const { symbols, descendantCounts, wordCosts, bestCosts } = search.source.trie
  const hypotheses = search.getHypotheses()
  const words = new Beam<ScoredWord>(WORD_MARGIN)
  let scoreLimit = Infinity

  function visitNode(node: number, segment: Segment, cost: number): void {
    const score = cost + bestCosts[node] * LOOKAHEAD_WEIGHT
    if (score >= scoreLimit) return
    if (
      wordCosts[node] !== NO_WORD &&
      cost + wordCosts[node] * LOOKAHEAD_WEIGHT < scoreLimit
    )
      addWord(
        words,
        node,
        segment,
        cost + segment.source.getCost(node, CONTEXT_WEIGHT)
      )
    const omissionCosts = getOmissionCosts(symbols[node])
    const last = node + descendantCounts[node]
    for (
      let child = node + 1;
      child <= last;
      child += descendantCounts[child] + 1
    ) {
      const omissionCost = omissionCosts[symbols[child]]
      if (score + omissionCost < scoreLimit)
        visitNode(child, segment, cost + omissionCost)
    }
  }

  for (const { node, segment, cost } of hypotheses) {
    scoreLimit = Math.min(words.scoreLimit, hypotheses[0].score + BEAM_MARGIN)
    const endCost =
      EDIT_COSTS.wrongLastLetter *
      getMismatchDegree(lastTap.costs[symbols[node]])
    visitNode(node, segment, cost + endCost)
  }
  return spellWords(search, words)
}

/** The words that sound like `typedWord`, whose touches cost `touchCost`. */
export function collectHomophones(
  source: LexiconSource,
  typedWord: string,
  touchCost: number
): Candidate[] {
  return findHomophones(source.trie, findWord(source.trie, typedWord))
    .filter((node) => !source.isOffensive(node))
    .map((node) => ({
      spelling: source.getSpelling(node),
      cost:
        touchCost + EDIT_COSTS.homophone + source.getCost(node, CONTEXT_WEIGHT),
    }))
}

/** The words that the taps may be the start of. With no taps, the likeliest next words. */
export function collectCompletions(search: TapSearch): Candidate[] {
  const words = new Beam<ScoredWord>(Infinity)
  const prefixes = search.getHypotheses().slice(0, PREFIX_COUNT)
  for (const { node, segment, cost, score } of prefixes) {
    if (score > prefixes[0].score + PREFIX_MARGIN) break
    const ignoresEveryTap = node === ROOT && cost > 0
    if (ignoresEveryTap || segment.firstWordNode !== NO_NODE) continue
    for (const completion of new Set(segment.source.findCompletions(node))) {
      if (!segment.source.isOffensive(completion))
        addWord(
          words,
          completion,
          segment,
          cost + segment.source.getCost(completion)
        )
    }
  }
  return spellWords(search, words)
}

function addWord(
  words: Beam<ScoredWord>,
  node: number,
  segment: Segment,
  cost: number
): void {
  words.addEntry(segment.stateOffset + node, {
    node,
    segment,
    score: cost + segment.deferredCost,
  })
}

function spellWords({ source }: TapSearch, words: Beam<ScoredWord>): Reading[] {
  return words
    .getBestEntries(CANDIDATE_COUNT)
    .map(({ node, segment: { firstWordNode }, score }) => {
      const lastWord = source.getSpelling(node)
      const spelling =
        firstWordNode === NO_NODE
          ? lastWord
          : joinWords(
              source.getSpelling(firstWordNode),
              lastWord,
              source.hasCompoundNouns
            )
      return {
        spelling,
        cost: score,
        isOffensive: source.isOffensive(node),
        nameRarity: source.getNameRarity(node),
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
