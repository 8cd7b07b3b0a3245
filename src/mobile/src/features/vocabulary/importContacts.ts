import type { ContactPicker } from '@/services/ContactPicker'
import type { TermRepository } from './storage/createTermRepository'
import { parseTermDrafts } from './termSchema'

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
  const drafts = parseTermDrafts(
    names.map((name) => ({
      phrase: name.replace(NAME_DECORATION, ' '),
      replacement: '',
    }))
  )
  const duplicates = await Promise.all(
    drafts.map(({ phrase }) => repository.findTerm(phrase))
  )
  const newDrafts = drafts.filter((_, index) => duplicates[index] === null)
  if (newDrafts.length > 0) await repository.addTerms(newDrafts, 'contact')
  return { pickedCount: names.length, addedCount: newDrafts.length }
}
