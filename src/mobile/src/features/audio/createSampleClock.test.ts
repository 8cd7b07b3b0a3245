import { expect, it } from 'vitest'
import { createSampleClock } from './createSampleClock'

function createClockAfterArrivals(arrivalsMs: number[]) {
  const clock = createSampleClock()
  for (const arrivalMs of arrivalsMs) clock.recordBuffer(1_600, arrivalMs)
  return clock
}

it('ignores delivery jitter', () => {
  const clock = createClockAfterArrivals([130, 200, 345, 420, 540])

  expect(clock.getSampleIndex(250)).toBe(4_000)
})

it('keeps its time during the burst that follows a blocked thread', () => {
  const clock = createClockAfterArrivals([100, 200, ...Array(20).fill(5_000)])

  expect(clock.getSampleIndex(2_000)).toBe(32_000)
})

it.each([-500, 500])(
  'is within 1 ms after an hour at a drift of %i ppm',
  (driftPpm) => {
    const bufferMs = 100 * (1 + driftPpm / 1e6)
    const clock = createClockAfterArrivals(
      Array.from({ length: 36_000 }, (_, index) => (index + 1) * bufferMs)
    )

    const errorSampleCount =
      clock.getSampleIndex(35_999 * bufferMs) - 35_999 * 1_600

    expect(Math.abs(errorSampleCount)).toBeLessThanOrEqual(16)
  }
)

it('is exact again a second after samples were dropped', () => {
  const arrivalsAfterGapMs = Array.from(
    { length: 10 },
    (_, index) => 700 + index * 100
  )
  const clock = createClockAfterArrivals([100, ...arrivalsAfterGapMs])

  expect(clock.getSampleIndex(1_600)).toBe(11 * 1_600)
})
