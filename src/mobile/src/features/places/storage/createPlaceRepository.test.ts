import { describe, expect, it } from 'vitest'
import { createDictationRepository } from '@/features/dictation/storage/createDictationRepository'
import { createMeetingInsertStatement } from '@/features/meetings/storage/meetingRows'
import { createFakeFileStore } from '../../../../test/createFakeFileStore'
import { createDictation } from '../../../../test/dictation/createDictation'
import { createMeeting } from '../../../../test/meetings/createMeeting'
import { insertPlace } from '../../../../test/places/createPlace'
import {
  createFix,
  createPlacesFixture,
} from '../../../../test/places/createPlacesFixture'

const NO_LOCATION = { placeId: null, lat: null, lon: null }

async function createFixtureWithDictation() {
  const fixture = await createPlacesFixture()
  const dictations = createDictationRepository({
    ...fixture,
    fileStore: createFakeFileStore(),
  })
  const location = { placeId: fixture.place.id, lat: 48.85, lon: 2.35 }
  const dictation = createDictation(location)
  await dictations.storeDictation(dictation)
  return { ...fixture, dictations, dictation, location }
}

it('lists places by name', async () => {
  const { repository } = await createPlacesFixture()

  await repository.addPlace({ name: 'école', radiusM: 50 }, createFix())

  expect(await repository.listPlaces()).toMatchObject([
    { name: 'école' },
    { name: 'Office' },
  ])
})

it('keeps the center when the name and radius change', async () => {
  const { repository, place } = await createPlacesFixture()

  await repository.updatePlace(place.id, { name: 'Studio', radiusM: 500 })

  expect(await repository.listPlaces()).toMatchObject([
    { name: 'Studio', radiusM: 500, lat: place.lat, lon: place.lon },
  ])
})

describe('deletePlace', () => {
  it('clears the location of its dictations', async () => {
    const { repository, place, dictations, dictation } =
      await createFixtureWithDictation()

    await repository.deletePlace(place.id)

    expect(await dictations.getDictation(dictation.id)).toEqual({
      ...dictation,
      ...NO_LOCATION,
    })
  })

  it('clears the place of its meetings', async () => {
    const { repository, place, database } = await createPlacesFixture()
    await database.executeTransaction([
      createMeetingInsertStatement(createMeeting({ placeId: place.id })),
    ])

    await repository.deletePlace(place.id)

    expect(await database.execute('SELECT place_id FROM meetings')).toEqual([
      { place_id: null },
    ])
  })

  it('keeps the locations in other places', async () => {
    const { repository, database, dictations, dictation } =
      await createFixtureWithDictation()
    const otherPlace = await insertPlace(database)

    await repository.deletePlace(otherPlace.id)

    expect(await dictations.getDictation(dictation.id)).toEqual(dictation)
  })

  it('makes a later fix store nothing', async () => {
    const { repository, place, dictations, dictation, location } =
      await createFixtureWithDictation()
    await repository.deletePlace(place.id)

    await dictations.setPlace(dictation.id, location)

    expect(await dictations.getDictation(dictation.id)).toMatchObject(
      NO_LOCATION
    )
  })

  it('makes a later Undo restore a dictation without its location', async () => {
    const { repository, place, dictations, dictation } =
      await createFixtureWithDictation()
    await dictations.deleteDictation(dictation.id)
    await repository.deletePlace(place.id)

    await dictations.restoreResult(dictation)

    expect(await dictations.getDictation(dictation.id)).toMatchObject(
      NO_LOCATION
    )
  })
})
