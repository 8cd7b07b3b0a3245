import {
  CLASS_COUNT,
  NO_CLASS,
} from '@orbquill/keyboard/prediction/lexicon/wordClasses'
import { sumValues } from '../benchmark/statistics'
import type { TrigramModel } from './types'

/** By then fewer than a tenth of the words still move. */
const ITERATION_COUNT = 8
/** Fewer neighbors say nothing about a word's class. */
const MINIMUM_NEIGHBOR_COUNT = 3

interface WordNeighbors {
  word: number
  previousWords: number[]
  nextWords: number[]
}

export interface Clustering {
  /** By word identifier. */
  classes: Uint8Array
  /** By pair of classes: how many more distinct bigrams it has than chance would give it. */
  pairRatios: number[]
}

/**
 * Groups words by the exchange algorithm: each in turn moves to the class that makes the
 * bigrams likeliest. Each distinct bigram counts once, since the classes serve rare pairs.
 */
export function clusterWords(model: TrigramModel): Clustering {
  const words = listNeighbors(model)
  const classes = new Uint8Array(model.words.length).fill(NO_CLASS)
  words.forEach(
    ({ word }, rank) => (classes[word] = 1 + (rank % (CLASS_COUNT - 1)))
  )
  const counts = new ClassPairCounts()
  model.bigrams.forEach(({ probabilities }, word) => {
    for (const nextWord of probabilities.keys()) {
      if (nextWord !== word)
        counts.addPairs(classes[word], classes[nextWord], 1)
    }
  })

  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    for (const { word, previousWords, nextWords } of words) {
      const previous = countClasses(previousWords, classes)
      const next = countClasses(nextWords, classes)
      counts.addWord(classes[word], previous, next, -1)
      classes[word] = counts.findBestClass(previous, next)
      counts.addWord(classes[word], previous, next, 1)
    }
  }
  return { classes, pairRatios: counts.getRatios() }
}

/** The words with the most neighbors first. */
function listNeighbors(model: TrigramModel): WordNeighbors[] {
  const words = model.bigrams.map(({ probabilities }, word): WordNeighbors => ({
    word,
    previousWords: [],
    nextWords: [...probabilities.keys()].filter(
      (nextWord) => nextWord !== word
    ),
  }))
  for (const { word, nextWords } of words) {
    for (const nextWord of nextWords) words[nextWord].previousWords.push(word)
  }
  const countNeighbors = ({
    previousWords,
    nextWords,
  }: WordNeighbors): number => previousWords.length + nextWords.length
  return words
    .filter((word) => countNeighbors(word) >= MINIMUM_NEIGHBOR_COUNT)
    .sort((first, second) => countNeighbors(second) - countNeighbors(first))
}

/** Word counts by class. */
type Histogram = Map<number, number>

function countClasses(words: number[], classes: Uint8Array): Histogram {
  const histogram: Histogram = new Map()
  for (const word of words)
    histogram.set(classes[word], (histogram.get(classes[word]) ?? 0) + 1)
  return histogram
}

/** How much n log n, a count's term in the log-likelihood, grows when `added` is added to it. */
function getGain(count: number, added: number): number {
  return (
    (count + added) * Math.log(count + added || 1) -
    count * Math.log(count || 1)
  )
}

class ClassPairCounts {
  private readonly pairs = new Int32Array(CLASS_COUNT * CLASS_COUNT)
  private readonly firstTotals = new Int32Array(CLASS_COUNT)
  private readonly secondTotals = new Int32Array(CLASS_COUNT)

  addPairs(firstClass: number, secondClass: number, count: number): void {
    this.pairs[firstClass * CLASS_COUNT + secondClass] += count
    this.firstTotals[firstClass] += count
    this.secondTotals[secondClass] += count
  }

  addWord(
    wordClass: number,
    previous: Histogram,
    next: Histogram,
    sign: 1 | -1
  ): void {
    for (const [previousClass, count] of previous)
      this.addPairs(previousClass, wordClass, sign * count)
    for (const [nextClass, count] of next)
      this.addPairs(wordClass, nextClass, sign * count)
  }

  findBestClass(previous: Histogram, next: Histogram): number {
    const previousTotal = sumValues([...previous.values()])
    const nextTotal = sumValues([...next.values()])
    const gains = Array.from(
      this.firstTotals,
      (total, index) =>
        -getGain(total, nextTotal) -
        getGain(this.secondTotals[index], previousTotal)
    )
    const addGains = (start: number, stride: number, count: number): void => {
      for (let index = 0; index < CLASS_COUNT; index++)
        gains[index] += getGain(this.pairs[start + index * stride], count)
    }
    for (const [previousClass, count] of previous)
      addGains(previousClass * CLASS_COUNT, 1, count)
    for (const [nextClass, count] of next)
      addGains(nextClass, CLASS_COUNT, count)
    gains[NO_CLASS] = -Infinity
    return gains.indexOf(Math.max(...gains))
  }

  /** Observed over expected counts, with one added to each. */
  getRatios(): number[] {
    const total = sumValues([...this.firstTotals]) || 1
    return Array.from(this.pairs, (count, index) => {
      const expectedCount =
        (this.firstTotals[Math.floor(index / CLASS_COUNT)] *
          this.secondTotals[index % CLASS_COUNT]) /
        total
      return (count + 1) / (expectedCount + 1)
    })
  }
}
