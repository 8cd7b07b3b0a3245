import type { EngineContext, Gesture } from '../engine/types'
import type { ViewElement } from '../protocol'
import { LONG_PRESS_DELAY_MS, startHoldTimer } from '../touch/holdTimer'
import type { KeyTarget } from '../typing/types'
import { renderPressedOverlay } from '../view/elements'

/** Repeats start slowly enough to stop on a letter, and speed up with each one. */
const FIRST_INTERVAL_MS = 110
const MIN_INTERVAL_MS = 50
const ACCELERATION_MS = 6
/** After about three words, whole words are deleted at a pace that can still be followed. */
const GRAPHEME_REPEAT_COUNT = 18
const WORD_INTERVAL_MS = 200

/** Deletes at touch down, and repeats until the touch router cancels the hold timer. */
export function startBackspaceGesture(
  context: EngineContext,
  target: KeyTarget,
  keyCap: ViewElement
): Gesture {
  function repeatDeletion(repeatIndex: number): void {
    const deletesWord = repeatIndex >= GRAPHEME_REPEAT_COUNT
    const intervalMs = deletesWord
      ? WORD_INTERVAL_MS
      : Math.max(
          MIN_INTERVAL_MS,
          FIRST_INTERVAL_MS - repeatIndex * ACCELERATION_MS
        )
    context.playKeyFeedback('delete')
    target.deleteBackward(deletesWord ? 'word' : 'grapheme')
    startHoldTimer(context, intervalMs, () => repeatDeletion(repeatIndex + 1))
  }

  context.playKeyFeedback('delete')
  target.deleteBackward('grapheme')
  startHoldTimer(context, LONG_PRESS_DELAY_MS, () => repeatDeletion(0))
  return { render: () => [renderPressedOverlay(keyCap, context.getTheme())] }
}
