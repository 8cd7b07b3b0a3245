import {
  countTermsOutside,
  hasCue,
  isInsideCue,
  startsWithCue,
} from '../transcript/sentenceQueries'
import type { Sentence, Transcript } from '../transcript/types'
import { getActionFeatures } from './actionFeatures'
import { getReaction, isDelayedAnswer, listReplies } from './dialogue'
import { findTask, type Task } from './findTask'
import { isConcrete, isNoun, isShortCall } from './sentenceStatistics'
import type { Candidate } from './types'

const CONTEXT_SENTENCE_COUNT = 3
const OPENING_SENTENCE_COUNT = 2
/** A shorter recording is a memo, whose first sentence can be its task. */
const MIN_DISCUSSION_SENTENCE_COUNT = 10

function hasOwner({ cue }: Task): boolean {
  return cue === 'assignment' || cue === 'commitment' || cue === 'request'
}

/** The number of words that say what a task is about. */
function countObjectTerms(sentence: Sentence): number {
  return countTermsOutside(
    sentence,
    'taskVerb',
    'finiteTaskVerb',
    'deadline',
    'assignment',
    'agreement',
    'deferral',
    'smallTalk'
  )
}

/** The sentence that says what "it" is in "I'll do it by Friday". */
function findAntecedentIndices(
  { sentences }: Transcript,
  index: number
): number[] {
  // "We'll have to ask the neighbors" leaves out what to ask.
  if (hasCue(sentences[index], 'deferral') && sentences[index - 1]?.isQuestion)
    return [index - 1]
  if (countObjectTerms(sentences[index]) > 0) return []
  const maxOffset = Math.min(index, CONTEXT_SENTENCE_COUNT)
  for (let offset = 1; offset <= maxOffset; offset++) {
    const previous = sentences[index - offset]
    if (countObjectTerms(previous) === 0) continue
    return previous.isQuestion || hasCue(sentences[index], 'anaphor')
      ? [index - offset]
      : []
  }
  return []
}

/** A reply that only adds the deadline: "Sure, by Friday." */
function findDeadlineIndices(transcript: Transcript, index: number): number[] {
  if (hasCue(transcript.sentences[index], 'deadline')) return []
  for (const [offset, reply] of listReplies(transcript, index).entries()) {
    const isNewSubject =
      countObjectTerms(reply) > 0 ||
      hasCue(reply, 'smallTalk') ||
      startsWithCue(reply, 'finiteTaskVerb')
    if (isNewSubject) break
    if (hasCue(reply, 'deadline') && !reply.isQuestion)
      return [index + 1 + offset]
  }
  return []
}

/** In a long meeting, most tasks with an unlisted verb, no owner or no object are asides: "I'll draw a cat". */
function isAside(transcript: Transcript, index: number, task: Task): boolean {
  if (isShortCall(transcript)) return false
  const sentence = transcript.sentences[index]
  const subject = sentence.words[task.startIndex]
  const hasNamedOwner =
    subject.symbol === '@name' && !isNoun(transcript, subject)
  return (
    !hasOwner(task) ||
    !sentence.isFluent ||
    !isConcrete(transcript, sentence) ||
    (!task.hasTaskVerb && (!hasNamedOwner || hasCue(sentence, 'overview')))
  )
}

function isExplicitTask(
  transcript: Transcript,
  index: number,
  task: Task
): boolean {
  const { sentences } = transcript
  const sentence = sentences[index]
  if (
    hasCue(sentence, 'hedge') ||
    isInsideCue(sentence, task.startIndex - 1, 'condition', 'questionWord')
  )
    return false
  if (hasCue(sentence, 'deadline')) return hasOwner(task) || task.hasTaskVerb
  if (task.cue !== 'assignment' && hasCue(sentence, 'immediacy')) return false

  const answersRequest = findAntecedentIndices(transcript, index).some(
    (other) =>
      sentences[other].isQuestion || hasCue(sentences[other], 'taskVerb')
  )
  if (task.hasTaskVerb && hasOwner(task) && answersRequest) return true
  if (isAside(transcript, index, task)) return false
  const objectTermCount = countObjectTerms(sentence)
  return task.hasTaskVerb
    ? objectTermCount > 0 || answersRequest
    : objectTermCount > 1 && hasOwner(task)
}

/** "Let me share my screen", or "Let me check" directly before the answer. */
function isDoneInMeeting(
  { sentences }: Transcript,
  index: number,
  task: Task
): boolean {
  const sentence = sentences[index]
  if (task.cue === 'assignment' || hasCue(sentence, 'deadline')) return false
  return (
    hasCue(sentence, 'procedure') ||
    (hasCue(sentence, 'deferral') && isDelayedAnswer(sentences[index + 1]))
  )
}

/** "We need to organize the trip", as the opening of a meeting, states its subject. */
function isAgenda(
  { sentences }: Transcript,
  index: number,
  task: Task
): boolean {
  return (
    task.cue === 'plan' &&
    index < OPENING_SENTENCE_COUNT &&
    sentences.length > MIN_DISCUSSION_SENTENCE_COUNT &&
    !hasCue(sentences[index], 'deadline')
  )
}

/** "Would you pay more?" asks; "Tom, would you pay the invoice?" requests. */
function isPlainQuestion(sentence: Sentence): boolean {
  if (!sentence.isQuestion || startsWithCue(sentence, 'request')) return false
  return (
    startsWithCue(sentence, 'questionWord', 'polarQuestion') ||
    !hasCue(sentence, 'request', 'assignment', 'instruction')
  )
}

export function findActionCandidate(
  transcript: Transcript,
  index: number
): Candidate | null {
  const { sentences, language } = transcript
  const sentence = sentences[index]
  const task = language && findTask(sentence, language)
  if (
    !task ||
    isPlainQuestion(sentence) ||
    getReaction(transcript, index) === 'rejected' ||
    isDoneInMeeting(transcript, index, task) ||
    isAgenda(transcript, index, task)
  )
    return null

  const contextIndices = [
    ...findAntecedentIndices(transcript, index),
    ...findDeadlineIndices(transcript, index),
  ]
  const isVague =
    contextIndices.length === 0 &&
    countObjectTerms(sentence) === 0 &&
    !hasCue(sentence, 'deadline')
  if (isVague) return null
  return {
    index,
    contextIndices,
    isExplicit: isExplicitTask(transcript, index, task),
    features: getActionFeatures(transcript, index, task),
  }
}
