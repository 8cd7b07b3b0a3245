import { expect, it } from 'vitest'
import { computeProbability } from '@/features/notes/sections/scoreCandidates'
import { fitLogisticRegression } from './fitLogisticRegression'

it('recovers the weights that produced the targets', () => {
  const examples = Array.from({ length: 3000 }, (_value, index) => {
    const features = { count: index % 3, flag: index % 2 === 0 }
    return {
      features,
      target: computeProbability(features, { bias: -1, count: 0.5, flag: -2 }),
    }
  })

  expect(fitLogisticRegression(examples)).toEqual({
    bias: expect.closeTo(-1, 1),
    count: expect.closeTo(0.5, 1),
    flag: expect.closeTo(-2, 1),
  })
})
