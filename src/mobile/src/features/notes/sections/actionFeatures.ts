import { hasCue } from '../transcript/sentenceQueries'
import type { Transcript } from '../transcript/types'
import type { Task } from './findTask'
import {
  countNearbyCues,
  getClosingProximity,
  getRelativePosition,
  getUsageSalience,
} from './sentenceStatistics'
import type { Features } from './types'

/** A deadline such as "by next week" opens a list of this many tasks. */
const LIST_SENTENCE_COUNT = 3
const NEARBY_SENTENCE_COUNT = 8

export function getActionFeatures(
  transcript: Transcript,
  index: number,
  task: Task
): Features {
  const { sentences } = transcript
  return {
    assignment: task.cue === 'assignment',
    instruction: hasCue(sentences[index], 'instruction'),
    groupOwner: task.cue === 'plan' || task.cue === 'directive',
    taskVerb: task.hasTaskVerb,
    recentDeadline: sentences
      .slice(Math.max(0, index - LIST_SENTENCE_COUNT), index + 1)
      .some((sentence) => hasCue(sentence, 'deadline')),
    procedureSalience: getUsageSalience(transcript, index, 'procedureCount'),
    nearbyTasks: Math.log1p(
      countNearbyCues(transcript, index, NEARBY_SENTENCE_COUNT, [
        'assignment',
        'instruction',
        'commitment',
      ])
    ),
    nearbyChoices: Math.log1p(
      countNearbyCues(transcript, index, NEARBY_SENTENCE_COUNT, ['choiceVerb'])
    ),
    closingProximity: getClosingProximity(transcript, index),
    position: getRelativePosition(transcript, index),
  }
}
