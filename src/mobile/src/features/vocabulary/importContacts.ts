import type { ContactPicker } from '@/services/ContactPicker'
import type { TermRepository } from './storage/createTermRepository'
import { getPhraseKey, termInputSchema } from './termSchema'
import type { TermDraft } from './termSchema'

export interface ImportResult {
  pickedCount: number
  addedCount: number
}

/** Notes in brackets, emoji and direction marks, which nobody dictates: "Zoë (work) ❤️". */
const NAME_DECORATION =
  /\(.*?\)|\[.*?\]|\uFE0F|[^\p{L}\p{M}\p{N}\s'’.,&@+\u200C-]/gu

/** Adds each picked name whole: "Will" or "Rose" alone would capitalize an ordinary word. */
export async function importContacts(
  contactPicker: ContactPicker,
  repository: TermRepository
): Promise<ImportResult> {
  const names = await contactPicker.pickContactNames()
  const draftsByKey = new Map<string, TermDraft>()
  for (const name of names) {
    const { data: draft } = termInputSchema.safeParse({
      phrase: name.replace(NAME_DECORATION, ' '),
      replacement: '',
    })
    if (draft && (await repository.findTerm(draft.phrase)) === null) {
      draftsByKey.set(getPhraseKey(draft.phrase), draft)
    }
  }
  if (draftsByKey.size > 0)
    await repository.addTerms([...draftsByKey.values()], 'contact')
  return { pickedCount: names.length, addedCount: draftsByKey.size }
}
