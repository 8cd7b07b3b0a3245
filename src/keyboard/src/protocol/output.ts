import type { ViewUpdate } from './viewModel'

export type Edit =
  /** Inserts at the cursor, replacing any selection. */
  | { type: 'insert'; text: string }
  /**
   * The host reads the editor first. When nothing is selected and the text before
   * the cursor ends with `suffix`, it replaces the suffix with `text`. Otherwise it
   * deletes nothing, inserts `fallbackText` and sends an `editor` event.
   */
  | {
      type: 'replaceSuffix'
      suffix: string
      text: string
      fallbackText: string
    }
  /**
   * One backspace: deletes the selection if there is one, else the last grapheme.
   * `codeUnitCount` is that grapheme's UTF-16 length, or null when the engine does
   * not know the text and the editor must decide.
   */
  | { type: 'deleteBackward'; codeUnitCount: number | null }
  /** `offset` counts UTF-16 code units; negative moves backward. */
  | { type: 'moveCursor'; offset: number }
  /** The field's return action, or a line break when it has none. */
  | { type: 'performReturn' }

export type Effect =
  | { type: 'haptic'; kind: 'key' | 'longPress' | 'selection' }
  | { type: 'sound'; kind: 'character' | 'delete' | 'modifier' }
  /** Fires one `timer` event. Replaces a pending timer with the same id. */
  | { type: 'setTimer'; timerId: string; delayMs: number }
  | { type: 'cancelTimer'; timerId: string }
  /** Answered by an `editor` event. */
  | { type: 'readEditor' }
  /** Answered by a `document` event. */
  | { type: 'readDocument'; name: string }
  /** An atomic write to the shared container, then a change notification. */
  | { type: 'writeDocument'; name: string; content: string }
  /** Replaces the set of documents whose changes arrive as `document` events. */
  | { type: 'observeDocuments'; names: string[] }
  /** Opens an `orbquill://` link. */
  | { type: 'openApp'; url: string }
  | { type: 'nextKeyboard' }
  | { type: 'showKeyboardPicker' }
  /** An atomic write to the keyboard's private storage. `key` matches `[a-z-]+`. */
  | { type: 'persist'; key: string; content: string }
  /** Spoken by the screen reader. */
  | { type: 'announce'; text: string }

/**
 * The host applies `edits`, then `effects`, then `view`. Events that this causes
 * are queued until the whole output has been applied.
 */
export interface KeyboardOutput {
  edits: Edit[]
  effects: Effect[]
  /** Null when nothing visible changed. */
  view: ViewUpdate | null
}
