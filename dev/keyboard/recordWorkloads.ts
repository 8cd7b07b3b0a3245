import { join } from 'node:path'
import { createPredictor } from '@orbquill/keyboard/prediction/createPredictor'
import { LEARNED_WORDS_STORAGE_KEY } from '@orbquill/keyboard/typing/learnedWords'
import fc from 'fast-check'
import type { FakeHostOptions } from '../../src/keyboard/test/createFakeHost'
import { createSettingsContent } from '../../src/keyboard/test/factories'
import { readBundledResource } from '../../src/keyboard/test/readBundledResource'
import { readRecords } from '../typing/datasets'
import type { WordRecord } from '../typing/datasets'
import { createRecorder } from './createRecorder'
import type { Recording } from './createRecorder'

const COMPARISON_PRESS_COUNT = 3000
const PACED_PRESS_COUNT = 300
const GLIDE_COUNT = 300
const LONG_FIELD_TEXT = 'This is a sentence. '.repeat(5000)
const INVENTED_WORD_COUNT = 5000
const LONG_WORD_LENGTH = 500

export type Workloads = Record<
  | 'start'
  | 'typing'
  | 'fullStorage'
  | 'paced'
  | 'shortField'
  | 'longField'
  | 'twoLanguages'
  | 'longWord'
  | 'glides'
  | 'emoji',
  Recording
>

/** Types people's taps, repeating the records as needed. `prefix` precedes each sentence. */
function recordTyping(
  records: WordRecord[],
  pressCount: number,
  options: FakeHostOptions,
  prefix = ''
): Recording {
  const recorder = createRecorder(options)
  for (let index = 0, typedCount = 0; typedCount < pressCount; index++) {
    const { context, taps = [] } = records[index % records.length]
    recorder.host.setEditorContent({ textBefore: prefix + context })
    recorder.driver.playTaps(taps)
    recorder.driver.tapTarget('key-space')
    typedCount += taps.length + 1
  }
  return recorder.recording
}

/** Learns more invented words, and pairs of them, than the keyboard retains. */
function buildFullStorage(): Record<string, string> {
  const predictor = createPredictor({
    readResource: readBundledResource,
    learnedWordsSnapshot: null,
  })
  predictor.setLanguages(['en'])
  predictor.startField({ allowsLearning: true })
  const words = fc.sample(fc.stringMatching(/^[a-z]{6,10}$/), {
    seed: 1,
    numRuns: INVENTED_WORD_COUNT,
  })
  words.forEach((word, index) => {
    predictor.recordWord({ textBefore: '', word: `${word}s`, source: 'typed' })
    predictor.recordWord({
      textBefore: `${words.at(index - 1)} `,
      word,
      source: 'picked',
    })
  })
  return {
    [LEARNED_WORDS_STORAGE_KEY]: predictor.takeLearnedWordsSnapshot() ?? '',
  }
}

function recordLongWord(): Recording {
  const { recording, driver } = createRecorder({})
  const word = ''.padEnd(LONG_WORD_LENGTH, 'international')
  for (const letter of word) driver.tapTarget(`key-${letter}`)
  return recording
}

function recordGlides(records: WordRecord[]): Recording {
  const { recording, host, driver } = createRecorder({})
  const stride = Math.ceil(records.length / GLIDE_COUNT)
  const sampledRecords = records.filter((_, index) => index % stride === 0)
  for (const { context, points = [] } of sampledRecords) {
    host.setEditorContent({ textBefore: context })
    driver.playGlide(points)
    host.advanceTime(1000)
  }
  return recording
}

function recordEmoji(): Recording {
  const { recording, host, driver } = createRecorder({})
  driver.tapTarget('key-emoji')
  for (let flickIndex = 0; flickIndex < 20; flickIndex++) {
    driver.dragThrough(
      [
        { x: 300, y: 100 },
        { x: 150, y: 100 },
      ],
      50
    )
    host.advanceTime(2000)
  }
  driver.tapTarget('emoji-search')
  for (const letter of 'smile') driver.tapTarget(`key-${letter}`)
  return recording
}

export function recordWorkloads(
  dataDirectory: string,
  pressCount: number
): Workloads {
  const taps = readRecords(join(dataDirectory, 'taps_velocitap.jsonl'))
  const swipes = readRecords(join(dataDirectory, 'swipes_futo.jsonl'))
  const storage = buildFullStorage()
  const documents = { settings: createSettingsContent() }
  return {
    typing: recordTyping(taps, pressCount, {}),
    fullStorage: recordTyping(taps, COMPARISON_PRESS_COUNT, {
      storage: { ...storage },
    }),
    paced: recordTyping(taps, PACED_PRESS_COUNT, { storage: { ...storage } }),
    start: createRecorder({ storage, documents }).recording,
    shortField: recordTyping(taps, COMPARISON_PRESS_COUNT, {}),
    longField: recordTyping(taps, COMPARISON_PRESS_COUNT, {}, LONG_FIELD_TEXT),
    twoLanguages: recordTyping(taps, COMPARISON_PRESS_COUNT, {
      languages: ['en', 'es'],
    }),
    longWord: recordLongWord(),
    glides: recordGlides(swipes),
    emoji: recordEmoji(),
  }
}
