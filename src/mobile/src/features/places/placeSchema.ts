import * as z from 'zod/mini'

export const MAX_NAME_LENGTH = 40
export const MIN_RADIUS_M = 50
export const MAX_RADIUS_M = 2000

export const placeSchema = z.object({
  id: z.uuid(),
  name: z.string().check(
    z.trim(),
    z.minLength(1),
    // Counts code points, so that an emoji is one character.
    z.refine((name) => [...name].length <= MAX_NAME_LENGTH)
  ),
  lat: z.number().check(z.gte(-90), z.lte(90)),
  lon: z.number().check(z.gte(-180), z.lte(180)),
  radiusM: z.int().check(z.gte(MIN_RADIUS_M), z.lte(MAX_RADIUS_M)),
  updatedAt: z.iso.datetime(),
})

export type Place = z.infer<typeof placeSchema>

/** Converts typed text to a `PlaceDraft`. */
export const placeInputSchema = z.object({
  name: placeSchema.shape.name,
  radiusM: z.pipe(z.coerce.number<string>(), placeSchema.shape.radiusM),
})

export type PlaceInput = z.input<typeof placeInputSchema>
export type PlaceDraft = z.output<typeof placeInputSchema>
