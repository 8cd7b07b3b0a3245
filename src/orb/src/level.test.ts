import { describe, expect, it } from 'vitest'
import { smoothLevel } from './level'

describe('smoothLevel', () => {
  it('covers most of a rise within 100 ms', () => {
    expect(smoothLevel(0, 1, 100)).toBeGreaterThan(0.8)
  })

  it('covers less than half of a fall within 100 ms', () => {
    expect(smoothLevel(1, 0, 100)).toBeGreaterThan(0.5)
  })

  it('does not depend on the frame rate', () => {
    const levelAfterTwoFrames = smoothLevel(smoothLevel(1, 0, 16), 0, 16)

    expect(levelAfterTwoFrames).toBeCloseTo(smoothLevel(1, 0, 32))
  })

  it.each([
    [0.4, 0.4],
    [7, 1],
    [-1, 0],
    [NaN, 0],
  ])('converges on a target of %f as %f', (targetLevel, expectedLevel) => {
    expect(smoothLevel(0.5, targetLevel, 60_000)).toBeCloseTo(expectedLevel)
  })

  it('keeps the level when elapsedMs is negative', () => {
    expect(smoothLevel(0.5, 1, -1000)).toBe(0.5)
  })
})
