import { Beam } from '../Beam'
import type { Candidate } from '../candidates'
import type { KeyMap } from '../keyMap'
import { NO_WORD, ROOT } from '../lexicon/trie'
import type { GlideInput } from '../types'
import { LOOKAHEAD_WEIGHT, type WordSource } from '../wordSource'
import { GlideModel, type KeyVisit } from './GlideModel'
import { samplePath } from './glidePath'

/** A beam four times as wide decodes one more word in a thousand. */
const BEAM_WIDTH = 40
const BEAM_MARGIN = 15
const CANDIDATE_COUNT = 8

/** A reading of the path up to `visit` as the prefix at `node`. */
interface Hypothesis {
  node: number
  visit: KeyVisit
  cost: number
  score: number
}

export function decodeGlidePath(
  points: GlideInput['points'],
  sources: WordSource[],
  keyMap: KeyMap
): Candidate[] {
  const samples = samplePath(points)
  if (samples.length === 0) return []
  const model = new GlideModel(samples, keyMap)
  return sources.flatMap((source) => new GlideSearch(source, model).findWords())
}

/** A beam search of one source's trie, with one beam for each sample of the path. */
class GlideSearch {
  private readonly beams: Beam<Hypothesis>[]
  private readonly words = new Beam<{ node: number; score: number }>(Infinity)

  constructor(
    private readonly source: WordSource,
    private readonly model: GlideModel
  ) {
    this.beams = model.samples.map(() => new Beam(BEAM_MARGIN))
  }

  findWords(): Candidate[] {
    const { source } = this
    this.addFirstLetters()
    for (const beam of this.beams) {
      for (const { node, visit, cost } of beam.getBestEntries(
        BEAM_WIDTH * source.searchShare
      )) {
        this.addNextLetters(node, visit, cost)
      }
    }
    return this.words
      .getBestEntries(CANDIDATE_COUNT)
      .map(({ node, score }) => ({
        spelling: source.getSpelling(node),
        cost: score,
      }))
  }

  private addFirstLetters(): void {
    const { symbols, descendantCounts, bestCosts } = this.source.trie
    for (
      let node = ROOT + 1;
      node <= descendantCounts[ROOT];
      node += descendantCounts[node] + 1
    ) {
      const visit = this.model.getFirstVisit(symbols[node])
      if (!visit) continue
      const cost = visit.aimCost
      this.addHypothesis({
        node,
        visit,
        cost,
        score: cost + bestCosts[node] * LOOKAHEAD_WEIGHT,
      })
    }
  }

  private addNextLetters(
    parent: number,
    from: KeyVisit,
    parentCost: number
  ): void {
    const { symbols, descendantCounts, bestCosts } = this.source.trie
    const { beams } = this
    const last = parent + descendantCounts[parent]
    for (
      let node = parent + 1;
      node <= last;
      node += descendantCounts[node] + 1
    ) {
      const symbol = symbols[node]
      const moves = (from.moves[symbol] ??= this.model.findMoves(from, symbol))
      for (let index = 0; index < moves.length; index++) {
        const { visit, cost: moveCost } = moves[index]
        const cost = parentCost + moveCost
        const score = cost + bestCosts[node] * LOOKAHEAD_WEIGHT
        if (score >= beams[visit.sampleIndex].scoreLimit) continue
        this.addHypothesis({ node, visit, cost, score })
        // The beam of this sample has been read already.
        if (visit.sampleIndex === from.sampleIndex)
          this.addNextLetters(node, visit, cost)
      }
    }
  }

  private addHypothesis(hypothesis: Hypothesis): void {
    const { source, beams } = this
    const {
      node,
      cost,
      visit: { sampleIndex },
    } = hypothesis
    const beam = beams[sampleIndex]
    beam.addEntry(node, hypothesis)
    // A hypothesis that explains less of the path must not cost more than this one allows.
    for (
      let index = sampleIndex - 1;
      index >= 0 && beams[index].scoreLimit > beam.scoreLimit;
      index--
    ) {
      beams[index].scoreLimit = beam.scoreLimit
    }
    const isWord =
      sampleIndex === beams.length - 1 &&
      source.trie.wordCosts[node] !== NO_WORD
    if (isWord && !source.isOffensive(node))
      this.words.addEntry(node, { node, score: cost + source.getCost(node) })
  }
}
