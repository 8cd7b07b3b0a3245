import type { Appearance } from '@orbquill/contracts/appearance'

export interface Device {
  platform: 'ios' | 'android'
  appVersion: string
  /** BCP 47 tags, most preferred first. Never empty. */
  languageTags: string[]
  uses24HourClock: boolean
  processorCount: number
  totalMemoryBytes: number
  getFreeStorageBytes(): Promise<number>
  /** User and system CPU time that the app's process has used. */
  getProcessCpuSeconds(): Promise<number>
  /** A UUID from the secure random source, for values that another app must not guess. */
  createSecureToken(): string
  /** Applies `theme` to what the system draws for the app, such as alerts and text menus. */
  setTheme(theme: Appearance['theme']): void
}
