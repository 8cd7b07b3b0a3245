import type { CueMatch } from '../cueMatching'
import type { Cue } from '../languages/types'
import {
  countSharedTerms,
  countTermsOutside,
  hasCue,
  isInsideCue,
  isSameClause,
  listMatches,
  startsWithCue,
} from '../transcript/sentenceQueries'
import type { Sentence, Transcript } from '../transcript/types'

/** A transcript has no speaker labels, so this many sentences count as the reply. */
const REPLY_SENTENCE_COUNT = 3
const MIN_NEW_SUBJECT_TERM_COUNT = 3
/** Later replies react to a sentence with one of these. */
export const INITIATIVE_CUES: Cue[] = [
  'proposal',
  'directive',
  'request',
  'commitment',
  'assignment',
  'decision',
  'choice',
]
/** Reaches from "not" to "decided" in "I do not think that we have decided". */
const NEGATION_SCOPE_WORD_COUNT = 5

export function listReplies(
  { sentences }: Transcript,
  index: number
): Sentence[] {
  return sentences.slice(index + 1, index + 1 + REPLY_SENTENCE_COUNT)
}

export type Reaction = 'rejected' | 'agreed' | 'acknowledged' | 'none'

/** "No, it won't hold" refuses; "No blockers" does not. */
function opensWithRefusal(reply: Sentence): boolean {
  return listMatches(reply, 'refusal').some(
    ({ startIndex, endIndex }) =>
      startIndex <= reply.bodyIndex &&
      (endIndex > startIndex + 1 ||
        (reply.words[endIndex]?.startsClause ?? true))
  )
}

function refersTo(reply: Sentence, sentence: Sentence): boolean {
  return hasCue(reply, 'anaphor') || countSharedTerms(reply, sentence) > 0
}

/** "I don't think so" objects to `sentence`; "I don't think we need an X-ray" has its own subject. */
function objectsTo(reply: Sentence, sentence: Sentence): boolean {
  return listMatches(reply, 'objection').some(
    ({ endIndex }) =>
      refersTo(reply, sentence) ||
      !reply.words.some(
        ({ term }, index) =>
          term && index >= endIndex && isSameClause(reply, endIndex - 1, index)
      )
  )
}

function isAgreement(reply: Sentence): boolean {
  return (
    startsWithCue(reply, 'agreement') ||
    (hasCue(reply, 'agreement') && countTermsOutside(reply, 'agreement') <= 1)
  )
}

/** The second sentence of "Let me check. Yes, it is." */
export function isDelayedAnswer(sentence: Sentence | undefined): boolean {
  return (
    sentence !== undefined &&
    startsWithCue(sentence, 'anaphor') &&
    !hasCue(
      sentence,
      'deferral',
      'condition',
      'hedge',
      'smallTalk',
      'negation',
      'deadline'
    )
  )
}

/** How the meeting reacts to the sentence at `index`, before the subject changes. */
export function getReaction(transcript: Transcript, index: number): Reaction {
  const sentence = transcript.sentences[index]
  let reaction: Reaction = 'none'
  for (const reply of listReplies(transcript, index)) {
    const negatesAgreement = listMatches(reply, 'agreement').some((match) =>
      isNegated(reply, match)
    )
    if (negatesAgreement || objectsTo(reply, sentence)) return 'rejected'
    if (isAgreement(reply)) return 'agreed'
    if (opensWithRefusal(reply)) return 'rejected'
    if (startsWithCue(reply, 'acknowledgement')) reaction = 'acknowledged'
    const isNewSubject =
      reply.terms.size >= MIN_NEW_SUBJECT_TERM_COUNT &&
      !refersTo(reply, sentence)
    if (reply.isQuestion || isNewSubject || hasCue(reply, ...INITIATIVE_CUES))
      break
  }
  return reaction
}

/** The "not" of "why not" or "do not forget to" negates nothing. */
function isInNegationScope(
  sentence: Sentence,
  negationIndex: number,
  { startIndex, endIndex }: Omit<CueMatch, 'cue'>
): boolean {
  return (
    negationIndex >= startIndex - NEGATION_SCOPE_WORD_COUNT &&
    negationIndex < endIndex &&
    isSameClause(
      sentence,
      Math.min(negationIndex, startIndex),
      Math.max(negationIndex, startIndex)
    ) &&
    !isInsideCue(sentence, negationIndex, 'request', 'proposal', 'agreement')
  )
}

/** Whether the speaker negates the words of `span`, or dismisses them later in the sentence. */
export function isNegated(
  sentence: Sentence,
  span: Omit<CueMatch, 'cue'>
): boolean {
  const isDismissed = listMatches(sentence, 'objection').some(
    ({ startIndex }) => startIndex > span.endIndex
  )
  return (
    isDismissed ||
    listMatches(sentence, 'negation').some(({ startIndex }) =>
      isInNegationScope(sentence, startIndex, span)
    )
  )
}
