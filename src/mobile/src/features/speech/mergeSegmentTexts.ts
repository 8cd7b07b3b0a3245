import {
  joinTokens,
  tokenizeSimpleWords,
  type Token,
} from '@/features/formatting/tokens'

/** More than the fastest speaker fits into the overlap; an ideograph counts as a word. */
const MAX_OVERLAP_WORD_COUNT = 16

/** A single shared word is too often a coincidence. */
const MIN_MATCH_WORD_COUNT = 2

export interface MergedTexts {
  previousText: string
  /** Starts with the space that separates it from `previousText`, in scripts that have one. */
  nextText: string
}

interface Match {
  previousIndex: number
  nextIndex: number
  wordCount: number
}

function countMatchingWords(previous: Token[], next: Token[]): number {
  return previous.findIndex(
    ({ key }, index) => key === '' || key !== next[index].key
  )
}

/** The longest shared run of words. Of equal runs, the one that drops the fewest words wins. */
function findMatch(previous: Token[], next: Token[]): Match | null {
  const previousCount = previous.length - 1
  let match: Match | null = null
  for (let overlap = 1; overlap <= MAX_OVERLAP_WORD_COUNT; overlap++) {
    const nextEnd = Math.min(overlap, next.length)
    for (let nextIndex = 0; nextIndex < nextEnd; nextIndex++) {
      const previousIndex = previousCount - overlap + nextIndex
      if (previousIndex < 0) continue
      const wordCount = countMatchingWords(
        previous.slice(previousIndex),
        next.slice(nextIndex)
      )
      if (wordCount > (match?.wordCount ?? MIN_MATCH_WORD_COUNT - 1)) {
        match = { previousIndex, nextIndex, wordCount }
      }
    }
  }
  return match
}

/** Splits after the word that ends at `offset` and what is attached to it: "'t", ".", "。". */
function splitAfterWord(text: string, offset: number): MergedTexts {
  const [attachedText] = /^(?:[!-~À-ÿ’]|\p{P}| [?!:;»])*/u.exec(
    text.slice(offset)
  ) ?? ['']
  const index = offset + attachedText.length
  return { previousText: text.slice(0, index), nextText: text.slice(index) }
}

/**
 * Merges the texts of two segments whose audio overlaps. From the first shared words on,
 * `nextText` wins: its decode heard both sides of the cut, so it knows whether the
 * sentence ends there. Returns null when the texts share no words.
 */
export function mergeOverlappingTexts(
  previousText: string,
  nextText: string
): MergedTexts | null {
  const previous = tokenizeSimpleWords(previousText)
  const next = tokenizeSimpleWords(nextText)
  const match = findMatch(previous, next)
  if (!match) return null

  // The first shared word comes from `previous`, since a decode capitalizes its first word.
  const tokens = [
    ...previous.slice(0, match.previousIndex + 1),
    ...next.slice(match.nextIndex + 1),
  ]
  const offset = joinTokens(tokens.slice(0, previous.length - 1)).length
  return splitAfterWord(joinTokens(tokens), offset)
}

/** Joins texts that were decoded apart, where only their own marks show that a sentence goes on. */
export function mergeAdjacentTexts(
  previousText: string,
  nextText: string
): MergedTexts {
  if (nextText === '') return { previousText, nextText }
  const trailingMark = /^\p{Ll}/u.test(nextText) ? /[.…]+$/ : /(\.{2,}|…)$/
  return {
    previousText: previousText.replace(trailingMark, ''),
    nextText: ` ${nextText}`,
  }
}
