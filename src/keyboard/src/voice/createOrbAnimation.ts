import { levelDocumentSchema } from '@orbquill/contracts/handoff'
import { smoothLevel } from '@orbquill/orb'
import type { EngineContext } from '../engine/types'
import { parseJson } from '../utils/parseJson'

const FRAME_TIMER_ID = 'voice-frame'
const FRAME_INTERVAL_MS = 33

export interface AnimationFrame {
  level: number
  timeMs: number
}

export interface OrbAnimation {
  /** Returns the same object until the next frame. */
  getFrame(): AnimationFrame
  setRunning(isRunning: boolean): void
  /** An absent document is silence. */
  applyLevelDocument(content: string | null): void
}

export function createOrbAnimation({
  state,
  timers,
}: EngineContext): OrbAnimation {
  let frame: AnimationFrame = { level: 0, timeMs: 0 }
  let targetLevel = 0
  let isRunning = false

  function scheduleFrame(): void {
    const previousTimeMs = state.timeMs
    timers.start(FRAME_TIMER_ID, FRAME_INTERVAL_MS, () => {
      const elapsedMs = state.timeMs - previousTimeMs
      frame = {
        level: smoothLevel(frame.level, targetLevel, elapsedMs),
        // Under reduced motion only the level moves the orb.
        timeMs: state.environment.isReducedMotionEnabled
          ? 0
          : frame.timeMs + elapsedMs,
      }
      scheduleFrame()
    })
  }

  return {
    getFrame: () => frame,
    setRunning(shouldRun) {
      if (shouldRun === isRunning) return
      isRunning = shouldRun
      frame = { level: 0, timeMs: 0 }
      targetLevel = 0
      if (isRunning) scheduleFrame()
      else timers.cancel(FRAME_TIMER_ID)
    },
    applyLevelDocument(content) {
      targetLevel = parseJson(levelDocumentSchema, content)?.level ?? 0
    },
  }
}
