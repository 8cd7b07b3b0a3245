import type { Gesture, TouchPoint } from '../engine/types'
import {
  convertToKeyUnits,
  findNearestKey,
  isTextKey,
} from '../layout/hitTesting'
import type { TextKey } from '../layout/hitTesting'
import { cancelHoldTimer, startLongPressTimer } from '../touch/holdTimer'
import { isProseField } from '../typing/fieldRules'
import { getDistance } from '../utils/geometry'
import { openAlternatives, typeKeyText } from './keyActions'
import { renderGlideTrail, renderKeyPreview } from './renderTouchFeedback'
import type { KeysSession } from './types'

/**
 * A touch stops being a tap once it has covered `distance` key units and lasted
 * `durationMs`. The first pair admits a glide between adjacent keys, and the second a
 * short glide that covers more distance than a tap can.
 */
const SLIDE_THRESHOLDS = [
  { distance: 0.7, durationMs: 90 },
  { distance: 1.8, durationMs: 60 },
]
/** In a burst, taps drift further, and the screen can report two taps as one moving touch. */
const FAST_TAPPING_SLIDE_THRESHOLDS = [
  { distance: 0.7, durationMs: 250 },
  { distance: 1.8, durationMs: 150 },
]
const FAST_TAPPING_INTERVAL_MS = 300
/** A finger that has moved this many key units is not holding its key. */
const HOLD_TOLERANCE = 0.35
/** Several times the samples of the longest word. A longer path is thinned. */
const MAX_PATH_LENGTH = 1024

function allowsGlide({ context }: KeysSession, key: TextKey): boolean {
  const { state, preferences } = context
  return (
    key.action.isLetter &&
    state.mode === 'keys' &&
    isProseField(state.field) &&
    preferences.get().typingOptions.glideTyping
  )
}

/** A touch on a character key: a tap, a long press, a glide, or a slide to another key. */
export function startTextGesture(
  session: KeysSession,
  startKey: TextKey,
  startPoint: TouchPoint
): Gesture {
  const { context, popup, typing } = session
  const layout = session.layouts.getLayout()
  const canGlide = allowsGlide(session, startKey)
  const isFastTapping =
    startPoint.timeMs - session.lastTapTimeMs < FAST_TAPPING_INTERVAL_MS
  const thresholds = isFastTapping
    ? FAST_TAPPING_SLIDE_THRESHOLDS
    : SLIDE_THRESHOLDS
  const startTouch = convertToKeyUnits(layout, startPoint)
  let phase: 'tap' | 'popup' | 'glide' | 'slide' = 'tap'
  let key = startKey
  let path = [startPoint]

  context.playKeyFeedback('character')
  if (key.action.alternatives.length > 0) {
    startLongPressTimer(context, () => {
      phase = 'popup'
      openAlternatives(session, key)
    })
  }

  function detectSlide(point: TouchPoint): void {
    const distance = getDistance(startTouch, convertToKeyUnits(layout, point))
    const durationMs = point.timeMs - startPoint.timeMs
    if (distance > HOLD_TOLERANCE) cancelHoldTimer(context)
    const isSlide = thresholds.some(
      (minimum) =>
        distance >= minimum.distance && durationMs >= minimum.durationMs
    )
    if (isSlide) phase = canGlide ? 'glide' : 'slide'
  }

  function insertGlide(): boolean {
    return typing.insertGlide(
      path.map((point) => convertToKeyUnits(layout, point))
    )
  }

  return {
    move(point) {
      if (path.length >= MAX_PATH_LENGTH)
        path = path.filter((_, index) => index % 2 === 0)
      path.push(point)
      if (phase === 'tap') detectSlide(point)
      if (phase === 'slide') {
        const nearestKey = findNearestKey(layout, point)
        if (isTextKey(nearestKey)) key = nearestKey
      }
      // A finger that leaves the popup had only paused before its glide.
      if (phase === 'popup' && !popup.selectAt(point) && canGlide) {
        popup.close()
        phase = 'glide'
      }
    },
    end() {
      if (phase === 'popup') return popup.commit()
      if (phase === 'glide' && insertGlide()) return
      const hasTouch = key.action.isLetter && phase !== 'slide'
      typeKeyText(session, key.action.text, hasTouch ? startTouch : null)
    },
    cancel: popup.close,
    render() {
      if (phase === 'popup') return []
      return phase === 'glide'
        ? renderGlideTrail(context, path)
        : renderKeyPreview(session, key)
    },
  }
}
