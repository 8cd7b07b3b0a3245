import type { EngineContext } from '../engine/types'
import type { ChoicePopup } from '../touch/createChoicePopup'
import type { Shift } from '../typing/createShift'
import type { TypingController } from '../typing/createTypingController'
import type { KeyTarget } from '../typing/types'
import type { LayoutSelector } from './createLayoutSelector'

/** What the key actions and gestures share. */
export interface KeysSession {
  context: EngineContext
  typing: TypingController
  popup: ChoicePopup
  shift: Shift
  layouts: LayoutSelector
  /** When a key last typed text. Gestures use it to recognize fast tapping. */
  lastTapTimeMs: number
  getTarget(): KeyTarget
  openEmojiPanel(): void
}
