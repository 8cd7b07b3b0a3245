import { expect, it } from 'vitest'
import { computeLevel } from './computeLevel'

it.each([
  { name: 'digital silence', amplitude: 0, expectedLevel: 0 },
  { name: 'room noise', amplitude: 30, expectedLevel: 0 },
  { name: 'ordinary speech', amplitude: 583, expectedLevel: 0.5 },
  { name: 'clipping', amplitude: -32_768, expectedLevel: 1 },
])('gives $expectedLevel for $name', ({ amplitude, expectedLevel }) => {
  expect(computeLevel(new Int16Array(1_600).fill(amplitude))).toBeCloseTo(
    expectedLevel
  )
})

it('gives 0 for no samples', () => {
  expect(computeLevel(new Int16Array())).toBe(0)
})
