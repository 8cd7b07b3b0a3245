import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest'
import { waitForDelay } from '@/utils/timers'
import { createFakePermissions } from '../../../test/createFakePermissions'
import { createDictation } from '../../../test/dictation/createDictation'
import { createDictationFixture } from '../../../test/dictation/createDictationFixture'
import {
  completeDictation,
  recordTwoSeconds,
} from '../../../test/dictation/dictationSteps'
import { createSelectedModel } from '../../../test/models/createSelectedModel'
import { dictationSchema } from './dictationSchema'
import { MAX_DICTATION_SEC } from './dictationSettings'
import { getDictationAudioPath } from './storage/dictationPaths'

beforeEach(() => vi.useFakeTimers())
afterEach(() => vi.useRealTimers())

async function transcribeSlowly() {
  await waitForDelay(30_000)
  return 'Hello'
}

describe('result', () => {
  it('passes through spoken commands and vocabulary', async () => {
    const fixture = await createDictationFixture({
      getTerms: async () => [{ phrase: 'kwan', replacement: 'Quan' }],
    })
    fixture.transcriber.transcript = 'Did you call kwan question mark'

    const { outcome } = await completeDictation(fixture)

    expect(outcome).toMatchObject({
      status: 'done',
      text: 'Did you call Quan?',
    })
  })

  it('follows the formatting settings', async () => {
    const fixture = await createDictationFixture()
    fixture.settingsStore.setState({ fillerRemoval: false })
    fixture.transcriber.transcript = 'Um, yes.'

    expect((await completeDictation(fixture)).outcome).toMatchObject({
      text: 'Um, yes.',
    })
  })

  it('is stored as a valid record', async () => {
    const fixture = await createDictationFixture()

    await completeDictation(fixture, { sourceApp: 'Notes', language: 'fr' })

    expect(
      dictationSchema.parse(await fixture.repository.getLatestResult())
    ).toMatchObject({
      status: 'done',
      text: 'Hello world.',
      wordCount: 2,
      durationSec: 2,
      language: 'fr',
      sourceApp: 'Notes',
      audioPath: null,
    })
  })

  it('leaves no audio', async () => {
    const fixture = await createDictationFixture()

    await completeDictation(fixture)

    expect(fixture.fileStore.listPaths()).toEqual([])
  })

  it('leaves the microphone closed', async () => {
    const fixture = await createDictationFixture()

    await completeDictation(fixture)

    expect(fixture.microphone.isOpen()).toBe(false)
  })

  it('is not stored for silence', async () => {
    const fixture = await createDictationFixture({
      signal: { getSampleValue: () => 0 },
    })

    const { dictationId, outcome } = await completeDictation(fixture)

    expect(outcome).toEqual({ status: 'noSpeech' })
    expect(await fixture.repository.getDictation(dictationId)).toBeNull()
  })

  it('is complete when the model needs 10 s to load', async () => {
    const fixture = await createDictationFixture()
    fixture.transcriber.onLoad = () => waitForDelay(10_000)
    const handle = await recordTwoSeconds(fixture)

    handle.stop(Date.now())
    await vi.advanceTimersByTimeAsync(10_000)

    expect(await fixture.repository.getLatestResult()).toMatchObject({
      text: 'Hello world.',
      durationSec: 2,
    })
  })

  it('is produced without a stop at the maximum duration', async () => {
    const { continueDictation, repository, fileStore } =
      await createDictationFixture()
    const dictation = createDictation({ status: 'unfinished' })
    await repository.storeDictation(dictation)
    await fileStore.appendBytes(
      getDictationAudioPath(dictation.id),
      new Uint8Array((MAX_DICTATION_SEC - 1.25) * 32_000)
    )

    continueDictation(dictation.id)
    await vi.advanceTimersByTimeAsync(5_000)

    expect(await repository.getLatestResult()).toMatchObject({
      durationSec: MAX_DICTATION_SEC,
    })
  })
})

