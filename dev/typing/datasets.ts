import { readFileSync } from 'node:fs'
import { z } from 'zod'

const samplesSchema = z
  .array(z.tuple([z.number(), z.number(), z.number()]))
  .optional()

const recordSchema = z.object({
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
      context: sentence.slice(0, match.index),
      typed: match[0],
      expected: match[0],
      alternatives: [],
    }))
  )
}
