import type { Cue } from '../languages/types'
import {
  hasCue,
  isInsideCue,
  isSameClause,
  listMatches,
  listTermsOutside,
} from '../transcript/sentenceQueries'
import type { Sentence } from '../transcript/types'
import { isNegated } from './dialogue'

/** A sentence that repeats less of another one is about a detail of it. */
const MIN_REPEATED_TERM_SHARE = 1 / 3
/** Reaches the noun of "instead of the old van". */
const DROPPED_OPTION_WORD_COUNT = 3
const VALUE_CUES: Cue[] = ['deadline', 'number']
const WORDING_CUES: Cue[] = [
  'decision',
  'directive',
  'reversal',
  'cancellation',
]

/** The terms that say what `sentence` is about, without verbs, dates and numbers. */
export function listSubjectTerms(sentence: Sentence): string[] {
  return listTermsOutside(
    sentence,
    ...WORDING_CUES,
    ...VALUE_CUES,
    'choiceVerb',
    'taskVerb'
  )
}

function listCueSymbols(sentence: Sentence, cue: Cue): string[] {
  return sentence.words
    .filter((_word, index) => isInsideCue(sentence, index, cue))
    .map(({ symbol }) => symbol)
}

/** The terms of `sentence` that `other` lacks, apart from the wording of a decision. */
function listNewTerms(
  sentence: Sentence,
  other: Sentence,
  ignoredCues: Cue[] = []
): string[] {
  return listTermsOutside(sentence, ...WORDING_CUES, ...ignoredCues).filter(
    (term) => !other.terms.has(term)
  )
}

function hasNewValue(sentence: Sentence, other: Sentence, cue: Cue): boolean {
  return sentence.words.some(
    ({ term }, index) =>
      term && !other.terms.has(term) && isInsideCue(sentence, index, cue)
  )
}

/** Whether each sentence names a date, or each a number, that the other lacks. */
export function hasConflictingValue(
  first: Sentence,
  second: Sentence
): boolean {
  return VALUE_CUES.some(
    (cue) => hasNewValue(first, second, cue) && hasNewValue(second, first, cue)
  )
}

function isNegative(sentence: Sentence): boolean {
  const [cancellation] = listMatches(sentence, 'cancellation', 'retraction')
  return cancellation
    ? !isNegated(sentence, cancellation)
    : hasCue(sentence, 'negation')
}

/** The "van" of "forget the van" and of "instead of the van". */
export function listDroppedTerms(sentence: Sentence): string[] {
  return listMatches(sentence, 'retraction', 'replacement').flatMap(
    ({ endIndex }) =>
      sentence.words
        .slice(endIndex, endIndex + DROPPED_OPTION_WORD_COUNT)
        .filter((_word, offset) =>
          isSameClause(sentence, endIndex, endIndex + offset)
        )
        .flatMap(({ term }) => term ?? [])
  )
}

export function dropsOption(later: Sentence, earlier: Sentence): boolean {
  const alreadyDropped = listDroppedTerms(earlier)
  return (
    !isNegative(earlier) &&
    listDroppedTerms(later).every(
      (term) => earlier.terms.has(term) && !alreadyDropped.includes(term)
    )
  )
}

/** Whether `later` repeats `earlier` with either another date or number, or the opposite polarity. */
export function contradictsSentence(
  later: Sentence,
  earlier: Sentence
): boolean {
  const changesPolarity = isNegative(later) !== isNegative(earlier)
  const [laterCount, earlierCount] = [later, earlier].map(
    (sentence) =>
      listTermsOutside(sentence, ...WORDING_CUES, ...VALUE_CUES).length
  )
  return (
    laterCount >= Math.max(1, MIN_REPEATED_TERM_SHARE * earlierCount) &&
    !hasCue(later, 'addition') &&
    listNewTerms(later, earlier, VALUE_CUES).length === 0 &&
    changesPolarity !== hasConflictingValue(later, earlier)
  )
}

function hasNewNoun(later: Sentence, earlier: Sentence): boolean {
  const newTerms = listNewTerms(later, earlier, VALUE_CUES)
  return listMatches(later, 'determiner').some(({ endIndex }) =>
    newTerms.includes(later.words[endIndex]?.term ?? '')
  )
}

/** Whether `later` is `earlier` with a part exchanged: "go with blue" and "go with red". */
export function exchangesPart(later: Sentence, earlier: Sentence): boolean {
  const newTermCount = listNewTerms(later, earlier).length
  const sharesWording =
    newTermCount < listTermsOutside(later, ...WORDING_CUES).length ||
    listCueSymbols(later, 'choiceVerb').some((symbol) =>
      listCueSymbols(earlier, 'choiceVerb').includes(symbol)
    )
  return (
    (sharesWording ||
      (hasConflictingValue(later, earlier) && !hasNewNoun(later, earlier))) &&
    newTermCount <= Math.max(1, listNewTerms(earlier, later).length)
  )
}
