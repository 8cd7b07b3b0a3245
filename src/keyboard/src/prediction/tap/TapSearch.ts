import { Beam } from '../Beam'
import { NO_NODE, NO_WORD, ROOT, findDescendant } from '../lexicon/trie'
import { LOOKAHEAD_WEIGHT, type WordSource } from '../wordSource'
import { getOmissionCosts } from './editCosts'
import { CONTEXT_WEIGHT, EDIT_COSTS } from './parameters'
import type { Tap } from './touchModel'

/** A beam twice as wide corrects hardly any more words. */
const BEAM_WIDTH = 52
export const BEAM_MARGIN = 12
/** How many of the best hypotheses may end their word at a missed space. */
const SPLIT_COUNT = 2
/**
 * This much of a first word's cost is added only when the second word ends. Hypotheses that
 * have paid for no word yet would otherwise crowd the second word out of the beam.
 */
const DEFERRED_COST = 3

/** The word that a hypothesis is in: the first, or a second one after a missed space. */
export interface Segment {
  source: WordSource
  /** The node of the first word, or `NO_NODE` in the first word itself. */
  firstWordNode: number
  /** Keeps the beam states of different segments apart. */
  stateOffset: number
  deferredCost: number
}

/** A reading of the taps so far as the prefix at `node`. */
export interface Hypothesis {
  node: number
  segment: Segment
  /** Of the touches and edits, and of the first word when this is a second one. */
  cost: number
  score: number
}

/** A beam search of one source's trie that advances by one tap at a time. */
export class TapSearch {
  /** `steps[i]` holds the hypotheses for the first i taps, best first. */
  private readonly steps: Hypothesis[][]
  private beam = new Beam<Hypothesis>(BEAM_MARGIN)
  private segmentCount = 1

  constructor(readonly source: WordSource) {
    const segment = {
      source,
      firstWordNode: NO_NODE,
      stateOffset: 0,
      deferredCost: 0,
    }
    this.steps = [[{ node: ROOT, segment, cost: 0, score: 0 }]]
  }

  /** For all taps but the last `excludedTapCount`. */
  getHypotheses(excludedTapCount = 0): Hypothesis[] {
    return this.steps[this.steps.length - 1 - excludedTapCount]
  }

  /** `taps` spell `typedWord`, and the first `unchangedCount` are those of the previous call. */
  setTaps(taps: Tap[], typedWord: string, unchangedCount: number): void {
    this.steps.length = unchangedCount + 1
    for (let index = unchangedCount; index < taps.length; index++) {
      this.addStep(taps[index], taps[index - 1], typedWord.slice(0, index + 1))
    }
  }

  private addStep(
    tap: Tap,
    previousTap: Tap | undefined,
    typedPrefix: string
  ): void {
    this.beam = new Beam(BEAM_MARGIN)
    for (const { node, segment, cost } of this.getHypotheses()) {
      this.addHypothesis(node, segment, cost + tap.extraCost)
      this.matchChildren(node, segment, cost, tap)
    }
    if (previousTap) {
      this.swapTaps(previousTap, tap)
      this.startSecondWords(tap)
    }
    this.applyRewrites(typedPrefix)
    this.steps.push(
      this.beam.getBestEntries(BEAM_WIDTH * this.source.searchShare)
    )
  }

  private addHypothesis(node: number, segment: Segment, cost: number): void {
    const score = cost + this.source.trie.bestCosts[node] * LOOKAHEAD_WEIGHT
    if (score < this.beam.scoreLimit) {
      this.beam.addEntry(segment.stateOffset + node, {
        node,
        segment,
        cost,
        score,
      })
    }
  }

  /** Reads the tap as the letter after `node`, or as a later one after omitted letters. */
  private matchChildren(
    node: number,
    segment: Segment,
    cost: number,
    tap: Tap
  ): void {
    const { symbols, descendantCounts, bestCosts } = this.source.trie
    const { beam } = this
    const tapCosts = tap.costs
    const omissionCosts = getOmissionCosts(symbols[node])
    const last = node + descendantCounts[node]
    for (
      let child = node + 1;
      child <= last;
      child += descendantCounts[child] + 1
    ) {
      const remainingCost =
        beam.scoreLimit - cost - bestCosts[child] * LOOKAHEAD_WEIGHT
      if (remainingCost <= 0) break
      const symbol = symbols[child]
      if (tapCosts[symbol] < remainingCost) {
        this.addHypothesis(child, segment, cost + tapCosts[symbol])
      }
      if (omissionCosts[symbol] < remainingCost) {
        this.matchChildren(child, segment, cost + omissionCosts[symbol], tap)
      }
    }
  }

  private swapTaps(first: Tap, second: Tap): void {
    const { symbols, descendantCounts } = this.source.trie
    for (const { node, segment, cost, score } of this.getHypotheses(1)) {
      const remainingCost = this.beam.scoreLimit - score - EDIT_COSTS.swap
      if (remainingCost <= 0) break
      const last = node + descendantCounts[node]
      for (
        let child = node + 1;
        child <= last;
        child += descendantCounts[child] + 1
      ) {
        const tapCost = second.costs[symbols[child]]
        if (tapCost < remainingCost)
          this.matchChildren(
            child,
            segment,
            cost + EDIT_COSTS.swap + tapCost,
            first
          )
      }
    }
  }

  /** Applies the edits that span several letters and end at the last letter of `typedPrefix`. */
  private applyRewrites(typedPrefix: string): void {
    for (const { typed, intended, cost } of this.source.respellings) {
      if (typedPrefix.endsWith(typed))
        this.rewriteLastTaps(typed.length, intended, cost)
    }
    if (typedPrefix.length < 3) return
    const [first, middle, last] = typedPrefix.slice(-3)
    this.rewriteLastTaps(3, last + middle + first, EDIT_COSTS.reordering)
    this.rewriteLastTaps(3, middle + last + first, EDIT_COSTS.reordering)
    this.rewriteLastTaps(3, last + first + middle, EDIT_COSTS.reordering)
    if (typedPrefix.slice(-4, -2) === middle + last)
      this.rewriteLastTaps(2, '', EDIT_COSTS.repeatedPair)
  }

  private rewriteLastTaps(
    tapCount: number,
    intended: string,
    editCost: number
  ): void {
    const hypotheses = this.getHypotheses(tapCount - 1)
    for (const { node, segment, cost, score } of hypotheses) {
      if (score + editCost >= this.beam.scoreLimit) break
      const descendant = findDescendant(this.source.trie, node, intended)
      if (descendant !== NO_NODE)
        this.addHypothesis(descendant, segment, cost + editCost)
    }
  }

  /** Reads the tap as a missed space bar, or as the first letter after an omitted space. */
  private startSecondWords(tap: Tap): void {
    const hypotheses = this.getHypotheses().slice(0, SPLIT_COUNT)
    const { wordCosts } = this.source.trie
    for (const { node, segment, cost } of hypotheses) {
      if (segment.firstWordNode !== NO_NODE || wordCosts[node] === NO_WORD)
        continue
      const source = this.source.getSourceAfter(node)
      if (!source) continue
      const secondSegment = {
        source,
        firstWordNode: node,
        stateOffset: this.segmentCount++ * wordCosts.length,
        deferredCost: DEFERRED_COST,
      }
      const firstWordCost =
        cost + this.source.getCost(node, CONTEXT_WEIGHT) - DEFERRED_COST
      this.addHypothesis(ROOT, secondSegment, firstWordCost + tap.spaceCost)
      this.matchChildren(
        ROOT,
        secondSegment,
        firstWordCost + EDIT_COSTS.omittedSpace,
        tap
      )
    }
  }
}
