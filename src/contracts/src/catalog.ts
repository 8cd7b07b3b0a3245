import * as z from 'zod/mini'

/** Decimal, as the phones' storage settings count. */
export const BYTES_PER_MB = 1_000_000

/** The app uses it as a directory name. */
export const entryIdSchema = z.string().check(z.regex(/^[a-z0-9-]{1,40}$/))

export const remoteFileSchema = z.object({
  url: z.string().check(z.regex(/^https?:\/\/\S+$/)),
  sha256: z.string().check(z.regex(/^[0-9a-f]{64}$/)),
  sizeBytes: z.int().check(z.positive()),
})
export type RemoteFile = z.infer<typeof remoteFileSchema>

/** A list that is not empty and repeats no id. */
export function createEntryListSchema<Entry extends { id: string }>(
  entrySchema: z.ZodMiniType<Entry>
): z.ZodMiniType<Entry[]> {
  return z.array(entrySchema).check(
    z.minLength(1),
    z.refine(
      (entries) => new Set(entries.map(({ id }) => id)).size === entries.length,
      'ids must be unique'
    )
  )
}

export const MAX_RATING = 5
const ratingSchema = z.int().check(z.minimum(1), z.maximum(MAX_RATING))

export const speechModelSchema = z.extend(remoteFileSchema, {
  id: entryIdSchema,
  name: z.string().check(z.minLength(1)),
  version: z.string(),
  family: z.enum(['whisper', 'parakeet']),
  tier: z.enum(['free', 'premium']),
  /** ISO 639 codes, as the engine spells them. */
  languages: z.array(z.string()).check(z.minLength(1)),
  sizeMb: z.number().check(z.positive()),
  ramMb: z.number().check(z.positive()),
  speed: ratingSchema,
  accuracy: ratingSchema,
  /** False when decoding exceeds the CPU time that iOS allows in the background. */
  isFastEnoughForKeyboard: z.boolean(),
  /** The voice activity detector, which is installed with the model. */
  voiceDetector: remoteFileSchema,
})
export type SpeechModel = z.infer<typeof speechModelSchema>

/** The response of `GET /catalog`. */
export const catalogSchema = z.object({
  models: createEntryListSchema(speechModelSchema),
})
export type Catalog = z.infer<typeof catalogSchema>
