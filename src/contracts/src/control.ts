import * as z from 'zod/mini'

/**
 * The `control` document. The Control Center control and the Quick Settings tile
 * write it in Swift and Kotlin, and the app reads it.
 */
export const controlDocumentSchema = z.object({
  version: z.literal(1),
  action: z.enum(['turnOn', 'turnOff']),
  /** A new random UUID for each tap. */
  token: z.string(),
  /** Unix milliseconds. */
  createdAt: z.number(),
})
export type ControlDocument = z.infer<typeof controlDocumentSchema>
