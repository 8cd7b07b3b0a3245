import { readFileSync } from 'node:fs'
import { z } from 'zod'

const samplesSchema = z
  .array(z.tuple([z.number(), z.number(), z.number()]))
  .optional()

const recordSchema = z.object({
  participant: z.string().optional(),
  /** The text that the word is from. */
  document: z.string().optional(),
  /** The correct text before the word. */
  context: z
    .string()
    .nullable()
    .transform((context) => context ?? ''),
  typed: z.string().default(''),
  expected: z.string(),
  alternatives: z.array(z.string()).default([]),
  taps: samplesSchema,
  points: samplesSchema,
})

/** One word, entered as `taps`, as the glide `points`, or else as the text `typed`. */
export type WordRecord = z.infer<typeof recordSchema>

const WORD = /[A-Za-z]+(?:'[A-Za-z]+)*/g

/** The decoder's costs were fitted on the other folds, so changing the split invalidates it. */
const FOLD_COUNT = 6
const HELD_OUT_FOLDS = [3, 5]

export function readLines(path: string): string[] {
  return new TextDecoder()
    .decode(readFileSync(path))
    .split(/\r?\n/)
    .filter((line) => line !== '')
}

export function readRecords(path: string): WordRecord[] {
  return readLines(path).map((line, index) => {
    try {
      return recordSchema.parse(JSON.parse(line))
    } catch (error) {
      throw new Error(`invalid record ${index + 1} in ${path}`, {
        cause: error,
      })
    }
  })
}

/** Each word of the sentences, typed correctly after the words before it. */
export function listSentenceWords(sentences: string[]): WordRecord[] {
  return sentences.flatMap((sentence) =>
    Array.from(sentence.matchAll(WORD), (match) => ({
      document: sentence,
      context: sentence.slice(0, match.index),
      typed: match[0],
      expected: match[0],
      alternatives: [],
    }))
  )
}

/** Whether the record was left out of fitting. One typist, document or word is in a single fold. */
export function isHeldOut({
  participant,
  document,
  expected,
}: WordRecord): boolean {
  return HELD_OUT_FOLDS.includes(
    hashText(participant ?? document ?? expected) % FOLD_COUNT
  )
}

/** A multiplicative hash with the FNV prime, without its poorly mixed low bits. */
function hashText(text: string): number {
  let hash = 7
  for (const character of text)
    hash = Math.imul(hash ^ character.charCodeAt(0), 0x01000193)
  return hash >>> 9
}
