import { ORB_STYLES } from '@orbquill/contracts/appearance'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { drawOrb } from './drawOrb'
import type { OrbOptions } from './drawOrb'
import type { Drawing, Shape } from './shapes'

const UNIX_TIME_MS = Date.UTC(2030, 0, 1)
const PATH_PATTERN = /^(?=M)(([ML]( -?\d+){2}|C( -?\d+){6}|Z)( |$))+$/
const SAMPLE_POSITIONS = Array.from({ length: 21 }, (_, index) => index / 20)

const frameArbitrary = fc.record({
  level: fc.oneof(fc.constant(1), fc.double()),
  timeMs: fc.integer({ min: 0, max: 2 * UNIX_TIME_MS }),
})

function parseCoordinates(path: string) {
  return (path.match(/-?\d+/g) ?? []).map(Number)
}

function evaluateBezier(values: number[], position: number): number {
  if (values.length === 1) return values[0]
  const reducedValues = values
    .slice(1)
    .map((value, index) => values[index] + (value - values[index]) * position)
  return evaluateBezier(reducedValues, position)
}

function sampleAxis({ path }: Shape, axisIndex: number) {
  let previousValue = 0
  return path.split(/(?=[MLC])/).flatMap((segment) => {
    const values = parseCoordinates(segment).filter(
      (_, index) => index % 2 === axisIndex
    )
    const controlValues = segment.startsWith('M')
      ? values
      : [previousValue, ...values]
    previousValue = values[values.length - 1]
    return SAMPLE_POSITIONS.map((position) =>
      evaluateBezier(controlValues, position)
    )
  })
}

/** For each shape, the largest horizontal or vertical distance from the center, stroke included. */
function getExtents({ shapes, viewBoxSize }: Drawing) {
  return shapes.map((shape) => {
    const distances = [...sampleAxis(shape, 0), ...sampleAxis(shape, 1)].map(
      (value) => Math.abs(value - viewBoxSize / 2)
    )
    return Math.max(...distances) + (shape.strokeWidth ?? 0) / 2
  })
}

function getTotalExtent(drawing: Drawing) {
  return getExtents(drawing).reduce((total, extent) => total + extent)
}

/** The largest change of a coordinate, as a fraction of the view box. */
function getMaxDisplacement(first: Drawing, second: Drawing) {
  const [firstValues, secondValues] = [first, second].map(({ shapes }) =>
    shapes.flatMap(({ path }) => parseCoordinates(path))
  )
  const displacements = firstValues.map((value, index) =>
    Math.abs(value - secondValues[index])
  )
  return Math.max(...displacements) / first.viewBoxSize
}

describe.each(ORB_STYLES)('drawOrb with style %s', (style) => {
  const drawFrame = (overrides: Partial<OrbOptions> = {}) =>
    drawOrb({
      style,
      colorHex: '#4F5BE8',
      level: 0,
      timeMs: UNIX_TIME_MS,
      ...overrides,
    })

  it('uses only the path syntax that the system keyboards parse', () => {
    fc.assert(
      fc.property(frameArbitrary, (frame) => {
        for (const { path } of drawFrame(frame).shapes) {
          expect(path).toMatch(PATH_PATTERN)
        }
      })
    )
  })

  it('stays inside the view box', () => {
    fc.assert(
      fc.property(frameArbitrary, (frame) => {
        const drawing = drawFrame(frame)

        expect(Math.max(...getExtents(drawing))).toBeLessThanOrEqual(
          drawing.viewBoxSize / 2
        )
      })
    )
  })

  it('grows with the level', () => {
    expect(getTotalExtent(drawFrame({ level: 1 }))).toBeGreaterThan(
      getTotalExtent(drawFrame({ level: 0 }))
    )
  })

  it('moves during silence', () => {
    const laterFrame = drawFrame({ timeMs: UNIX_TIME_MS + 1000 })

    expect(getMaxDisplacement(drawFrame(), laterFrame)).toBeGreaterThan(0.01)
  })

  it('does not jump when the level changes at a Unix time', () => {
    const nextFrame = drawFrame({ level: 0.013, timeMs: UNIX_TIME_MS + 33 })

    expect(getMaxDisplacement(drawFrame(), nextFrame)).toBeLessThan(0.01)
  })

  it('paints with colorHex', () => {
    expect(JSON.stringify(drawFrame({ colorHex: '#22B889' }))).toContain(
      '#22B889'
    )
  })

  it('serializes to less than 5 KiB', () => {
    expect(JSON.stringify(drawFrame({ level: 1 })).length).toBeLessThan(
      5 * 1024
    )
  })
})
