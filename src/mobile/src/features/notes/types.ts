/** A transcript segment, which can hold several sentences or part of one. */
export interface TimedText {
  text: string
  startSec: number
  endSec: number
}

export interface NotesInput {
  sentences: readonly TimedText[]
  /** An ISO 639-1 code. */
  language: string
}

export interface NoteItem {
  text: string
  /** The `startSec` of the input item in which `text` begins. */
  startSec: number
}

export interface Notes {
  summary: string
  keyPoints: NoteItem[]
  decisions: NoteItem[]
  actionItems: NoteItem[]
  openQuestions: NoteItem[]
}
