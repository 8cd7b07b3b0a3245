import type { EngineContext } from '../engine/types'
import { clamp } from '../utils/geometry'

const FLING_TIMER_ID = 'fling'
const FRAME_INTERVAL_MS = 16
/** The share of its velocity that a fling keeps per frame. A fling lasts about a second. */
const FRICTION = 0.95
/** In points per millisecond. Slower movement is not visible. */
const MIN_VELOCITY = 0.05

/** A scroll offset with momentum. The hosts have no scroll views. */
export interface Scroller {
  getOffset(): number
  isFlinging(): boolean
  /** Also stops a fling. */
  scrollTo(offset: number): void
  /** `velocity` is in points per millisecond. */
  startFling(velocity: number): void
}

export function createScroller(
  { timers, state }: EngineContext,
  getMaxOffset: () => number
): Scroller {
  let offset = 0
  let isFlinging = false

  // The content can shrink under the offset, so it is clamped when it is read.
  function getOffset(): number {
    return clamp(offset, 0, getMaxOffset())
  }

  function startFling(velocity: number): void {
    isFlinging =
      Math.abs(velocity) >= MIN_VELOCITY &&
      offset === getOffset() &&
      !state.environment.isReducedMotionEnabled
    if (!isFlinging) return
    timers.start(FLING_TIMER_ID, FRAME_INTERVAL_MS, () => {
      offset += velocity * FRAME_INTERVAL_MS
      startFling(velocity * FRICTION)
    })
  }

  return {
    getOffset,
    startFling,
    isFlinging: () => isFlinging,
    scrollTo(nextOffset) {
      timers.cancel(FLING_TIMER_ID)
      isFlinging = false
      offset = nextOffset
    },
  }
}
