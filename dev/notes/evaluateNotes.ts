import type { Notes } from '@/features/notes/types'
import { roundValue } from '../benchmark/statistics'
import { computeF1, computeMean, computeRouge, countOverlap } from './metrics'
import {
  getAbstract,
  listLabelledTimes,
  type Label,
  type LabelledMeeting,
} from './readMeetings'

export interface MeetingResult {
  meeting: LabelledMeeting
  notes: Notes
}

const ROUGE_WORD_COUNT = 200

function convertToPercent(share: number): number {
  return roundValue(100 * share, 1)
}

function computeMeanRouge(results: MeetingResult[], order: number): number {
  const scores = results.map(({ meeting, notes }) => {
    const words = [notes.summary, ...notes.keyPoints.map(({ text }) => text)]
      .join(' ')
      .split(' ')
    return computeRouge(
      words.slice(0, ROUGE_WORD_COUNT).join(' '),
      getAbstract(meeting),
      order
    )
  })
  return convertToPercent(computeMean(scores))
}

/** Pools all meetings. An item is correct when a sentence with `label` has its `startSec`. */
function evaluateSection(
  results: MeetingResult[],
  section: 'decisions' | 'actionItems',
  label: Label
): Record<string, number> {
  const overlap = countOverlap(
    results.flatMap(({ notes }, index) =>
      notes[section].map(({ startSec }) => `${index} ${startSec}`)
    ),
    results.flatMap(({ meeting }, index) =>
      listLabelledTimes(meeting, label).map(
        (startSec) => `${index} ${startSec}`
      )
    )
  )
  return { f1: convertToPercent(computeF1(overlap)), ...overlap }
}

export function evaluateNotes(
  results: MeetingResult[]
): Record<string, Record<string, number>> {
  return {
    rouge1: { f1: computeMeanRouge(results, 1) },
    rouge2: { f1: computeMeanRouge(results, 2) },
    actionItems: evaluateSection(results, 'actionItems', 'actionItem'),
    decisions: evaluateSection(results, 'decisions', 'decision'),
  }
}
