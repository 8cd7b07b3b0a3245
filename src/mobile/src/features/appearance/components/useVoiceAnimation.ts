import { smoothLevel } from '@orbquill/orb'
import {
  useEffect,
  useEffectEvent,
  useState,
  useSyncExternalStore,
} from 'react'
import { AppState } from 'react-native'
import { useIsMotionReduced } from './useIsMotionReduced'

/** Just under 1/30 s, which gives 30 frames a second on 60, 90 and 120 Hz displays. */
const MIN_FRAME_INTERVAL_MS = 30
/** A smaller change moves no edge by a visible amount. */
const MIN_LEVEL_CHANGE = 0.001

interface AnimationFrame {
  level: number
  timeMs: number
}

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange)
  return () => subscription.remove()
}

function isAppInBackground(): boolean {
  return AppState.currentState === 'background'
}

/**
 * Re-renders the calling component with the smoothed level and the animation
 * time. Under reduced motion the time stands still and only the level changes.
 */
export function useVoiceAnimation(
  isAnimated: boolean,
  getLevel?: () => number
): AnimationFrame {
  const [frame, setFrame] = useState<AnimationFrame>({ level: 0, timeMs: 0 })
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    isAppInBackground
  )
  const isMotionReduced = useIsMotionReduced()
  const canChange = !isMotionReduced || getLevel !== undefined
  const isRunning = isAnimated && !isInBackground && canChange

  const advanceFrame = useEffectEvent((elapsedMs: number) => {
    const level = smoothLevel(frame.level, getLevel?.() ?? 0, elapsedMs)
    if (!isMotionReduced) {
      setFrame({ level, timeMs: frame.timeMs + elapsedMs })
    } else if (Math.abs(level - frame.level) >= MIN_LEVEL_CHANGE) {
      setFrame({ ...frame, level })
    }
  })

  useEffect(() => {
    if (!isRunning) return
    let previousTimeMs: number | undefined
    const handleFrame = (timeMs: number): void => {
      requestId = requestAnimationFrame(handleFrame)
      previousTimeMs ??= timeMs
      if (timeMs - previousTimeMs < MIN_FRAME_INTERVAL_MS) return
      advanceFrame(timeMs - previousTimeMs)
      previousTimeMs = timeMs
    }
    let requestId = requestAnimationFrame(handleFrame)
    return () => cancelAnimationFrame(requestId)
  }, [isRunning])

  return isRunning ? frame : { ...frame, level: 0 }
}
