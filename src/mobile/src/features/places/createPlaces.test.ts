import { describe, expect, it } from 'vitest'
import {
  createFix,
  createPlacesFixture,
} from '../../../test/places/createPlacesFixture'

describe('findCurrentPlace', () => {
  it('returns the place with the coordinates of the fix', async () => {
    const { findCurrentPlace, place } = await createPlacesFixture()

    expect(await findCurrentPlace()).toEqual({
      placeId: place.id,
      lat: 48.8501,
      lon: 2.35,
    })
  })

  it.each([
    ['missing', null],
    ['outside every place', { lat: 49 }],
    ['old', { measuredAtMs: Date.now() - 120_000 }],
    ['invalid', { accuracyM: -1 }],
  ])('returns null when the fix is %s', async (_, fix) => {
    const { findCurrentPlace } = await createPlacesFixture({ fix })

    expect(await findCurrentPlace()).toBeNull()
  })

  it('requests no fix without a subscription', async () => {
    const { findCurrentPlace, accessStore, geolocation } =
      await createPlacesFixture()
    accessStore.setState({ isEntitled: false })

    await findCurrentPlace()

    expect(geolocation.requestFix).not.toHaveBeenCalled()
  })

  it('requests no fix without a place', async () => {
    const { findCurrentPlace, repository, place, geolocation } =
      await createPlacesFixture()
    await repository.deletePlace(place.id)

    await findCurrentPlace()

    expect(geolocation.requestFix).not.toHaveBeenCalled()
  })

  it.each(['requestable', 'blocked'] as const)(
    'requests no fix while the permission is %s',
    async (permission) => {
      const { findCurrentPlace, geolocation } = await createPlacesFixture({
        permission,
      })

      await findCurrentPlace()

      expect(geolocation.requestFix).not.toHaveBeenCalled()
    }
  )

  it('ignores a place that is deleted while the fix is pending', async () => {
    const { findCurrentPlace, repository, place, geolocation } =
      await createPlacesFixture()
    geolocation.requestFix.mockImplementation(async () => {
      await repository.deletePlace(place.id)
      return createFix()
    })

    expect(await findCurrentPlace()).toBeNull()
  })

  it('reports a failure instead of rejecting', async () => {
    const { findCurrentPlace, geolocation, errorReporter } =
      await createPlacesFixture()
    geolocation.requestFix.mockRejectedValue(new Error('native module failed'))

    expect(await findCurrentPlace()).toBeNull()
    expect(errorReporter.reportError).toHaveBeenCalledOnce()
  })
})

describe('requestCenter', () => {
  it.each([
    ['found', { permission: 'requestable' }],
    ['denied', { permission: 'blocked' }],
    ['unavailable', { fix: null }],
    ['imprecise', { fix: { accuracyM: 3000 } }],
  ] as const)('is %s with %j', async (status, options) => {
    const { requestCenter } = await createPlacesFixture(options)

    expect(await requestCenter()).toMatchObject({ status })
  })
})
