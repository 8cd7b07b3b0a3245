import type { GlideInput, KeyPoint } from '../types'
import { GLIDE_GEOMETRY } from './parameters'

/** In key widths. */
const SAMPLE_SPACING = 0.3
/** A longer path is sampled more coarsely, which bounds the time that a scribble takes. */
const MAXIMUM_SAMPLE_COUNT = 160

/** A point of the path, with y scaled to key widths. */
export interface PathSample extends KeyPoint {
  /** Along the path from its start. */
  distance: number
  /** The logarithm of the time spent here, relative to the path's average. */
  slowness: number
}

type TimedPoint = GlideInput['points'][number]

export function scalePoint({ x, y }: KeyPoint): KeyPoint {
  return { x, y: y * GLIDE_GEOMETRY.rowPitch }
}

export function getDistance(first: KeyPoint, second: KeyPoint): number {
  const x = first.x - second.x
  const y = first.y - second.y
  return Math.sqrt(x * x + y * y)
}

/** Evenly spaced samples of the path. Empty when the path has no length. */
export function samplePath(touchPoints: TimedPoint[]): PathSample[] {
  const points = touchPoints
    .filter(({ x, y, timeMs }) => Number.isFinite(x + y + timeMs))
    .map((point) => ({ ...scalePoint(point), timeMs: point.timeMs }))
  const distances = [0]
  for (let index = 1; index < points.length; index++) {
    distances.push(
      distances[index - 1] + getDistance(points[index - 1], points[index])
    )
  }
  const length = distances[distances.length - 1]
  if (length === 0) return []

  const lastIndex = Math.min(
    Math.ceil(length / SAMPLE_SPACING),
    MAXIMUM_SAMPLE_COUNT - 1
  )
  const samples = interpolatePoints(points, distances, lastIndex)
  const getSample = (index: number): TimedPoint =>
    samples[Math.min(Math.max(index, 0), lastIndex)]
  // The added millisecond keeps a path without timing finite.
  const logDurations = samples.map((_, index) =>
    Math.log(
      Math.max(getSample(index + 1).timeMs - getSample(index - 1).timeMs, 0) + 1
    )
  )
  const meanLogDuration =
    logDurations.reduce((sum, value) => sum + value) / samples.length
  return samples.map((sample, index) => ({
    x: sample.x,
    y: sample.y,
    distance: (length * index) / lastIndex,
    slowness: logDurations[index] - meanLogDuration,
  }))
}

function interpolatePoints(
  points: TimedPoint[],
  distances: number[],
  lastIndex: number
): TimedPoint[] {
  const samples = [points[0]]
  let next = 1
  for (let index = 1; index < lastIndex; index++) {
    const distance = (distances[distances.length - 1] * index) / lastIndex
    while (distances[next] < distance) next++
    const from = points[next - 1]
    const to = points[next]
    const share =
      (distance - distances[next - 1]) / (distances[next] - distances[next - 1])
    samples.push({
      x: from.x + share * (to.x - from.x),
      y: from.y + share * (to.y - from.y),
      timeMs: from.timeMs + share * (to.timeMs - from.timeMs),
    })
  }
  return [...samples, points[points.length - 1]]
}
