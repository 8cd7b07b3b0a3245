import {
  countTermsOutside,
  hasCue,
  isSameClause,
  listMatches,
  startsWithCue,
} from '../transcript/sentenceQueries'
import type { Sentence, Transcript } from '../transcript/types'
import { getDecisionFeatures } from './decisionFeatures'
import { getReaction, type Reaction } from './dialogue'
import { findProposal, type Proposal } from './findProposal'
import { isConcrete, isShortCall } from './sentenceStatistics'
import type { Candidate } from './types'

/** A longer sentence argues for an option more often than it settles one. */
const MAX_IMPLICIT_WORD_COUNT = 30

/** The number of words that say what a decision is about. */
function countSubjectTerms(sentence: Sentence): number {
  return countTermsOutside(
    sentence,
    'decision',
    'choice',
    'choiceVerb',
    'agreement',
    'reversal',
    'retraction'
  )
}

/** "We decided not to renew" and "Forget the car" state one; "we have not decided" does not. */
function statesDecision(sentence: Sentence): boolean {
  if (sentence.isQuestion) return false
  const qualifiers = listMatches(
    sentence,
    'negation',
    'condition',
    'wish',
    'requirement',
    'hedge'
  )
  const retractions = listMatches(sentence, 'retraction').filter(
    ({ startIndex }) =>
      startIndex <= sentence.bodyIndex ||
      sentence.words[startIndex].startsClause
  )
  return [...listMatches(sentence, 'decision'), ...retractions].some(
    (match) =>
      !qualifiers.some(
        ({ startIndex }) =>
          startIndex < match.startIndex &&
          isSameClause(sentence, startIndex, match.startIndex)
      )
  )
}

function isAside(sentence: Sentence): boolean {
  return (
    hasCue(sentence, 'wish', 'smallTalk', 'deferral') ||
    (hasCue(sentence, 'procedure') && !hasCue(sentence, 'deadline'))
  )
}

/** A tentative proposal needs clear agreement, a plain one a reply, and a plan no objection. */
function isAccepted(
  sentence: Sentence,
  { cue }: Proposal,
  reaction: Reaction
): boolean {
  const isTentative =
    cue === 'preference' ||
    hasCue(sentence, 'hedge') ||
    (!sentence.isQuestion && hasCue(sentence, 'condition'))
  if (isTentative) return reaction === 'agreed'
  return reaction !== 'rejected' && (cue !== 'proposal' || reaction !== 'none')
}

function isExplicitChoice(
  transcript: Transcript,
  sentence: Sentence,
  { cue, hasChoiceVerb }: Proposal,
  reaction: Reaction
): boolean {
  const isAgreed = reaction === 'agreed'
  const isReversal = hasCue(sentence, 'reversal')
  switch (cue) {
    case 'choice':
      return true
    case 'proposal':
      // An acknowledgement of "Should we use it?" is a yes.
      return isAgreed || (sentence.isQuestion && hasChoiceVerb)
    case 'directive':
      return (
        hasChoiceVerb ||
        isAgreed ||
        isReversal ||
        (reaction === 'acknowledged' &&
          hasCue(sentence, 'taskVerb', 'deadline'))
      )
    case 'plan':
      return (
        !hasCue(sentence, 'requirement') &&
        (hasChoiceVerb ||
          isReversal ||
          (isAgreed &&
            isShortCall(transcript) &&
            !hasCue(sentence, 'taskVerb')))
      )
    case 'exclusion':
      return isAgreed || isReversal
    default:
      return isAgreed && hasChoiceVerb
  }
}

/** Whether `sentence` can be listed on its score alone. */
function isClearStatement(sentence: Sentence): boolean {
  return (
    sentence.isFluent &&
    sentence.wordCount <= MAX_IMPLICIT_WORD_COUNT &&
    !sentence.isQuestion &&
    !startsWithCue(sentence, 'continuation', 'questionWord')
  )
}

/** A question reads as a decision only beside its answer. */
function findAnswerIndices({ sentences }: Transcript, index: number): number[] {
  return sentences[index].isQuestion &&
    startsWithCue(sentences[index + 1], 'agreement', 'acknowledgement')
    ? [index + 1]
    : []
}

export function findDecisionCandidate(
  transcript: Transcript,
  index: number
): Candidate | null {
  const { language, sentences } = transcript
  const sentence = sentences[index]
  if (!language || hasCue(sentence, 'indecision', 'openIssue')) return null
  let isExplicit = statesDecision(sentence)
  if (!isExplicit) {
    const proposal = findProposal(sentence, language)
    if (!proposal || isAside(sentence)) return null
    const reaction = getReaction(transcript, index)
    if (!isAccepted(sentence, proposal, reaction)) return null
    // A long meeting is full of asides such as "Let's do that quickly".
    isExplicit =
      isExplicitChoice(transcript, sentence, proposal, reaction) &&
      (isShortCall(transcript) ||
        (sentence.isFluent && isConcrete(transcript, sentence)))
  }
  if (!isExplicit && !isClearStatement(sentence)) return null
  if (countSubjectTerms(sentence) === 0) return null
  return {
    index,
    contextIndices: findAnswerIndices(transcript, index),
    isExplicit,
    features: getDecisionFeatures(transcript, index, isExplicit),
  }
}
