import { listSentenceIndices } from './sections/selectItems'
import type { Candidate } from './sections/types'
import { hasFinalMark } from './transcript/splitSentences'
import type { Transcript } from './transcript/types'
import type { NoteItem } from './types'

function appendFinalMark(text: string): string {
  // Thai and Lao end a sentence with a space.
  if (hasFinalMark(text) || /[…ก-໙]$/.test(text)) return text
  return /[ぁ-鿿]$/.test(text) ? `${text}。` : `${text}.`
}

export function joinSentences(sentences: readonly NoteItem[]): string {
  return sentences
    .map(({ text }) => appendFinalMark(text))
    .join(' ')
    .replace(/([。！？]) /g, '$1')
}

/** One item for each of `candidates`, in spoken order. */
export function formatItems(
  { sentences }: Transcript,
  candidates: Candidate[]
): NoteItem[] {
  return [...candidates]
    .sort((first, second) => first.index - second.index)
    .map((candidate) =>
      listSentenceIndices(candidate).map((index) => sentences[index])
    )
    .map((quoted) => ({
      text: joinSentences(quoted),
      startSec: quoted[0].startSec,
    }))
}
