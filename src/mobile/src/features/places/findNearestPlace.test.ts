import { expect, it } from 'vitest'
import { createPlace } from '../../../test/places/createPlace'
import { createFix } from '../../../test/places/createPlacesFixture'
import { findNearestPlace } from './findNearestPlace'

const METERS_PER_DEGREE = 111_195

it.each([
  [199, true],
  [201, false],
])(
  'at %i m from the center of a 200 m place, matches: %s',
  (distanceM, isMatch) => {
    // At latitude 60, a degree of longitude is half as long as at the equator.
    const place = createPlace({ lat: 60, lon: 0, radiusM: 200 })
    const fix = createFix({ lat: 60, lon: (2 * distanceM) / METERS_PER_DEGREE })

    expect(findNearestPlace([place], fix) !== null).toBe(isMatch)
  }
)

it('prefers the nearest of overlapping places', () => {
  const campus = createPlace({ lat: 48.855, radiusM: 2000 })
  const office = createPlace()

  expect(findNearestPlace([campus, office], createFix())).toBe(office)
})

it('skips a nearer place that does not contain the fix', () => {
  const cafe = createPlace({ lat: 48.851, radiusM: 50 })
  const campus = createPlace({ lat: 48.855, radiusM: 2000 })

  expect(findNearestPlace([cafe, campus], createFix())).toBe(campus)
})

it('skips a place that is too small for the accuracy of the fix', () => {
  const office = createPlace({ radiusM: 200 })
  const campus = createPlace({ lat: 48.855, radiusM: 2000 })

  expect(
    findNearestPlace([office, campus], createFix({ accuracyM: 800 }))
  ).toBe(campus)
})

it('matches the smallest place with an indoor fix', () => {
  const place = createPlace({ radiusM: 50 })

  expect(findNearestPlace([place], createFix({ accuracyM: 65 }))).toBe(place)
})

it('measures across the antimeridian', () => {
  const place = createPlace({ lon: 179.9999 })

  expect(findNearestPlace([place], createFix({ lon: -179.9999 }))).toBe(place)
})
