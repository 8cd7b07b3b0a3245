import type { EngineContext } from '../engine/types'

/** Longer than a slow tap, and short enough that accents do not interrupt typing. */
export const LONG_PRESS_DELAY_MS = 400

/** One timer serves every gesture, because a new touch ends the previous finger's hold. */
const HOLD_TIMER_ID = 'hold'

export function startHoldTimer(
  { timers }: EngineContext,
  delayMs: number,
  callback: () => void
): void {
  timers.start(HOLD_TIMER_ID, delayMs, callback)
}

export function startLongPressTimer(
  context: EngineContext,
  callback: () => void
): void {
  startHoldTimer(context, LONG_PRESS_DELAY_MS, () => {
    context.playHaptic('longPress')
    callback()
  })
}

export function cancelHoldTimer({ timers }: EngineContext): void {
  timers.cancel(HOLD_TIMER_ID)
}
