import { useEffect, useState } from 'react'
import { AccessibilityInfo } from 'react-native'

/** Unlike Reanimated's `useReducedMotion`, this follows changes made while the app runs. */
export function useIsMotionReduced(): boolean {
  const [isMotionReduced, setIsMotionReduced] = useState(false)
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced)
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced
    )
    return () => subscription.remove()
  }, [])
  return isMotionReduced
}
