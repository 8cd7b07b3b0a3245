import { randomUUID } from 'node:crypto'
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest'
import { createDictation } from '../../../test/dictation/createDictation'
import { createDictationFixture } from '../../../test/dictation/createDictationFixture'
import {
  completeDictation,
  interruptDictation,
} from '../../../test/dictation/dictationSteps'
import { insertPlace } from '../../../test/places/createPlace'

beforeEach(() => vi.useFakeTimers())
afterEach(() => vi.useRealTimers())

it('keeps a subscriber’s earlier results', async () => {
  const fixture = await createDictationFixture({ isEntitled: true })
  const { dictationId } = await completeDictation(fixture, {
    origin: 'keyboard',
  })

  await completeDictation(fixture)

  expect(await fixture.repository.getDictation(dictationId)).toMatchObject({
    isSaved: true,
  })
})

describe('a free user’s next dictation', () => {
  it('replaces the latest result', async () => {
    const fixture = await createDictationFixture()
    const { dictationId } = await completeDictation(fixture)

    await completeDictation(fixture)

    expect(await fixture.repository.getDictation(dictationId)).toBeNull()
  })

  it('adds to today’s word count', async () => {
    vi.setSystemTime(new Date(2027, 0, 6, 12))
    const fixture = await createDictationFixture()
    await completeDictation(fixture)

    await completeDictation(fixture)

    expect(await fixture.repository.getWordCount(new Date())).toBe(4)
  })

  it('keeps the latest result when it produces no text', async () => {
    const fixture = await createDictationFixture()
    const { dictationId } = await completeDictation(fixture)
    fixture.transcriber.transcript = ''

    await completeDictation(fixture)

    expect(await fixture.repository.getLatestResult()).toMatchObject({
      id: dictationId,
    })
  })

  it('keeps an unfinished recording', async () => {
    const fixture = await createDictationFixture()
    await interruptDictation(fixture)

    await completeDictation(fixture)

    expect(await fixture.repository.listIncompleteDictations()).toHaveLength(1)
  })

  it('keeps history from an earlier subscription', async () => {
    const fixture = await createDictationFixture()
    const savedDictation = createDictation({ isSaved: true })
    await fixture.repository.storeResult(savedDictation)

    await completeDictation(fixture)

    expect(await fixture.repository.getDictation(savedDictation.id)).toEqual(
      savedDictation
    )
  })
})

describe('a dictation into a private field', () => {
  it('returns its text and never writes to the database', async () => {
    const fixture = await createDictationFixture({ isEntitled: true })
    const executeTransaction = vi.spyOn(fixture.database, 'executeTransaction')

    const { outcome } = await completeDictation(fixture, { isPrivate: true })

    expect(outcome).toMatchObject({ text: 'Hello world.' })
    expect(executeTransaction).not.toHaveBeenCalled()
  })

  it.each([completeDictation, interruptDictation])(
    'leaves no audio after %o',
    async (runDictation) => {
      const fixture = await createDictationFixture()

      await runDictation(fixture, { isPrivate: true })

      expect(fixture.fileStore.listPaths()).toEqual([])
    }
  )
})

describe('the current place', () => {
  it('is attached to the dictation', async () => {
    const place = { placeId: randomUUID(), lat: 48.85, lon: 2.35 }
    const fixture = await createDictationFixture({
      findCurrentPlace: async () => place,
    })
    await insertPlace(fixture.database, { id: place.placeId })

    await completeDictation(fixture)

    expect(await fixture.repository.getLatestResult()).toMatchObject(place)
  })

  it('does not delay the result when no fix arrives', async () => {
    const fixture = await createDictationFixture({
      findCurrentPlace: () => new Promise(() => {}),
    })

    expect((await completeDictation(fixture)).outcome).toMatchObject({
      status: 'done',
    })
  })
})
