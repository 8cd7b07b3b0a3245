import type { Features, Weights } from '@/features/notes/sections/types'
import { roundValue } from '../benchmark/statistics'
import { computeMean } from './metrics'

export interface Example {
  features: Features
  /** From 0 to 1. */
  target: number
}

const SWEEP_COUNT = 60
const L2_PENALTY = 1

/** Minimizes the penalized log loss by coordinate descent with Newton steps. */
export function fitLogisticRegression(examples: Example[]): Weights {
  // Centered columns are independent of the bias, so the descent converges sooner.
  const columns = Object.keys(examples[0].features).map((name) => {
    const values = examples.map(({ features }) => Number(features[name]))
    const mean = computeMean(values)
    return {
      name,
      mean,
      values: values.map((value) => value - mean),
      weight: 0,
      penalty: L2_PENALTY,
    }
  })
  const intercept = { values: examples.map(() => 1), weight: 0, penalty: 0 }
  const logits = examples.map(() => 0)

  for (let sweepIndex = 0; sweepIndex < SWEEP_COUNT; sweepIndex++) {
    for (const column of [intercept, ...columns]) {
      let gradient = column.penalty * column.weight
      let curvature = column.penalty
      column.values.forEach((value, index) => {
        const probability = 1 / (1 + Math.exp(-logits[index]))
        gradient += (probability - examples[index].target) * value
        curvature += probability * (1 - probability) * value * value
      })
      const step = gradient / curvature
      column.weight -= step
      column.values.forEach((value, index) => (logits[index] -= step * value))
    }
  }

  const bias = columns.reduce(
    (sum, { weight, mean }) => sum - weight * mean,
    intercept.weight
  )
  return Object.fromEntries(
    [{ name: 'bias', weight: bias }, ...columns].map(({ name, weight }) => [
      name,
      roundValue(weight, 2),
    ])
  )
}