describe('progress', () => {
  it('reports the text so far at a pause', async () => {
    const speechEndMs = Date.now() + 1_000
    const fixture = await createDictationFixture({
      signal: { getSampleValue: (timeMs) => (timeMs < speechEndMs ? 1000 : 0) },
    })
    const onProgress = vi.fn()

    await completeDictation(fixture, { onProgress })

    expect(onProgress.mock.calls.flat()).toEqual([
      { status: 'recording', partialText: '' },
      { status: 'recording', partialText: 'Hello world.' },
      { status: 'transcribing', partialText: 'Hello world.' },
    ])
  })

  it('shows that a slow engine is behind', async () => {
    const fixture = await createDictationFixture()
    fixture.transcriber.transcript = transcribeSlowly

    const { dictationId } = fixture.startDictation()
    await vi.advanceTimersByTimeAsync(60_000)

    expect(
      fixture.controller.store.getState().progressById.get(dictationId)
    ).toMatchObject({ recordedSec: 60, isBehind: true })
  })
})

describe('start', () => {
  it('fails with no model', async () => {
    const fixture = await createDictationFixture()
    fixture.modelSelector.getActiveModel = () => null

    expect(await fixture.startDictation().outcome).toMatchObject({
      errorCode: 'noModel',
    })
  })

  it('fails without the microphone permission', async () => {
    const fixture = await createDictationFixture({
      permissions: createFakePermissions({ microphone: 'blocked' }),
    })

    expect(await fixture.startDictation().outcome).toMatchObject({
      errorCode: 'microphoneDenied',
    })
  })

  it('fails during a call', async () => {
    const fixture = await createDictationFixture()
    fixture.microphone.isAvailable = false

    expect(await fixture.startDictation().outcome).toMatchObject({
      errorCode: 'microphoneUnavailable',
    })
  })

  it('fails while another dictation records', async () => {
    const fixture = await createDictationFixture()
    fixture.startDictation()

    expect(await fixture.startDictation().outcome).toMatchObject({
      errorCode: 'microphoneBusy',
    })
  })

  it('fails while another feature holds the gate', async () => {
    const fixture = await createDictationFixture()
    await fixture.startKeyboardMode()
    fixture.audioCapture.openGate({
      startedAtMs: 0,
      onSamples() {},
      onInterruption() {},
    })

    expect(await fixture.startDictation().outcome).toMatchObject({
      errorCode: 'microphoneBusy',
    })
  })

  it('succeeds while the previous dictation is transcribed', async () => {
    const fixture = await createDictationFixture()
    fixture.transcriber.transcript = transcribeSlowly
    const previousHandle = await recordTwoSeconds(fixture)
    previousHandle.stop(Date.now())

    const { dictationId } = await recordTwoSeconds(fixture)

    expect(
      fixture.controller.store.getState().progressById.get(dictationId)
    ).toMatchObject({ status: 'recording', recordedSec: 2 })
  })

  it('uses the keyboard model for the keyboard', async () => {
    const fixture = await createDictationFixture()
    fixture.modelSelector.getKeyboardModel = () => createSelectedModel('fast')

    await completeDictation(fixture, { origin: 'keyboard' })

    expect(fixture.transcriber.loadedPaths).toEqual(['/data/models/fast.bin'])
  })

  it('detects the language when the model lacks the requested one', async () => {
    const fixture = await createDictationFixture()

    await completeDictation(fixture, { language: 'ja' })

    expect(fixture.transcriber.requests[0].language).toBe('auto')
  })
})

describe('cancel', () => {
  it('deletes the row and the audio of a recording', async () => {
    const fixture = await createDictationFixture()
    const handle = await recordTwoSeconds(fixture)

    handle.cancel()
    await handle.outcome

    expect(await fixture.repository.listIncompleteDictations()).toEqual([])
    expect(fixture.fileStore.listPaths()).toEqual([])
  })

  it('of all dictations resolves after their audio is deleted', async () => {
    const fixture = await createDictationFixture()
    await recordTwoSeconds(fixture)

    await fixture.controller.cancelAll()

    expect(fixture.fileStore.listPaths()).toEqual([])
  })

  it('does not wait for the engine', async () => {
    const fixture = await createDictationFixture()
    fixture.transcriber.transcript = () => new Promise(() => {})
    const handle = await recordTwoSeconds(fixture)
    handle.stop(Date.now())
    await vi.advanceTimersByTimeAsync(500)

    handle.cancel()

    expect(await handle.outcome).toEqual({ status: 'canceled' })
  })

  it('leaves the microphone closed when it comes during the start', async () => {
    const fixture = await createDictationFixture()

    fixture.startDictation().cancel()
    await vi.advanceTimersByTimeAsync(0)

    expect(fixture.microphone.isOpen()).toBe(false)
  })
})
