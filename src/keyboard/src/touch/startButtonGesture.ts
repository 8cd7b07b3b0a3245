import type { EngineContext, Gesture } from '../engine/types'
import type { ViewElement } from '../protocol'
import { getDistanceToFrame } from '../utils/geometry'
import { renderPressedOverlay } from '../view/elements'
import { cancelHoldTimer, startLongPressTimer } from './holdTimer'

/** A finger that moves this many points off a button cancels the press. */
const CANCEL_DISTANCE = 28

/** Activates `button` when the finger lifts, or after a hold if it has a `longPressLabel`. */
export function startButtonGesture(
  context: EngineContext,
  button: ViewElement,
  activate: (isLongPress: boolean) => void
): Gesture {
  let isPressed = true
  context.playKeyFeedback('modifier')
  if (button.accessibility?.longPressLabel) {
    startLongPressTimer(context, () => {
      isPressed = false
      activate(true)
    })
  }
  return {
    move(point) {
      if (getDistanceToFrame(point, button.frame) <= CANCEL_DISTANCE) return
      isPressed = false
      cancelHoldTimer(context)
    },
    end() {
      if (isPressed) activate(false)
    },
    render: () =>
      isPressed ? [renderPressedOverlay(button, context.getTheme())] : [],
  }
}
