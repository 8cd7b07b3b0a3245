import type { Gesture, TouchPoint } from '../engine/types'
import type { Key } from '../layout/types'
import { pressKey } from './keyActions'
import { renderPressedKey } from './renderTouchFeedback'
import type { KeysSession } from './types'

/** A touch below either threshold is a tap, which types a space. */
const MIN_DRAG_DISTANCE = 20
const MIN_DRAG_DURATION_MS = 130
/** About the width of a character, so that the cursor moves as far as the touch. */
const POINTS_PER_STEP = 9

/** A tap types a space. A horizontal drag moves the cursor. */
export function startSpaceGesture(
  session: KeysSession,
  key: Key,
  startPoint: TouchPoint
): Gesture {
  const { context } = session
  /** The finger's x at the last cursor step. Null until the drag starts. */
  let stepX: number | null = null

  function isDrag({ x, timeMs }: TouchPoint): boolean {
    return (
      context.state.mode === 'keys' &&
      Math.abs(x - startPoint.x) >= MIN_DRAG_DISTANCE &&
      timeMs - startPoint.timeMs >= MIN_DRAG_DURATION_MS
    )
  }

  context.playKeyFeedback('modifier')
  return {
    move(point) {
      if (stepX === null && !isDrag(point)) return
      stepX ??= point.x - Math.sign(point.x - startPoint.x) * POINTS_PER_STEP
      const direction = point.x < stepX ? -1 : 1
      const stepCount = Math.floor(Math.abs(point.x - stepX) / POINTS_PER_STEP)
      stepX += direction * stepCount * POINTS_PER_STEP
      let movedCount = 0
      while (movedCount < stepCount && context.editor.stepCursor(direction))
        movedCount++
      if (movedCount > 0) context.playHaptic('selection')
    },
    end() {
      if (stepX === null) pressKey(session, key)
    },
    render: () => renderPressedKey(context, key),
  }
}
