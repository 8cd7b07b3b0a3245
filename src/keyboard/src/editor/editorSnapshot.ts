import type { EditorText } from '../protocol'

/** The protocol's limit. It keeps the cost of a key independent of the field's length. */
const MAX_CONTEXT_LENGTH = 256
const LEADING_LOW_SURROGATE = /^[\udc00-\udfff]/
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/

export const UNKNOWN_TEXT: EditorText = {
  textBefore: null,
  textAfter: null,
  selectedText: '',
}

/** The engine's mirror of the text around the cursor. */
export interface EditorSnapshot {
  /** False when the editor reports no text. `textBefore` then holds only what was typed since. */
  isKnown: boolean
  textBefore: string
  textAfter: string
  /** Empty without a selection. Null when the selection could not be read. */
  selectedText: string | null
}

/** Cuts both sides to `MAX_CONTEXT_LENGTH` without leaving half of a surrogate pair. */
export function truncateSnapshot(snapshot: EditorSnapshot): EditorSnapshot {
  return {
    ...snapshot,
    textBefore: snapshot.textBefore
      .slice(-MAX_CONTEXT_LENGTH)
      .replace(LEADING_LOW_SURROGATE, ''),
    textAfter: snapshot.textAfter
      .slice(0, MAX_CONTEXT_LENGTH)
      .replace(TRAILING_HIGH_SURROGATE, ''),
  }
}

export function createSnapshot(report: EditorText): EditorSnapshot {
  return truncateSnapshot({
    isKnown: report.textBefore !== null,
    textBefore: report.textBefore ?? '',
    textAfter: report.textAfter ?? '',
    selectedText: report.selectedText,
  })
}

function haveSameEnd(first: string, second: string): boolean {
  if (first === '' || second === '') return first === second
  return first.endsWith(second) || second.endsWith(first)
}

function haveSameStart(first: string, second: string): boolean {
  return first.startsWith(second) || second.startsWith(first)
}

/** Editors report windows of varying length, so only the overlap is compared. */
export function isSameCursor(
  first: EditorSnapshot,
  second: EditorSnapshot
): boolean {
  return (
    first.selectedText === second.selectedText &&
    haveSameEnd(first.textBefore, second.textBefore) &&
    haveSameStart(first.textAfter, second.textAfter)
  )
}
