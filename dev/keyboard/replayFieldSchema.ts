import * as z from 'zod'

const contextSchema = z
  .string()
  .nullish()
  .transform((text) => text ?? '')

/** The part of a replay input that describes the text field. */
export const replayFieldSchema = z.object({
  textBefore: contextSchema,
  textAfter: contextSchema,
  fieldType: z
    .enum([
      'text',
      'email',
      'url',
      'search',
      'number',
      'phone',
      'password',
      'pin',
    ])
    .default('text'),
})
