import { expect, it } from 'vitest'
import { SAMPLE_RATE } from '@/services/Microphone'
import type { ModelFamily } from '@/services/Transcriber'
import {
  createWhisperTranscriber,
  getThreadCount,
} from './createWhisperTranscriber'
import type { EngineContext, EngineOptions } from './WhisperBinding'

function createTestTranscriber(results: string[] = []) {
  const calls: (EngineOptions & { pcm: ArrayBuffer })[] = []
  const context: EngineContext = {
    transcribeData(pcm, options) {
      calls.push({ ...options, pcm })
      return {
        promise: Promise.resolve({ result: results[calls.length - 1] ?? '' }),
      }
    },
    async release() {},
  }
  const transcriber = createWhisperTranscriber(
    {
      initWhisper: async () => context,
      initParakeet: async () => context,
      initWhisperVad: async () => ({
        detectSpeechData: async () => [{ t0: 50, t1: 102 }],
        async release() {},
      }),
    },
    2
  )
  return { calls, transcriber }
}

async function recognizeSamples({
  samples = new Int16Array(SAMPLE_RATE),
  language = 'en',
  family = 'whisper' as ModelFamily,
  results = [' Hello.'],
}) {
  const { calls, transcriber } = createTestTranscriber(results)
  const recognizer = await transcriber.loadRecognizer('model.bin', family)
  return { calls, ...(await recognizer.transcribe(samples, { language })) }
}

it.each([
  [1, 768],
  [13, 1024],
  [22.5, 1280],
])(
  'decodes %d s with an audio context of %d',
  async (durationSec, expectedContext) => {
    const { calls } = await recognizeSamples({
      samples: new Int16Array(durationSec * SAMPLE_RATE),
    })

    expect(calls[0].audioCtx).toBe(expectedContext)
  }
)

it('rejects audio that no reduced context holds', async () => {
  await expect(
    recognizeSamples({ samples: new Int16Array(23 * SAMPLE_RATE) })
  ).rejects.toThrow(RangeError)
})

it('passes only the viewed part of a buffer', async () => {
  const { calls } = await recognizeSamples({
    samples: Int16Array.of(1, 2, 3, 4).subarray(1, 3),
  })

  expect(new Int16Array(calls[0].pcm)).toEqual(Int16Array.of(2, 3))
})

it.each([
  'Yes. Yes.',
  'He had no water or food. No water or food.',
  'Call me now. Call me now. Call me',
])('decodes again after the repeat in "%s"', async (firstResult) => {
  const { text } = await recognizeSamples({
    results: [firstResult, 'Second result.'],
  })

  expect(text).toBe('Second result.')
})

it('decodes again when the text is too short for the audio', async () => {
  const { text } = await recognizeSamples({
    samples: new Int16Array(12 * SAMPLE_RATE),
    results: ['Only the first sentence.', 'Second result.'],
  })

  expect(text).toBe('Second result.')
})

it.each(['It was very very good.', 'I', ''])(
  'accepts "%s" at once',
  async (result) => {
    const { calls } = await recognizeSamples({ results: [result] })

    expect(calls).toHaveLength(1)
  }
)

it('sets no token limit for a language that needs many tokens', async () => {
  const { calls } = await recognizeSamples({ language: 'hi' })

  expect(calls[0].maxTokens).toBeUndefined()
})

it('passes no Whisper option to Parakeet', async () => {
  const { calls } = await recognizeSamples({ family: 'parakeet' })

  expect(calls).toEqual([{ maxThreads: 2, pcm: expect.any(ArrayBuffer) }])
})

it('converts detector centiseconds to samples within the audio', async () => {
  const detector =
    await createTestTranscriber().transcriber.loadVoiceDetector('vad.bin')

  expect(await detector.detectSpeech(new Int16Array(16_000))).toEqual([
    { startSample: 8_000, endSample: 16_000 },
  ])
})

it.each([
  [1, 1],
  [6, 3],
  [10, 4],
])('gives %d processors %d threads', (processorCount, expectedCount) => {
  expect(getThreadCount(processorCount)).toBe(expectedCount)
})
