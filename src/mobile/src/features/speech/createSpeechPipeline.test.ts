import { afterEach, beforeEach, expect, it, vi } from 'vitest'
import { SAMPLE_RATE } from '@/services/Microphone'
import { waitForDelay } from '@/utils/timers'
import {
  createSentences,
  createSpeechFixture,
} from '../../../test/speech/createSpeechFixture'
import { decodeSpeech, encodeSpeech } from '../../../test/speech/encodedSpeech'
import { ModelLoadError, TranscriptionCanceledError } from './types'

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

it('gives silence no text', async () => {
  const { transcriber, dictateSamples } = createSpeechFixture()
  transcriber.transcript = 'Thank you.'

  expect((await dictateSamples(encodeSpeech(5))).text).toBe('')
})

it('gives an empty recording no text', async () => {
  const { dictateSamples } = createSpeechFixture()

  expect((await dictateSamples(encodeSpeech())).text).toBe('')
})

it('gives a noise that resembles speech no text', async () => {
  const { transcriber, dictateSamples } = createSpeechFixture()
  transcriber.isSpeechClear = false

  expect((await dictateSamples(encodeSpeech('Woof'))).text).toBe('')
})

it('keeps a spoken "thank you"', async () => {
  const { dictateSamples } = createSpeechFixture()

  expect((await dictateSamples(encodeSpeech('Thank you.'))).text).toBe(
    'Thank you.'
  )
})

it('removes a sound tag', async () => {
  const { dictateSamples } = createSpeechFixture()

  expect(
    (await dictateSamples(encodeSpeech('[BLANK_AUDIO]'))).segments
  ).toEqual([])
})

it('collapses a word that the engine repeats 25 times', async () => {
  const { transcriber, dictateSamples } = createSpeechFixture()
  transcriber.transcript = `It was ${'very '.repeat(25)}good.`

  expect((await dictateSamples(encodeSpeech('Speech'))).text).toBe(
    'It was very good.'
  )
})

it('keeps room tone after the speech away from the model', async () => {
  const { transcriber, dictateSamples } = createSpeechFixture()

  await dictateSamples(encodeSpeech('Hello.', 4))

  expect(
    transcriber.requests.map(({ samples }) => samples.length / SAMPLE_RATE)
  ).toEqual([0.6])
})

it('keeps the first and last words of a recording without silence', async () => {
  const { dictateSamples } = createSpeechFixture()

  expect((await dictateSamples(encodeSpeech('First and last.'))).text).toBe(
    'First and last.'
  )
})

it('writes every sentence of 75 s of continuous speech once, in order', async () => {
  const { dictateSamples } = createSpeechFixture()
  const text = createSentences(38).join(' ')

  expect((await dictateSamples(encodeSpeech(text))).text).toBe(text)
})

it.each([
  ['short', 'I think that'],
  [
    'long',
    'After talking it over with the whole team last night I really do think that',
  ],
])(
  'forces no full stop into a 3 s pause after a %s opening',
  async (_, opening) => {
    const { dictateSamples } = createSpeechFixture()

    const { text } = await dictateSamples(
      encodeSpeech(opening, 3, 'we should go.')
    )

    expect(text).toBe(`${opening} we should go.`)
  }
)

it.each([
  ['mishears the overlap', 'Something else entirely.'],
  ['stops after the overlap', 'First part.'],
])('decodes a segment alone when the model %s', async (_, overlappingText) => {
  const { transcriber, dictateSamples } = createSpeechFixture()
  const texts = ['First part.', overlappingText, 'Second part.']
  transcriber.transcript = () => texts.shift() ?? ''

  const { text } = await dictateSamples(
    encodeSpeech(...createSentences(5), 1, 'More.')
  )

  expect(text).toBe('First part. Second part.')
})

it('reports the text so far at each pause', async () => {
  const recording = createSpeechFixture().startRecording(
    encodeSpeech('Hello', 0.5, 'world.', 0.5)
  )

  await recording.playAudio()

  expect(recording.reports.map(({ text }) => text)).toEqual([
    'Hello.',
    'Hello world.',
  ])
})

it('decodes nothing after a stop that follows a pause', async () => {
  const { transcriber, startRecording } = createSpeechFixture()
  const recording = startRecording(encodeSpeech('See you soon.', 0.5))
  await recording.playAudio()
  transcriber.transcript = 'Decoded after the stop.'

  expect((await recording.finish()).text).toBe('See you soon.')
})

it('drops decoded speech that follows a late stop', async () => {
  const [keptText, ...laterTexts] = createSentences(5)
  const recording = createSpeechFixture().startRecording(
    encodeSpeech(keptText, ...laterTexts, 1)
  )
  await recording.playAudio()

  const { text } = await recording.finish(encodeSpeech(keptText).length)

  expect(text).toBe(keptText)
})

it('holds the audio while the model takes 10 s to load', async () => {
  const { transcriber, dictateSamples } = createSpeechFixture()
  transcriber.onLoad = () => waitForDelay(10_000)

  const { text } = await dictateSamples(
    encodeSpeech('Right away.', 0.5, 'And more.')
  )

  expect(text).toBe('Right away. And more.')
})

it('loses no word on a phone that needs 9 s for each decode', async () => {
  const { transcriber, dictateSamples } = createSpeechFixture()
  transcriber.transcript = (samples) =>
    waitForDelay(9_000).then(() => decodeSpeech(samples))
  const sentences = createSentences(24)

  const { text } = await dictateSamples(
    encodeSpeech(...sentences.flatMap((sentence) => [sentence, 0.5]))
  )

  expect(text).toBe(sentences.join(' '))
})

it('keeps the language that it detected in the first segment', async () => {
  const { transcriber, dictateSamples } = createSpeechFixture()
  transcriber.detectedLanguage = 'fr'

  await dictateSamples(encodeSpeech(...createSentences(5), 1, 'Encore.'), {
    language: 'auto',
  })

  expect(transcriber.requests.map(({ language }) => language)).toEqual([
    'auto',
    'fr',
  ])
})

it('rejects with ModelLoadError when the model does not load', async () => {
  const { transcriber, dictateSamples } = createSpeechFixture()
  transcriber.onLoad = () => Promise.reject(new Error('bad magic'))

  await expect(dictateSamples(encodeSpeech('Hello.'))).rejects.toThrow(
    ModelLoadError
  )
})

it('reports an engine error from during the recording at the stop', async () => {
  const { transcriber, dictateSamples } = createSpeechFixture()
  transcriber.transcript = () => Promise.reject(new Error('decode failed'))

  await expect(dictateSamples(encodeSpeech('Hello.', 2))).rejects.toThrow(
    'decode failed'
  )
})

it('rejects a pending finish after a cancel', async () => {
  const recording = createSpeechFixture().startRecording(encodeSpeech('Hello.'))
  const result = recording.finish()

  recording.cancel()

  await expect(result).rejects.toThrow(TranscriptionCanceledError)
})

it('reports no text from a decode that ends after a cancel', async () => {
  const { transcriber, startRecording } = createSpeechFixture()
  transcriber.transcript = () => waitForDelay(5_000).then(() => 'Hello.')
  const recording = startRecording(encodeSpeech('Hello.', 1))
  await recording.playAudio()

  recording.cancel()
  await vi.advanceTimersByTimeAsync(5_000)

  expect(recording.reports).toEqual([])
})
