import type { CueMatch } from '../cueMatching'
import {
  countTermsOutside,
  hasCue,
  isSameClause,
  listMatches,
  startsWithCue,
} from '../transcript/sentenceQueries'
import type { Sentence, Transcript } from '../transcript/types'
import { getReaction, isNegated, listReplies, type Reaction } from './dialogue'
import { findGovernedVerb } from './findTask'
import {
  countNearbyCues,
  getClosingProximity,
  getRelativePosition,
  sumPairSalience,
} from './scoring'
import type { Candidate, Features } from './types'

const NEARBY_SENTENCE_COUNT = 8
/** Reaches the "not" of "we should really not". */
const TRAILING_NEGATION_WORD_COUNT = 2

/** "We decided not to renew" states one; "we have not decided" does not. */
function statesDecision(sentence: Sentence): boolean {
  if (sentence.isQuestion) return false
  const qualifiers = listMatches(sentence, 'negation', 'condition')
  return listMatches(sentence, 'decision').some(
    (match) =>
      !qualifiers.some(
        ({ startIndex }) =>
          startIndex < match.endIndex &&
          isSameClause(sentence, startIndex, match.startIndex)
      )
  )
}

function findProposal(sentence: Sentence): CueMatch | undefined {
  if (hasCue(sentence, 'procedure', 'smallTalk', 'deferral')) return undefined
  const matches = sentence.isQuestion
    ? listMatches(sentence, 'proposal')
    : listMatches(
        sentence,
        'choice',
        'proposal',
        'directive',
        'plan',
        'requirement',
        'preference'
      )
  const isNegative = matches.some(({ startIndex, endIndex }) =>
    isNegated(sentence, {
      startIndex,
      endIndex: endIndex + TRAILING_NEGATION_WORD_COUNT,
    })
  )
  return isNegative
    ? undefined
    : (matches.find(
        ({ cue }) => cue !== 'preference' && cue !== 'requirement'
      ) ?? matches[0])
}

function getFeatures(transcript: Transcript, index: number): Features {
  const sentence = transcript.sentences[index]
  return {
    decisionPhrase: hasCue(sentence, 'decision'),
    choicePhrase: hasCue(sentence, 'choice'),
    choiceVerb: hasCue(sentence, 'choiceVerb'),
    preference: hasCue(sentence, 'preference'),
    task: hasCue(sentence, 'taskVerb', 'deadline', 'overview'),
    personalPronoun: hasCue(sentence, 'personalPronoun'),
    terms: Math.log1p(sentence.terms.size),
    pairSalience: Math.log1p(sumPairSalience(transcript, index)),
    acknowledgements: listReplies(transcript, index).filter((reply) =>
      startsWithCue(reply, 'acknowledgement')
    ).length,
    nearbyChoices: Math.log1p(
      countNearbyCues(transcript, index, NEARBY_SENTENCE_COUNT, [
        'choiceVerb',
        'requirement',
        'preference',
        'plan',
      ])
    ),
    nearbyPersonalPronouns:
      countNearbyCues(transcript, index, NEARBY_SENTENCE_COUNT, [
        'personalPronoun',
      ]) / NEARBY_SENTENCE_COUNT,
    closingProximity: getClosingProximity(transcript, index),
    position: getRelativePosition(transcript, index),
  }
}

/** A tentative proposal needs clear agreement, a plain one a reply, and a plan no objection. */
function isAccepted(
  sentence: Sentence,
  proposal: CueMatch,
  reaction: Reaction
): boolean {
  if (
    hasCue(sentence, 'hedge') ||
    (!sentence.isQuestion && hasCue(sentence, 'condition'))
  )
    return reaction === 'agreed'
  return (
    reaction !== 'rejected' &&
    (proposal.cue !== 'proposal' || reaction !== 'none')
  )
}

function isExplicitChoice(
  sentence: Sentence,
  { cue }: CueMatch,
  hasChoiceVerb: boolean,
  reaction: Reaction
): boolean {
  // An acknowledgement of "Should we use it?" is a yes.
  if (cue === 'proposal')
    return reaction === 'agreed' || (sentence.isQuestion && hasChoiceVerb)
  if (cue === 'directive') {
    const isConcrete = hasCue(sentence, 'taskVerb', 'deadline')
    return (
      hasChoiceVerb ||
      reaction === 'agreed' ||
      (isConcrete && reaction === 'acknowledged')
    )
  }
  return (
    cue === 'choice' ||
    (cue === 'plan' && hasChoiceVerb && !hasCue(sentence, 'requirement'))
  )
}

export function findDecisionCandidate(
  transcript: Transcript,
  index: number
): Candidate | null {
  const { language, sentences } = transcript
  const sentence = sentences[index]
  if (!language || hasCue(sentence, 'indecision', 'openIssue')) return null
  const isStated = statesDecision(sentence)
  const proposal = findProposal(sentence)
  if (!isStated && !proposal) return null
  if (
    countTermsOutside(
      sentence,
      'decision',
      'choice',
      'choiceVerb',
      'agreement'
    ) === 0
  )
    return null
  if (isStated || !proposal)
    return { index, isExplicit: true, features: getFeatures(transcript, index) }

  const reaction = getReaction(transcript, index)
  const verb = findGovernedVerb(sentence, proposal, 'choiceVerb', language)
  if (
    !isAccepted(sentence, proposal, reaction) ||
    (verb && isNegated(sentence, verb))
  )
    return null
  const isExplicit = isExplicitChoice(
    sentence,
    proposal,
    verb !== undefined,
    reaction
  )
  if (
    !isExplicit &&
    (!sentence.isFluent ||
      sentence.isQuestion ||
      startsWithCue(sentence, 'continuation', 'questionWord'))
  )
    return null
  // A question reads as a decision only beside its answer.
  const contextIndices =
    sentence.isQuestion &&
    startsWithCue(sentences[index + 1], 'agreement', 'acknowledgement')
      ? [index + 1]
      : []
  return {
    index,
    contextIndices,
    isExplicit,
    features: getFeatures(transcript, index),
  }
}
