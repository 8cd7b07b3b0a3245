import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest'
import { createDictationFixture } from '../../../test/dictation/createDictationFixture'
import {
  completeDictation,
  interruptDictation,
  recordTwoSeconds,
  stopDictation,
} from '../../../test/dictation/dictationSteps'
import { getDictationAudioPath } from './storage/dictationPaths'

const BYTES_PER_SECOND = 32_000

beforeEach(() => vi.useFakeTimers())
afterEach(() => vi.useRealTimers())

it('writes audio to disk as it is spoken', async () => {
  const fixture = await createDictationFixture()

  const { dictationId } = await recordTwoSeconds(fixture)

  expect(
    await fixture.fileStore.getFileSize(getDictationAudioPath(dictationId))
  ).toBe(2 * BYTES_PER_SECOND)
})

describe('a call', () => {
  it('leaves the dictation unfinished with its audio', async () => {
    const fixture = await createDictationFixture()

    const { outcome } = await interruptDictation(fixture)

    expect(outcome).toMatchObject({ errorCode: 'interrupted' })
    expect(await fixture.repository.listIncompleteDictations()).toMatchObject([
      {
        status: 'unfinished',
        durationSec: 2,
        audioPath: fixture.fileStore.listPaths()[0],
      },
    ])
  })

  it('does not affect a keyboard dictation whose stop request was in flight', async () => {
    const fixture = await createDictationFixture()
    const handle = await recordTwoSeconds(fixture, { origin: 'keyboard' })
    const stoppedAtMs = Date.now() - 500
    fixture.microphone.emitInterruption()
    await vi.advanceTimersByTimeAsync(300)

    await stopDictation(handle, stoppedAtMs)

    expect(await fixture.repository.getLatestResult()).toMatchObject({
      durationSec: 1.5,
    })
  })
})

describe('a full disk', () => {
  it('leaves the dictation unfinished with the audio that fit', async () => {
    const fixture = await createDictationFixture()
    const handle = await recordTwoSeconds(fixture)

    fixture.fileStore.isFull = true
    await vi.advanceTimersByTimeAsync(100)

    expect(await handle.outcome).toMatchObject({ errorCode: 'storageFull' })
    expect(await fixture.repository.listIncompleteDictations()).toMatchObject([
      { status: 'unfinished', durationSec: 2 },
    ])
  })

  it('keeps the audio until the database accepts the text', async () => {
    const fixture = await createDictationFixture()
    const handle = await recordTwoSeconds(fixture)
    const executeTransaction = vi
      .spyOn(fixture.database, 'executeTransaction')
      .mockRejectedValue(new Error('database or disk is full'))
    expect(await stopDictation(handle)).toMatchObject({
      errorCode: 'storageFull',
    })
    executeTransaction.mockRestore()

    const outcome = await fixture.controller.finishDictation(handle.dictationId)
      .outcome

    expect(outcome).toMatchObject({ text: 'Hello world.' })
  })
})

describe('Resume', () => {
  it('transcribes the stored audio without the microphone', async () => {
    const fixture = await createDictationFixture()
    const { dictationId } = await interruptDictation(fixture)
    fixture.microphone.isAvailable = false

    const outcome =
      await fixture.controller.finishDictation(dictationId).outcome

    expect(outcome).toEqual({
      status: 'done',
      dictationId,
      text: 'Hello world.',
    })
  })

  it('hides the dictation from History while it is transcribed', async () => {
    const fixture = await createDictationFixture()
    const { dictationId } = await interruptDictation(fixture)
    fixture.transcriber.transcript = () => new Promise(() => {})

    fixture.controller.finishDictation(dictationId)
    await vi.advanceTimersByTimeAsync(0)

    expect(
      await fixture.database.execute('SELECT sort_key FROM history_items')
    ).toEqual([])
  })

  it('continues the same recording', async () => {
    const fixture = await createDictationFixture()
    const { dictationId } = await interruptDictation(fixture)

    const handle = fixture.continueDictation(dictationId)
    await vi.advanceTimersByTimeAsync(3_000)
    await stopDictation(handle)

    expect(await fixture.repository.getLatestResult()).toMatchObject({
      id: dictationId,
      durationSec: 5,
    })
  })

  it('discards only the new audio when it is canceled', async () => {
    const fixture = await createDictationFixture()
    const { dictationId } = await interruptDictation(fixture)
    const handle = fixture.continueDictation(dictationId)
    await vi.advanceTimersByTimeAsync(3_000)

    handle.cancel()
    await handle.outcome

    expect(await fixture.repository.getDictation(dictationId)).toMatchObject({
      status: 'unfinished',
    })
    expect(
      await fixture.fileStore.getFileSize(getDictationAudioPath(dictationId))
    ).toBe(2 * BYTES_PER_SECOND)
  })

  it('leaves a dictation that is already done as it is', async () => {
    const fixture = await createDictationFixture()
    const { dictationId } = await completeDictation(fixture)

    await fixture.controller.finishDictation(dictationId).outcome

    expect(await fixture.repository.getLatestResult()).toMatchObject({
      text: 'Hello world.',
    })
  })

  it('refuses a dictation that is still running', async () => {
    const fixture = await createDictationFixture()
    const { dictationId } = await recordTwoSeconds(fixture)

    const outcome =
      await fixture.controller.finishDictation(dictationId).outcome

    expect(outcome).toMatchObject({ errorCode: 'microphoneBusy' })
  })
})

describe('an engine error', () => {
  const engineError = new Error('decoding failed')

  it('leaves the dictation failed', async () => {
    const fixture = await createDictationFixture()
    fixture.transcriber.transcript = () => Promise.reject(engineError)

    await completeDictation(fixture)

    expect(await fixture.repository.listIncompleteDictations()).toMatchObject([
      { status: 'failed' },
    ])
  })

  it('is reported', async () => {
    const fixture = await createDictationFixture()
    fixture.transcriber.transcript = () => Promise.reject(engineError)

    await completeDictation(fixture)

    expect(fixture.reportedErrors).toEqual([engineError])
  })

  it('is retried from the kept audio', async () => {
    const fixture = await createDictationFixture()
    fixture.transcriber.transcript = () => Promise.reject(engineError)
    const { dictationId } = await completeDictation(fixture)
    fixture.transcriber.transcript = 'Second attempt.'

    const outcome =
      await fixture.controller.finishDictation(dictationId).outcome

    expect(outcome).toMatchObject({ text: 'Second attempt.' })
  })

  it.each([
    { isCorrupt: true, errorCode: 'modelCorrupt' },
    { isCorrupt: false, errorCode: 'engineFailed' },
  ])(
    'at load gives $errorCode when isCorrupt is $isCorrupt',
    async ({ isCorrupt, errorCode }) => {
      const fixture = await createDictationFixture()
      fixture.transcriber.onLoad = () => Promise.reject(engineError)
      fixture.modelSelector.removeIfCorrupt = async () => isCorrupt

      expect((await completeDictation(fixture)).outcome).toEqual({
        status: 'error',
        errorCode,
      })
    }
  )
})
