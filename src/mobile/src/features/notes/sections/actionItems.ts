import {
  countTermsOutside,
  hasCue,
  startsWithCue,
} from '../transcript/sentenceQueries'
import type { Sentence, Transcript } from '../transcript/types'
import { getReaction, listReplies } from './dialogue'
import { findTask, type Task } from './findTask'
import {
  countNearbyCues,
  getClosingProximity,
  getRelativePosition,
} from './scoring'
import type { Candidate } from './types'

const CONTEXT_SENTENCE_COUNT = 3
const NEARBY_SENTENCE_COUNT = 4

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
  if (countObjectTerms(sentences[index]) > 0) return []
  for (
    let offset = 1;
    offset <= Math.min(index, CONTEXT_SENTENCE_COUNT);
    offset++
  ) {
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
    if (countObjectTerms(reply) > 0 || hasCue(reply, 'smallTalk')) break
    if (hasCue(reply, 'deadline') && !reply.isQuestion)
      return [index + 1 + offset]
  }
  return []
}

function isExplicitTask(
  sentence: Sentence,
  task: Task,
  hasObject: boolean
): boolean {
  if (hasCue(sentence, 'hedge')) return false
  const hasOwner = ['assignment', 'commitment', 'request'].includes(task.cue)
  if (hasCue(sentence, 'deadline')) return hasOwner || task.hasTaskVerb
  const isIncidental =
    task.cue !== 'assignment' && hasCue(sentence, 'immediacy')
  return hasOwner && task.hasTaskVerb && hasObject && !isIncidental
}

/** "Would you pay more?" asks; "Tom, would you pay the invoice?" requests. */
function isPlainQuestion(sentence: Sentence): boolean {
  if (!sentence.isQuestion || startsWithCue(sentence, 'request')) return false
  return (
    startsWithCue(sentence, 'interrogative') ||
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
    getReaction(transcript, index) === 'rejected'
  )
    return null

  if (
    task.cue !== 'assignment' &&
    hasCue(sentence, 'procedure') &&
    !hasCue(sentence, 'deadline')
  )
    return null

  const objectTermCount = countObjectTerms(sentence)
  const antecedentIndices = findAntecedentIndices(transcript, index)
  const answersRequest = antecedentIndices.some(
    (other) =>
      sentences[other].isQuestion || hasCue(sentences[other], 'taskVerb')
  )
  return {
    index,
    contextIndices: [
      ...antecedentIndices,
      ...findDeadlineIndices(transcript, index),
    ],
    isExplicit: isExplicitTask(
      sentence,
      task,
      objectTermCount > 0 || answersRequest
    ),
    features: {
      assignment: task.cue === 'assignment',
      groupOwner: task.cue === 'plan' || task.cue === 'directive',
      taskVerb: task.hasTaskVerb,
      deadline: hasCue(sentence, 'deadline'),
      condition: hasCue(sentence, 'condition'),
      objectTerms: Math.log1p(objectTermCount),
      nearbyAssignments: Math.log1p(
        countNearbyCues(transcript, index, NEARBY_SENTENCE_COUNT, [
          'assignment',
          'instruction',
        ])
      ),
      closingProximity: getClosingProximity(transcript, index),
      position: getRelativePosition(transcript, index),
    },
  }
}
