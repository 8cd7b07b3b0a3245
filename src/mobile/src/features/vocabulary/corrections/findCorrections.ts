import { foldText } from '@/features/formatting/tokens'
import { MAX_TERM_LENGTH, parseTermDrafts } from '../termSchema'
import type { TermDraft, TermInput } from '../termSchema'
import { findSubstitutions, joinWords } from './findSubstitutions'
import type { Substitution, Word } from './findSubstitutions'
import { scoreRespelling } from './scoreRespelling'

/** An engine splits an unknown name into a few words at most, so a longer change is a rewrite. */
const MAX_WORD_COUNT = 4
/** Han characters hide their sound, so any such change counts. A single one is part of many words. */
const IDEOGRAPHIC_NAME = /^\p{Script=Han}{2,}$/u

/** Every run of consecutive words within one clause. */
function listPhrases(words: Word[]): Word[][] {
  return words
    .flatMap((_, startIndex) =>
      words
        .slice(startIndex)
        .map((_word, offset) =>
          words.slice(startIndex, startIndex + offset + 1)
        )
    )
    .filter(
      (phrase) =>
        !phrase
          .slice(1)
          .some((word) => word.isSentenceStart || /[,;]/.test(word.separator))
    )
    .filter((phrase) => joinWords(phrase).length <= MAX_TERM_LENGTH)
}

/** The best-matching part, which leaves out a rewrite beside it: "kwan tomorrow" to "Quan today". */
function findBestMatch(substitution: Substitution): Substitution | null {
  const previousPhrases = listPhrases(substitution.previousWords)
  const editedPhrases = listPhrases(substitution.editedWords)
  let bestMatch: Substitution | null = null
  let bestScore = -Infinity
  for (const previousWords of previousPhrases) {
    for (const editedWords of editedPhrases) {
      const score = scoreRespelling({ previousWords, editedWords })
      if (score !== null && score > bestScore) {
        bestMatch = { previousWords, editedWords }
        bestScore = score
      }
    }
  }
  return bestMatch
}

function findRespellings(substitution: Substitution): Substitution[] {
  const sides = [substitution.previousWords, substitution.editedWords]
  if (sides.some(({ length }) => length === 0 || length > MAX_WORD_COUNT))
    return []
  if (sides.every((words) => IDEOGRAPHIC_NAME.test(joinWords(words))))
    return [substitution]

  const match = findBestMatch(substitution)
  if (match === null) return []
  const matchedWords = [...match.previousWords, ...match.editedWords]
  const [previousWords, editedWords] = sides.map((words) =>
    words.filter((word) => !matchedWords.includes(word))
  )
  return [match, ...findRespellings({ previousWords, editedWords })]
}

function convertToInput({
  previousWords,
  editedWords,
}: Substitution): TermInput {
  const previous = joinWords(previousWords)
  const replacement = joinWords(editedWords)
  return {
    phrase:
      foldText(previous) === foldText(replacement) ? replacement : previous,
    replacement,
  }
}

/** The terms that would have produced the respelled words of an edit. */
export function findCorrections(
  previousText: string,
  editedText: string
): TermDraft[] {
  return parseTermDrafts(
    findSubstitutions(previousText, editedText)
      .flatMap(findRespellings)
      .map(convertToInput)
  )
}
