import { afterEach, beforeEach, expect, it, vi } from 'vitest'
import {
  createModelFiles,
  createSpeechFixture,
} from '../../../../test/speech/createSpeechFixture'
import { encodeSpeech } from '../../../../test/speech/encodedSpeech'
import { IDLE_TIMEOUT_MS } from './createSpeechEngine'

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

it('loads the model once for consecutive dictations', async () => {
  const { transcriber, dictateSamples } = createSpeechFixture()
  transcriber.onLoad = vi.fn()

  await dictateSamples(encodeSpeech('One.'))
  await dictateSamples(encodeSpeech('Two.'))

  expect(transcriber.onLoad).toHaveBeenCalledOnce()
})

it('keeps one model in memory at a time', async () => {
  const { transcriber, pipeline } = createSpeechFixture()

  await pipeline.preloadModel(createModelFiles('micro'))
  await pipeline.preloadModel(createModelFiles('mini'))

  expect(transcriber.loadedPaths).toEqual(['mini.bin'])
})

it('releases a model after the idle timeout', async () => {
  const { transcriber, pipeline } = createSpeechFixture()
  await pipeline.preloadModel(createModelFiles())

  await vi.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS)

  expect(transcriber.loadedPaths).toEqual([])
})

it('releases an idle model at a memory warning', async () => {
  const { transcriber, lifecycle, pipeline } = createSpeechFixture()
  await pipeline.preloadModel(createModelFiles())

  lifecycle.emitMemoryWarning()
  await vi.advanceTimersByTimeAsync(0)

  expect(transcriber.loadedPaths).toEqual([])
})

it('defers the release for a memory warning until the dictation ends', async () => {
  const { transcriber, lifecycle, startRecording } = createSpeechFixture()
  const recording = startRecording(encodeSpeech('Hello.'))

  lifecycle.emitMemoryWarning()
  await recording.playAudio()
  expect(transcriber.loadedPaths).toEqual(['micro.bin'])

  await recording.finish()
  await vi.advanceTimersByTimeAsync(0)
  expect(transcriber.loadedPaths).toEqual([])
})

it('loads the model again after a failed preload', async () => {
  const { transcriber, pipeline, dictateSamples } = createSpeechFixture()
  transcriber.onLoad = vi.fn().mockRejectedValueOnce(new Error('out of memory'))

  await pipeline.preloadModel(createModelFiles())

  expect((await dictateSamples(encodeSpeech('Hello.'))).text).toBe('Hello.')
})
