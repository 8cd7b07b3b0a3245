import type { AudioCapture, CaptureLease, CaptureLeaseOptions } from './types'

/** Holds at most one lease, and drops it when it is lost. Calls must not overlap. */
interface LeaseHolder {
  /** Resolves with false when the microphone does not open, as during a call. */
  acquireLease(): Promise<boolean>
  releaseLease(): Promise<void>
}

export function createLeaseHolder(
  audioCapture: AudioCapture,
  options: CaptureLeaseOptions
): LeaseHolder {
  let lease: CaptureLease | null = null

  return {
    async acquireLease() {
      try {
        lease ??= await audioCapture.acquireLease({
          ...options,
          onLost(reason) {
            lease = null
            options.onLost?.(reason)
          },
        })
        return true
      } catch {
        return false
      }
    },
    async releaseLease() {
      await lease?.release()
      lease = null
    },
  }
}
