import type { NotesEdit } from '../storage/createMeetingRepository'

export function applyRefinedSummary(summary: string): NotesEdit {
  return (notes) => ({
    summary,
    refined: true,
    originalSummary: notes.refined ? notes.originalSummary : notes.summary,
  })
}

/** An edited summary is the user's own, so no Undo may replace it. */
export function applyEditedSummary(summary: string): NotesEdit {
  return () => ({ summary, refined: false, originalSummary: '' })
}

export const undoRefinement: NotesEdit = (notes) =>
  notes.refined ? applyEditedSummary(notes.originalSummary)(notes) : {}
