import * as z from 'zod/mini'
import { foldText, hasWordCharacter } from '@/features/formatting/tokens'

/** Fits a full name or an address, and bounds the document that the keyboard parses. */
export const MAX_TERM_LENGTH = 100

const termTextSchema = z.string().check(
  z.overwrite((text) => text.replace(/\s+/g, ' ')),
  z.trim(),
  z.normalize('NFC'),
  z.maxLength(MAX_TERM_LENGTH)
)

export const termSchema = z.object({
  id: z.uuid(),
  phrase: termTextSchema.check(z.refine(hasWordCharacter)),
  /** Null writes `phrase` itself. */
  replacement: z.nullable(termTextSchema.check(z.minLength(1))),
  source: z.enum(['manual', 'correction', 'contact']),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
})

export type Term = z.infer<typeof termSchema>
export type TermDraft = Pick<Term, 'phrase' | 'replacement'>

/** Converts typed text to a `TermDraft`. */
export const termInputSchema = z.pipe(
  z.object({ phrase: termSchema.shape.phrase, replacement: termTextSchema }),
  z.transform(({ phrase, replacement }): TermDraft => ({
    phrase,
    replacement:
      replacement === '' || replacement === phrase ? null : replacement,
  }))
)

export type TermInput = z.input<typeof termInputSchema>

/** Equal for phrases that match the same dictated words, which makes them duplicates. */
export function getPhraseKey(phrase: string): string {
  return foldText(phrase).replace(/[\s-]+/g, ' ')
}

/** Drops invalid inputs. Among duplicates, the last one is kept. */
export function parseTermDrafts(inputs: TermInput[]): TermDraft[] {
  const drafts = inputs.flatMap(
    (input) => termInputSchema.safeParse(input).data ?? []
  )
  return [
    ...new Map(
      drafts.map((draft) => [getPhraseKey(draft.phrase), draft])
    ).values(),
  ]
}
