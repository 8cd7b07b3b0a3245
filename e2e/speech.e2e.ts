import { expect, it } from 'vitest'
import { SAMPLE_RATE } from '@/services/Microphone'
import {
  computeWordErrorRate,
  splitWords,
} from '../dev/speech/benchmark/wordErrors'
import { createNodeTranscriber } from '../dev/speech/createNodeTranscriber'
import { paceBuffers } from '../dev/speech/paceBuffers'
import { playDictation } from '../dev/speech/playDictation'
import { readWavSamples } from '../dev/speech/readWavSamples'
import { replaySpeech } from '../dev/speech/replaySpeech'
import { SAMPLE_CLIPS } from '../dev/speech/sampleClips'

const message = await readWavSamples(SAMPLE_CLIPS.message.path)
const standUp = await readWavSamples(SAMPLE_CLIPS.standUp.path)
const MESSAGE_WORDS = splitWords(SAMPLE_CLIPS.message.text)

/** Between "payment page," and "and all of the tests". */
const STAND_UP_MID_SENTENCE_SAMPLE = 6.5 * SAMPLE_RATE

/** The same white noise on every run. */
function createNoise(durationSec: number, amplitude: number) {
  let state = 1
  return Int16Array.from({ length: durationSec * SAMPLE_RATE }, () => {
    state = (state * 48_271) % 0x7fffffff
    return amplitude * (state / 0x40000000 - 1)
  })
}

function createRoomTone(durationSec: number) {
  return createNoise(durationSec, 100)
}

async function dictateClips(...clips: Int16Array[]) {
  const { text } = await playDictation({
    modelId: 'micro',
    language: 'en',
    buffers: paceBuffers(clips),
  })
  return text
}

it.each([
  ['silence', 0],
  ['loud noise', 8_000],
])('writes nothing for %s', async (_, amplitude) => {
  expect(await dictateClips(createNoise(3, amplitude))).toBe('')
})

it('invents no closing phrase for 4 s of room tone', async () => {
  expect(splitWords(await dictateClips(message, createRoomTone(4)))).toEqual(
    MESSAGE_WORDS
  )
})

it('keeps the first and last words when no silence surrounds them', async () => {
  const isAudible = (sample: number) => Math.abs(sample) > 500
  const speech = message.slice(
    message.findIndex(isAudible),
    message.findLastIndex(isAudible)
  )

  expect(splitWords(await dictateClips(speech))).toEqual(MESSAGE_WORDS)
})

it('forces no full stop into a 3 s pause', async () => {
  const text = await dictateClips(
    standUp.slice(0, STAND_UP_MID_SENTENCE_SAMPLE),
    createRoomTone(3),
    standUp.slice(STAND_UP_MID_SENTENCE_SAMPLE, 9 * SAMPLE_RATE)
  )

  expect(text).toMatch(/payment page,? and all/)
})

it('writes every sentence of 90 s of speech once, in order', async () => {
  const expectedText = `${SAMPLE_CLIPS.standUp.text} `.repeat(3)

  const { text } = await playDictation({
    modelId: 'micro',
    language: 'en',
    buffers: paceBuffers([standUp, standUp, standUp], 5),
  })

  expect(
    computeWordErrorRate([{ expectedText, actualText: text }])
  ).toBeLessThan(0.02)
})

it('replays several files as one dictation', async () => {
  const { path } = SAMPLE_CLIPS.message

  const { text } = await replaySpeech({
    audioPaths: [path, SAMPLE_CLIPS.standUp.path],
  })

  expect(text).toMatch(/^I am running .* a seat\. Good morning.* for today\.$/)
})

it('rejects a file that is not a model', async () => {
  const transcriber = await createNodeTranscriber()

  await expect(
    transcriber.loadRecognizer(SAMPLE_CLIPS.message.path, 'whisper')
  ).rejects.toThrow('Failed to initialize')
})
