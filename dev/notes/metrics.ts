import { stemmer } from 'stemmer'
import { sumValues } from '../benchmark/statistics'

export interface Overlap {
  matchCount: number
  actualCount: number
  expectedCount: number
}

/** Each expected value matches at most one actual value. */
export function countOverlap<Value>(
  actual: Value[],
  expected: Value[]
): Overlap {
  const remainingCounts = new Map<Value, number>()
  for (const value of expected)
    remainingCounts.set(value, (remainingCounts.get(value) ?? 0) + 1)
  let matchCount = 0
  for (const value of actual) {
    const remainingCount = remainingCounts.get(value) ?? 0
    if (remainingCount > 0) matchCount++
    remainingCounts.set(value, remainingCount - 1)
  }
  return {
    matchCount,
    actualCount: actual.length,
    expectedCount: expected.length,
  }
}

export function computeF1({
  matchCount,
  actualCount,
  expectedCount,
}: Overlap): number {
  return matchCount === 0 ? 0 : (2 * matchCount) / (actualCount + expectedCount)
}

/** ROUGE's n-grams: lower-case alphanumeric runs, Porter-stemmed above three characters. */
export function listNgrams(text: string, order: number): string[] {
  const stems = (text.toLowerCase().match(/[a-z0-9]+/g) ?? []).map((word) =>
    word.length > 3 ? stemmer(word) : word
  )
  return stems
    .slice(order - 1)
    .map((_stem, index) => stems.slice(index, index + order).join(' '))
}

export function computeRouge(
  text: string,
  reference: string,
  order: number
): number {
  return computeF1(
    countOverlap(listNgrams(text, order), listNgrams(reference, order))
  )
}

export function computeMean(values: number[]): number {
  return sumValues(values) / values.length
}
