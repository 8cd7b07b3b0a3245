import { Beam } from '../Beam'
import type { Candidate } from '../candidates'
import type { KeyMap } from '../keyMap'
import { COST_STEP, NO_WORD, ROOT } from '../lexicon/trie'
import type { GlideInput } from '../types'
import type { WordSource } from '../wordSource'
import { GLIDE, GlideModel, type KeyVisit } from './GlideModel'
import { samplePath } from './glidePath'

export const GLIDE_SEARCH = {
  width: 40,
  margin: 14,
  lookahead: 0.8 * COST_STEP,
  count: 12,
  unigram: 0,
}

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
  private readonly words = new Beam<{ node: number; score: number }>(
    GLIDE_SEARCH.margin
  )

  constructor(
    private readonly source: WordSource,
    private readonly model: GlideModel
  ) {
    this.beams = model.samples.map(() => new Beam(GLIDE_SEARCH.margin))
  }

  findWords(): Candidate[] {
    const { source, beams } = this
    this.addFirstLetters()
    for (const beam of beams.slice(0, -1)) {
      for (const hypothesis of beam.getBestEntries(
        GLIDE_SEARCH.width * source.searchShare
      )) {
        this.addNextLetters(
          hypothesis,
          hypothesis.visit.sampleIndex + 1,
          beams.length - 1
        )
      }
    }
    return this.words
      .getBestEntries(GLIDE_SEARCH.count)
      .map(({ node, score }) => ({
        spelling: source.getSpelling(node),
        cost: score,
      }))
  }

  private addFirstLetters(): void {
    const { symbols, descendantCounts } = this.source.trie
    for (
      let node = ROOT + 1;
      node <= descendantCounts[ROOT];
      node += descendantCounts[node] + 1
    ) {
      const visit = this.model.visits[symbols[node]]?.[0]
      if (visit?.sampleIndex === 0) this.addHypothesis(node, visit, visit.cost)
    }
  }

  /** Extends the hypothesis by each letter that is visited within the given range of samples. */
  private addNextLetters(
    { node, visit, cost }: Hypothesis,
    firstSample: number,
    lastSample: number
  ): void {
    const { symbols, descendantCounts } = this.source.trie
    const last = node + descendantCounts[node]
    for (
      let child = node + 1;
      child <= last;
      child += descendantCounts[child] + 1
    ) {
      const visits = this.model.visits[symbols[child]]
      if (visits === undefined) {
        if (firstSample === visit.sampleIndex)
          this.addHypothesis(child, visit, cost + GLIDE.keyless)
        continue
      }
      for (let index = 0; index < visits.length; index++) {
        const next = visits[index]
        if (next.sampleIndex < firstSample) continue
        if (next.sampleIndex > lastSample) break
        const moveCost =
          next === visit
            ? GLIDE.repeatedKey
            : (visit.moveCosts[next.id] ??= this.model.getMoveCost(visit, next))
        this.addHypothesis(child, next, cost + moveCost)
      }
    }
  }

  private addHypothesis(node: number, visit: KeyVisit, cost: number): void {
    const { source, beams } = this
    const { sampleIndex } = visit
    const score = cost + source.trie.bestCosts[node] * GLIDE_SEARCH.lookahead
    const beam = beams[sampleIndex]
    if (score >= beam.scoreLimit) return

    const hypothesis = { node, visit, cost, score }
    beam.addEntry(node, hypothesis)
    // A hypothesis that has explained less of the path must not cost more.
    for (
      let index = sampleIndex - 1;
      index >= 0 && beams[index].scoreLimit > beam.scoreLimit;
      index--
    ) {
      beams[index].scoreLimit = beam.scoreLimit
    }
    if (
      sampleIndex === beams.length - 1 &&
      source.trie.wordCosts[node] !== NO_WORD &&
      !source.isOffensive(node)
    ) {
      this.words.addEntry(node, {
        node,
        score:
          cost +
          source.getCost(node) +
          GLIDE_SEARCH.unigram * source.trie.wordCosts[node] * COST_STEP,
      })
    }
    this.addNextLetters(hypothesis, sampleIndex, sampleIndex)
  }
}
