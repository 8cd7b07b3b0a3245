import * as z from 'zod/mini'

/**
 * The `shared-text` document. The iOS share extension writes it in Swift and opens
 * `orbquill://translate`; the app reads and deletes it.
 */
export const sharedTextDocumentSchema = z.object({
  version: z.literal(1),
  text: z.string(),
  /** Unix milliseconds. */
  createdAt: z.number(),
})
