import { afterEach, beforeEach, expect, it, vi } from 'vitest'
import { SAMPLE_RATE } from '@/services/Microphone'
import { MAX_RECOGNITION_SEC } from '@/services/Transcriber'
import {
  createSentences,
  createSpeechFixture,
} from '../../../test/speech/createSpeechFixture'
import { encodeSpeech } from '../../../test/speech/encodedSpeech'

const SENTENCES = createSentences(40)
const MEETING = encodeSpeech(
  ...SENTENCES.flatMap((sentence) => [sentence, 0.5])
)

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

it('writes every sentence once, in order', async () => {
  const recording = createSpeechFixture().startRecording(MEETING, {
    priority: 'batch',
  })

  expect((await recording.finish()).text).toBe(SENTENCES.join(' '))
})

it('times a segment by its position in the recording', async () => {
  const recording = createSpeechFixture().startRecording(
    encodeSpeech(100, 'Hello.', 5),
    { priority: 'batch' }
  )

  expect((await recording.finish()).segments).toEqual([
    { text: 'Hello.', startSec: 99.5, endSec: 100.6 },
  ])
})

it('resumes from a progress report without losing or repeating a word', async () => {
  const { startRecording } = createSpeechFixture()
  const firstRun = startRecording(MEETING, { priority: 'batch' })
  await firstRun.finish()
  const { text, decodedSampleCount } = firstRun.reports[1]

  const rest = await startRecording(MEETING, {
    priority: 'batch',
    startSample: decodedSampleCount,
  }).finish()

  expect(`${text} ${rest.text}`).toBe(SENTENCES.join(' '))
})

it('reports progress through a long silence', async () => {
  const recording = createSpeechFixture().startRecording(encodeSpeech(90), {
    priority: 'batch',
  })

  await recording.finish()

  expect(
    recording.reports.map((report) => report.decodedSampleCount / SAMPLE_RATE)
  ).toEqual([29.5, 59.5])
})

it('reads at most 32 s of a long recording at a time', async () => {
  let maxReadLength = 0
  const source = {
    async readSamples(startSample: number, endSample: number) {
      maxReadLength = Math.max(maxReadLength, endSample - startSample)
      return MEETING.slice(startSample, endSample)
    },
  }

  await createSpeechFixture()
    .startRecording(MEETING, { priority: 'batch', source })
    .finish()

  expect(maxReadLength).toBeLessThanOrEqual(32 * SAMPLE_RATE)
})

it('never exceeds the length that a recognizer takes', async () => {
  const { transcriber, startRecording } = createSpeechFixture()

  await startRecording(encodeSpeech(...SENTENCES), {
    priority: 'batch',
  }).finish()

  const lengths = transcriber.requests.map(({ samples }) => samples.length)
  expect(Math.max(...lengths)).toBeLessThanOrEqual(
    MAX_RECOGNITION_SEC * SAMPLE_RATE
  )
})

it('decodes nothing while a dictation is open', async () => {
  const { transcriber, startRecording } = createSpeechFixture()
  startRecording(encodeSpeech('Hello.'))

  void startRecording(MEETING, { priority: 'batch' }).finish()
  await vi.advanceTimersByTimeAsync(10_000)

  expect(transcriber.requests).toEqual([])
})

it('continues after the dictation ends', async () => {
  const { startRecording } = createSpeechFixture()
  const dictation = startRecording(encodeSpeech('Hello.'))
  const result = startRecording(MEETING, { priority: 'batch' }).finish()
  await dictation.playAudio()

  await dictation.finish()
  await vi.advanceTimersByTimeAsync(1_000)

  expect((await result).text).toBe(SENTENCES.join(' '))
})
