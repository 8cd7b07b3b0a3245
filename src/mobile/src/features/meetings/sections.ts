import type { Meeting, NoteItem } from './meetingSchema'

export const LIST_SECTIONS = [
  'keyPoints',
  'decisions',
  'actionItems',
  'openQuestions',
] as const
export const SECTIONS = ['transcript', 'summary', ...LIST_SECTIONS] as const

export type Section = (typeof SECTIONS)[number]

export interface SectionItem extends NoteItem {
  /** Set only for an action. */
  done?: boolean
  /** Set only for a transcript segment. */
  endSec?: number
}

export function getSectionItems(
  meeting: Meeting,
  section: Section
): SectionItem[] {
  if (section === 'transcript') return meeting.segments
  if (section !== 'summary') return meeting[section]
  return meeting.summary === ''
    ? []
    : [{ text: meeting.summary, startSec: null }]
}

/** The index of the segment that was being spoken at `timeSec`. */
export function findSegmentIndex(
  segments: Meeting['segments'],
  timeSec: number
): number {
  return Math.max(
    0,
    segments.filter(({ startSec }) => startSec <= timeSec).length - 1
  )
}
