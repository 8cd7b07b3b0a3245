import type {
  Component,
  EngineContext,
  Gesture,
  TouchPoint,
} from '../engine/types'
import { isTextKey } from '../layout/hitTesting'
import type { Key, Layout } from '../layout/types'
import type { ViewLayer } from '../protocol'
import { startButtonGesture } from '../touch/startButtonGesture'
import type { ShiftState } from '../typing/createShift'
import { getDistanceToFrame } from '../utils/geometry'
import { memoizeLast } from '../utils/memoizeLast'
import { createLayoutSelector } from './createLayoutSelector'
import { findIntendedKey, isInBurst } from './findIntendedKey'
import { longPressKey, pressKey } from './keyActions'
import { renderKey } from './renderKey'
import { startBackspaceGesture } from './startBackspaceGesture'
import { startModifierGesture } from './startModifierGesture'
import { startSpaceGesture } from './startSpaceGesture'
import { startTextGesture } from './startTextGesture'
import type { KeysSession } from './types'

/** Touches this many points into the bar or the one-handed gutter still belong to the keys. */
const OVERSHOOT_MARGIN = 8
/** Replaces `OVERSHOOT_MARGIN` for the bar within a burst of typing. */
const BURST_OVERSHOOT_MARGIN = 18

export interface Keys extends Component {
  configurePredictor(): void
  reset(): void
}

function startKeyGesture(
  session: KeysSession,
  key: Key,
  point: TouchPoint
): Gesture {
  if (isTextKey(key)) return startTextGesture(session, key, point)
  const { context, shift } = session
  const [keyCap] = renderKey(context, key, shift.getState())
  switch (key.action.type) {
    case 'space':
      return startSpaceGesture(session, key, point)
    case 'backspace':
      return startBackspaceGesture(context, session.getTarget(), keyCap)
    case 'shift':
    case 'page':
      return startModifierGesture(session, key)
    default:
      return startButtonGesture(context, keyCap, (isLongPress) =>
        isLongPress ? longPressKey(session, key) : pressKey(session, key)
      )
  }
}

function isOnKeys(session: KeysSession, point: TouchPoint): boolean {
  const { keysFrame, gutterFrame } = session.context.getMetrics()
  const barMargin = isInBurst(session, point)
    ? BURST_OVERSHOOT_MARGIN
    : OVERSHOOT_MARGIN
  const isInGutter =
    gutterFrame !== null && getDistanceToFrame(point, gutterFrame) === 0
  return isInGutter
    ? getDistanceToFrame(point, keysFrame) <= OVERSHOOT_MARGIN
    : point.y >= keysFrame.y - barMargin
}

export function createKeys(
  context: EngineContext,
  dependencies: Pick<
    KeysSession,
    'typing' | 'popup' | 'getTarget' | 'openEmojiPanel'
  >
): Keys {
  const { shift } = dependencies.typing
  const layouts = createLayoutSelector(context)
  const session: KeysSession = {
    ...dependencies,
    context,
    shift,
    layouts,
    lastTapTimeMs: -Infinity,
  }

  const renderLayer = memoizeLast<
    [Layout, ShiftState, ...dependencies: unknown[]],
    ViewLayer
  >((layout, shiftState) => ({
    id: 'keys',
    frame: context.getMetrics().keysFrame,
    elements: layout.keys.flatMap((key) => renderKey(context, key, shiftState)),
  }))

  return {
    configurePredictor: layouts.configurePredictor,
    render: () => [
      renderLayer(
        layouts.getLayout(),
        shift.getState(),
        context.getTheme(),
        context.state.field
      ),
    ],
    reset() {
      layouts.setPage('letters')
      shift.setLocked(false)
    },
    startGesture(point) {
      if (!isOnKeys(session, point)) return null
      return startKeyGesture(session, findIntendedKey(session, point), point)
    },
    activate(elementId, isLongPress) {
      const key = layouts.getLayout().keys.find(({ id }) => id === elementId)
      if (key === undefined) return
      if (isLongPress) longPressKey(session, key)
      else pressKey(session, key)
    },
  }
}
