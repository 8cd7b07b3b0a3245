/** `pin` is a password that has only digits. */
export type FieldType =
  'text' | 'email' | 'url' | 'search' | 'number' | 'phone' | 'password' | 'pin'

export type ReturnAction =
  'newline' | 'go' | 'search' | 'send' | 'next' | 'done'

export interface Field {
  /** Equal only while input goes to the same field. Null when the host cannot tell. */
  id: string | null
  type: FieldType
  returnAction: ReturnAction
  capitalization: 'none' | 'sentences' | 'words' | 'characters'
  allowsCorrection: boolean
  /** The field asks that nothing typed or dictated into it is learned or saved. */
  isPrivate: boolean
  /** The label of the field's app. Always null on iOS. */
  sourceApp: string | null
}

/**
 * At most 256 UTF-16 code units on each side of the selection. Null means that
 * the editor did not report the text, not that it is empty.
 */
export interface EditorText {
  textBefore: string | null
  textAfter: string | null
  /** Empty without a selection. Null when a selection exists but could not be read whole. */
  selectedText: string | null
}

export interface Environment {
  width: number
  isLandscape: boolean
  isTablet: boolean
  colorScheme: 'light' | 'dark'
  needsGlobeKey: boolean
  /** The keyboard permission on iOS. Always true on Android. */
  hasFullAccess: boolean
  isReducedMotionEnabled: boolean
  isScreenReaderEnabled: boolean
}

export type TouchPhase = 'down' | 'move' | 'up' | 'cancel'

export type KeyboardEventPayload =
  /** The first event after the script loads. */
  | {
      type: 'start'
      platform: 'ios' | 'android'
      /** BCP 47 tags, most preferred first. */
      systemLanguages: string[]
      /** The newest Unicode Emoji version that the system font draws. */
      emojiVersion: number
      /** The content of every earlier `persist` effect, by key. */
      storage: Record<string, string>
    }
  /** The keyboard appeared, or input moved to another field. */
  | {
      type: 'show'
      field: Field
      editor: EditorText
      environment: Environment
      /** A new random UUID. The script engines have no secure random source. */
      nonce: string
    }
  | { type: 'hide' }
  | { type: 'environment'; environment: Environment }
  /** The editor's current text. Hosts may repeat it, also after the engine's own edits. */
  | { type: 'editor'; editor: EditorText }
  | {
      type: 'touch'
      phase: TouchPhase
      pointerId: number
      x: number
      y: number
    }
  /** A screen reader activated an element, or its `longPressLabel` action. */
  | { type: 'activate'; elementId: string; isLongPress: boolean }
  | { type: 'timer'; timerId: string }
  /** A container document was read or changed. `content` is null when it is absent. */
  | { type: 'document'; name: string; content: string | null }

/** `timeMs` is Unix time. For a touch it is the time of the touch, not of its delivery. */
export type KeyboardEvent = KeyboardEventPayload & { timeMs: number }
