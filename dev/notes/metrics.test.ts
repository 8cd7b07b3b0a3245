import { describe, expect, it } from 'vitest'
import { computeRouge, countOverlap } from './metrics'

describe('countOverlap', () => {
  it('matches an expected value only once', () => {
    expect(countOverlap([1, 1, 2], [1, 3])).toEqual({
      matchCount: 1,
      actualCount: 3,
      expectedCount: 2,
    })
  })
})

describe('computeRouge', () => {
  it('ignores case, punctuation and inflection', () => {
    expect(
      computeRouge('The teams discussed it.', 'the team discusses it', 1)
    ).toBe(1)
  })

  it('returns the F1 of the shared bigrams', () => {
    expect(computeRouge('the red car', 'the red bus left', 2)).toBeCloseTo(0.4)
  })
})
