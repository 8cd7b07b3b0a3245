import type { Timers } from '../engine/createTimers'
import type { Edit, EditorText, Effect } from '../protocol'
import {
  createSnapshot,
  isSameCursor,
  truncateSnapshot,
  UNKNOWN_TEXT,
} from './editorSnapshot'
import type { EditorSnapshot } from './editorSnapshot'
import { getFirstGrapheme, getLastGrapheme } from './textBoundaries'

/** How long after an edit an editor may still report the text from before it. */
const STALE_REPORT_TIMEOUT_MS = 300
const MAX_SUPERSEDED_SNAPSHOTS = 16
const REREAD_TIMER_ID = 'editor-reread'

/** Emits edits and mirrors their result, so that typing never waits for the editor. */
export interface EditorModel {
  getSnapshot(): EditorSnapshot
  /** Changes with every edit, and when the text or the cursor changes from outside. */
  getRevision(): number
  reset(report: EditorText): void
  applyReport(report: EditorText): void
  insertText(text: string): void
  /** The host verifies `suffix`, and inserts only `fallbackText` when it is not there. */
  replaceSuffix(suffix: string, text: string, fallbackText: string): void
  deleteBackward(): void
  /** Moves over one grapheme. Returns false at the end of the text. */
  stepCursor(direction: -1 | 1): boolean
  /** `offset` counts UTF-16 code units. */
  moveCursor(offset: number): void
  performReturn(insertsLineBreak: boolean): void
}

interface EditorModelOptions {
  timers: Timers
  emitEdit(edit: Edit): void
  emitEffect(effect: Effect): void
  getTimeMs(): number
}

export function createEditorModel({
  timers,
  emitEdit,
  emitEffect,
  getTimeMs,
}: EditorModelOptions): EditorModel {
  let snapshot = createSnapshot(UNKNOWN_TEXT)
  let revision = 0
  let supersededSnapshots: { snapshot: EditorSnapshot; timeMs: number }[] = []

  function requestReport(): void {
    emitEffect({ type: 'readEditor' })
  }

  function applyEdit(
    edit: Edit,
    textBefore: string,
    textAfter = snapshot.textAfter
  ): void {
    emitEdit(edit)
    supersededSnapshots.push({ snapshot, timeMs: getTimeMs() })
    supersededSnapshots = supersededSnapshots.slice(-MAX_SUPERSEDED_SNAPSHOTS)
    // The field may continue beyond the end of the mirrored window.
    const isWindowExhausted =
      textBefore === '' || (textAfter === '' && snapshot.textAfter !== '')
    snapshot = truncateSnapshot({
      ...snapshot,
      textBefore,
      textAfter,
      selectedText: '',
    })
    revision++
    if (isWindowExhausted || !snapshot.isKnown) requestReport()
  }

  function isStaleReport(reported: EditorSnapshot): boolean {
    return supersededSnapshots.some(
      (superseded) =>
        getTimeMs() - superseded.timeMs < STALE_REPORT_TIMEOUT_MS &&
        isSameCursor(superseded.snapshot, reported)
    )
  }

  function reset(report: EditorText): void {
    snapshot = createSnapshot(report)
    supersededSnapshots = []
    revision++
  }

  function moveCursor(offset: number): void {
    const text = snapshot.textBefore + snapshot.textAfter
    const cursorIndex = snapshot.textBefore.length + offset
    applyEdit(
      { type: 'moveCursor', offset },
      text.slice(0, cursorIndex),
      text.slice(cursorIndex)
    )
  }

  function removeSuffix(length: number): string {
    return snapshot.textBefore.slice(
      0,
      Math.max(0, snapshot.textBefore.length - length)
    )
  }

  return {
    getSnapshot: () => snapshot,
    getRevision: () => revision,
    reset,
    moveCursor,
    applyReport(report) {
      const reported = createSnapshot(report)
      if (!reported.isKnown) {
        if (snapshot.isKnown || reported.selectedText !== snapshot.selectedText)
          reset(report)
      } else if (isSameCursor(snapshot, reported)) {
        snapshot = reported
      } else if (isStaleReport(reported)) {
        // The editor either lags or rejected the edit. A later report tells which.
        timers.start(REREAD_TIMER_ID, STALE_REPORT_TIMEOUT_MS, requestReport)
      } else {
        reset(report)
      }
    },
    insertText(text) {
      applyEdit({ type: 'insert', text }, snapshot.textBefore + text)
    },
    replaceSuffix(suffix, text, fallbackText) {
      applyEdit(
        { type: 'replaceSuffix', suffix, text, fallbackText },
        removeSuffix(suffix.length) + text
      )
    },
    deleteBackward() {
      const length =
        snapshot.selectedText === ''
          ? getLastGrapheme(snapshot.textBefore).length
          : 0
      const codeUnitCount = snapshot.isKnown && length > 0 ? length : null
      applyEdit({ type: 'deleteBackward', codeUnitCount }, removeSuffix(length))
    },
    stepCursor(direction) {
      if (!snapshot.isKnown || snapshot.selectedText !== '') {
        // Only the editor knows where the cursor lands.
        emitEdit({ type: 'moveCursor', offset: direction })
        reset(UNKNOWN_TEXT)
        requestReport()
        return true
      }
      const { length } =
        direction < 0
          ? getLastGrapheme(snapshot.textBefore)
          : getFirstGrapheme(snapshot.textAfter)
      if (length > 0) moveCursor(direction * length)
      return length > 0
    },
    performReturn(insertsLineBreak) {
      applyEdit(
        { type: 'performReturn' },
        snapshot.textBefore + (insertsLineBreak ? '\n' : '')
      )
      if (!insertsLineBreak) requestReport()
    },
  }
}
