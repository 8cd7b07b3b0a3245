import type { CueMatch } from '../cueMatching'
import type { Language } from '../languages/loadLanguage'
import type { Cue } from '../languages/types'
import {
  hasCue,
  isInsideCue,
  isSameClause,
  listMatches,
  startsWithCue,
} from '../transcript/sentenceQueries'
import type { Sentence } from '../transcript/types'
import { isNegated } from './dialogue'
import { findGovernedVerb } from './findTask'

/** Reaches the "not" of "we should really not". */
const TRAILING_NEGATION_WORD_COUNT = 2
const GROUP_CUES: Cue[] = ['choice', 'proposal', 'directive', 'plan']
const IMPERSONAL_CUES: Cue[] = ['preference', 'requirement', 'specification']

/** A course of action that a sentence puts forward. */
export interface Proposal {
  cue: Cue
  hasChoiceVerb: boolean
}

/** "The parts we use" and "what should we choose" put nothing forward. */
function isEmbedded(sentence: Sentence, { startIndex }: CueMatch): boolean {
  const { words } = sentence
  if (words[startIndex].startsClause) return false
  if (isInsideCue(sentence, startIndex - 1, 'questionWord')) return true
  const nounIndex =
    startIndex - (isInsideCue(sentence, startIndex - 1, 'anaphor') ? 2 : 1)
  const followsNoun =
    Boolean(words[nounIndex]?.term) &&
    !isInsideCue(
      sentence,
      nounIndex,
      'deadline',
      'reversal',
      'proposal',
      'decision'
    )
  // "For the kitchen we use oak" has no other subject or verb.
  const hasMainClause =
    startsWithCue(sentence, 'determiner') ||
    listMatches(sentence, 'polarQuestion').some(
      (verb) =>
        verb.startIndex < startIndex &&
        isSameClause(sentence, verb.startIndex, startIndex)
    )
  return (
    followsNoun &&
    hasMainClause &&
    isInsideCue(sentence, startIndex, 'groupPronoun')
  )
}

function listProposalMatches(sentence: Sentence): CueMatch[] {
  const listMainMatches = (...cues: Cue[]): CueMatch[] =>
    listMatches(sentence, ...cues).filter(
      (match) => !isEmbedded(sentence, match)
    )
  return sentence.isQuestion
    ? listMainMatches('proposal')
    : [
        ...listMainMatches(...GROUP_CUES),
        ...listMatches(sentence, ...IMPERSONAL_CUES),
      ]
}

export function findProposal(
  sentence: Sentence,
  language: Language
): Proposal | null {
  if (hasCue(sentence, 'exclusion') && !sentence.isQuestion)
    return { cue: 'exclusion', hasChoiceVerb: false }

  const matches = listProposalMatches(sentence)
  if (matches.length === 0) return null
  const verb = findGovernedVerb(sentence, matches[0], 'choiceVerb', language)
  const isNegative =
    (verb && isNegated(sentence, verb)) ||
    matches.some(({ startIndex, endIndex }) =>
      isNegated(sentence, {
        startIndex,
        endIndex: endIndex + TRAILING_NEGATION_WORD_COUNT,
      })
    )
  return isNegative
    ? null
    : { cue: matches[0].cue, hasChoiceVerb: verb !== undefined }
}
