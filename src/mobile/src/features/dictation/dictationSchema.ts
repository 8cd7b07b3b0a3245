import * as z from 'zod/mini'
import { placeSchema } from '@/features/places/placeSchema'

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
  lat: z.nullable(placeSchema.shape.lat),
  lon: z.nullable(placeSchema.shape.lon),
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
