import { KEYBOARD_LANGUAGES } from '@orbquill/contracts/keyboardSettings'
import { isKeypadField } from '@orbquill/keyboard/layout/defineKeypadRows'
import { z } from 'zod'
import { createTestKeyboard } from '../../src/keyboard/test/createTestKeyboard'
import { replayFieldSchema } from './replayFieldSchema'

/** Far outside the keyboard, and far longer than a word. They bound the simulated work. */
const MAX_KEY_UNITS = 100
const MAX_SAMPLE_TIME_MS = 3_600_000

const coordinateSchema = z.number().min(-MAX_KEY_UNITS).max(MAX_KEY_UNITS)
const samplesSchema = z
  .array(
    z.tuple([
      coordinateSchema,
      coordinateSchema,
      z.number().max(MAX_SAMPLE_TIME_MS),
    ])
  )
  .default([])

const inputSchema = replayFieldSchema
  .extend({
    languages: z.array(z.enum(KEYBOARD_LANGUAGES)).min(1).default(['en']),
    taps: samplesSchema,
    glidePoints: samplesSchema,
    typedText: z.string().default(''),
  })
  .refine(
    ({ fieldType, taps, glidePoints }) =>
      !isKeypadField(fieldType) || taps.length + glidePoints.length === 0,
    'taps and glidePoints are in letter-key units, and this fieldType has no letter keys'
  )

export interface KeyboardReplay {
  /** The whole field. */
  text: string
  /** The words in the bar, from the left. */
  suggestions: string[]
  /** The decoder's ranking, best first. */
  candidates: string[]
}

/** Plays `input` as touches on a new engine, which has default settings and nothing learned. */
export function replayKeyboard(input: unknown): KeyboardReplay {
  const {
    textBefore,
    textAfter,
    fieldType,
    languages,
    taps,
    glidePoints,
    typedText,
  } = inputSchema.parse(input)
  const keyboard = createTestKeyboard({
    textBefore,
    textAfter,
    field: { type: fieldType },
    languages,
  })
  keyboard.playTaps(taps)
  keyboard.playGlide(glidePoints)
  keyboard.typeText(typedText)
  return {
    text: keyboard.getText(),
    suggestions: keyboard.getSuggestions(),
    candidates: keyboard.getCandidates(),
  }
}
