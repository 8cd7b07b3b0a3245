import * as z from 'zod/mini'

export const dictationSchema = z.object({
  id: z.uuid(),
  /** Until the status is `done`, the text so far, which can be empty. */
  text: z.string(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  durationSec: z.number().check(z.nonnegative()),
  modelId: z.string(),
  /** An ISO 639 code, or `auto` while it is unknown. */
  language: z.string(),
  sourceApp: z.nullable(z.string()),
  status: z.enum(['recording', 'unfinished', 'done', 'failed']),
  /** Null once the status is `done`. */
  audioPath: z.nullable(z.string()),
  placeId: z.nullable(z.uuid()),
  lat: z.nullable(z.number().check(z.gte(-90), z.lte(90))),
  lon: z.nullable(z.number().check(z.gte(-180), z.lte(180))),
  wordCount: z.int().check(z.nonnegative()),
  /** False only for a free user's latest result, which their next result replaces. */
  isSaved: z.boolean(),
})

export type Dictation = z.infer<typeof dictationSchema>

export interface DictationPlace {
  placeId: string
  lat: number
  lon: number
}
