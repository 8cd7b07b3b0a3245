import type { Meeting, MeetingNotes, NoteItem } from './meetingSchema'
import type { NotesEdit } from './storage/createMeetingRepository'

export const LIST_SECTIONS = [
  'keyPoints',
  'decisions',
  'actionItems',
  'openQuestions',
] as const
export const SECTIONS = ['transcript', 'summary', ...LIST_SECTIONS] as const

export type ListSection = (typeof LIST_SECTIONS)[number]
export type Section = (typeof SECTIONS)[number]

export interface SectionItem extends NoteItem {
  /** Set only for an action. */
  done?: boolean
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

function editItems(
  section: ListSection,
  edit: (items: SectionItem[]) => SectionItem[]
): NotesEdit {
  return (notes: MeetingNotes) => ({ [section]: edit(notes[section]) })
}

export function insertItem(
  section: ListSection,
  index: number,
  item: SectionItem
): NotesEdit {
  const storedItem = section === 'actionItems' ? { done: false, ...item } : item
  return editItems(section, (items) => [
    ...items.slice(0, index),
    storedItem,
    ...items.slice(index),
  ])
}

export function removeItem(section: ListSection, index: number): NotesEdit {
  return editItems(section, (items) =>
    items.filter((_, itemIndex) => itemIndex !== index)
  )
}

export function updateItem(
  section: ListSection,
  index: number,
  changes: Partial<SectionItem>
): NotesEdit {
  return editItems(section, (items) =>
    items.map((item, itemIndex) =>
      itemIndex === index ? { ...item, ...changes } : item
    )
  )
}
