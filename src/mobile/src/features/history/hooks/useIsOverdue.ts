import { useEffect, useState } from 'react'

/** A loading state for a shorter wait would only flicker. */
const TIMEOUT_MS = 300

/** True once `isWaiting` has been true for `TIMEOUT_MS`. */
export function useIsOverdue(isWaiting: boolean): boolean {
  const [isOverdue, setIsOverdue] = useState(false)
  useEffect(() => {
    if (!isWaiting) return
    const timer = setTimeout(() => setIsOverdue(true), TIMEOUT_MS)
    return () => {
      clearTimeout(timer)
      setIsOverdue(false)
    }
  }, [isWaiting])
  return isOverdue
}
