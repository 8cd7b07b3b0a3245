import * as z from 'zod'
import { extractNotes } from '@/features/notes/extractNotes'
import type { Notes } from '@/features/notes/types'

export const timedTextSchema = z.object({
  text: z.string(),
  startSec: z.number().nonnegative(),
  endSec: z.number().nonnegative(),
})

const inputSchema = z.object({
  sentences: z.array(timedTextSchema),
  language: z.string().default('en'),
})

/** Returns the notes that the app makes of a transcript. */
export async function replayNotes(input: unknown): Promise<Notes> {
  return extractNotes(inputSchema.parse(input))
}
