import type { Gesture } from '../engine/types'
import { findNearestKey, isTextKey } from '../layout/hitTesting'
import type { TextKey } from '../layout/hitTesting'
import type { Key } from '../layout/types'
import { cancelHoldTimer, startLongPressTimer } from '../touch/holdTimer'
import { getDistanceToFrame } from '../utils/geometry'
import { pressKey } from './keyActions'
import { renderKeyPreview } from './renderTouchFeedback'
import type { KeysSession } from './types'

/** A touch within this many points of the modifier's cell selects no other key. */
const MIN_SLIDE_DISTANCE = 14

/**
 * Shift and the page keys act at touch down, which is also their visible feedback.
 * Sliding on to a character types it and returns to the previous page.
 */
export function startModifierGesture(session: KeysSession, key: Key): Gesture {
  const { context, layouts, shift } = session
  const isShift = key.action.type === 'shift'
  const previousPage = layouts.getPage()
  const startRevision = context.editor.getRevision()
  let isLockedByHold = false
  let targetKey: TextKey | null = null

  function releaseShift(): void {
    if (!isShift) return
    shift.setHeld(false)
    // Shift was held to type capitals, not to lock it.
    if (isLockedByHold && context.editor.getRevision() !== startRevision)
      shift.setLocked(false)
  }

  context.playKeyFeedback('modifier')
  pressKey(session, key)
  if (isShift) {
    shift.setHeld(true)
    startLongPressTimer(context, () => {
      isLockedByHold = true
      shift.setLocked(true)
    })
  }

  return {
    isModifier: isShift,
    move(point) {
      const hasSlid = getDistanceToFrame(point, key.cell) >= MIN_SLIDE_DISTANCE
      const nearestKey = findNearestKey(layouts.getLayout(), point)
      targetKey = hasSlid && isTextKey(nearestKey) ? nearestKey : null
      if (hasSlid) cancelHoldTimer(context)
    },
    end() {
      if (targetKey) {
        pressKey(session, targetKey)
        layouts.setPage(previousPage)
      }
      releaseShift()
    },
    cancel: releaseShift,
    render: () => (targetKey ? renderKeyPreview(session, targetKey) : []),
  }
}
