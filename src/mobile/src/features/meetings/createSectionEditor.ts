import type { TranscriptSegment } from '@/features/speech/types'
import { applyEditedSummary } from './refining/summaryEdits'
import type { Section, SectionItem } from './sections'
import type { MeetingRepository } from './storage/createMeetingRepository'

/** Edits any section as a list of items. The summary has at most one. */
export interface SectionEditor {
  insertItem(index: number, item: SectionItem): Promise<void>
  replaceItem(index: number, item: SectionItem): Promise<void>
  removeItem(index: number): Promise<void>
}

/** `endIndex` is exclusive. */
type ItemRange = [startIndex: number, endIndex: number]

function replaceRange<Item>(
  storedItems: Item[],
  [startIndex, endIndex]: ItemRange,
  newItems: Item[]
): Item[] {
  return [
    ...storedItems.slice(0, startIndex),
    ...newItems,
    ...storedItems.slice(endIndex),
  ]
}

function convertToSegment({
  text,
  startSec,
  endSec,
}: SectionItem): TranscriptSegment {
  return { text, startSec: startSec ?? 0, endSec: endSec ?? 0 }
}

export function createSectionEditor(
  repository: MeetingRepository,
  meetingId: string,
  section: Section
): SectionEditor {
  function replaceItems(range: ItemRange, items: SectionItem[]): Promise<void> {
    if (section === 'summary') {
      const summary = items.at(0)?.text ?? ''
      return repository.editNotes(meetingId, applyEditedSummary(summary))
    }
    if (section === 'transcript') {
      return repository.editTranscript(meetingId, (segments) =>
        replaceRange(segments, range, items.map(convertToSegment))
      )
    }
    const noteItems =
      section === 'actionItems'
        ? items.map((item) => ({ done: false, ...item }))
        : items
    return repository.editNotes(meetingId, (notes) => ({
      [section]: replaceRange(notes[section], range, noteItems),
    }))
  }

  return {
    insertItem: (index, item) => replaceItems([index, index], [item]),
    replaceItem: (index, item) => replaceItems([index, index + 1], [item]),
    removeItem: (index) => replaceItems([index, index + 1], []),
  }
}
