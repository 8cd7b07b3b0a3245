import { applyEditedSummary } from './refining/summaryEdits'
import type { Section, SectionItem } from './sections'
import type { MeetingRepository } from './storage/createMeetingRepository'

/** Edits any section as a list of items. The summary has at most one. */
export interface SectionEditor {
  insertItem(index: number, item: SectionItem): Promise<void>
  replaceItem(index: number, item: SectionItem): Promise<void>
  removeItem(index: number): Promise<void>
}

export function createSectionEditor(
  repository: MeetingRepository,
  meetingId: string,
  section: Section
): SectionEditor {
  function spliceItems(
    index: number,
    removedCount: number,
    items: SectionItem[]
  ): Promise<void> {
    function splice<Item>(storedItems: Item[], addedItems: Item[]): Item[] {
      return [
        ...storedItems.slice(0, index),
        ...addedItems,
        ...storedItems.slice(index + removedCount),
      ]
    }

    if (section === 'summary') {
      return repository.editNotes(
        meetingId,
        applyEditedSummary(items.at(0)?.text ?? '')
      )
    }
    if (section === 'transcript') {
      const segments = items.map(({ text, startSec, endSec }) => ({
        text,
        startSec: startSec ?? 0,
        endSec: endSec ?? 0,
      }))
      return repository.editTranscript(meetingId, (storedSegments) =>
        splice(storedSegments, segments)
      )
    }
    const notes =
      section === 'actionItems'
        ? items.map((item) => ({ done: false, ...item }))
        : items
    return repository.editNotes(meetingId, (storedNotes) => ({
      [section]: splice(storedNotes[section], notes),
    }))
  }

  return {
    insertItem: (index, item) => spliceItems(index, 0, [item]),
    replaceItem: (index, item) => spliceItems(index, 1, [item]),
    removeItem: (index) => spliceItems(index, 1, []),
  }
}
