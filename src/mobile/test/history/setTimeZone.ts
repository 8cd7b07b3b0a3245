import { onTestFinished, vi } from 'vitest'

/** Lasts until the current test ends. */
export function setTimeZone(timeZone: string) {
  vi.stubEnv('TZ', timeZone)
  onTestFinished(() => void vi.unstubAllEnvs())
}
