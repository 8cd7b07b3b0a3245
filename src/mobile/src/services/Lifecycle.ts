import type { Unsubscribe } from '@/utils/createEmitter'

export interface Lifecycle {
  isForeground(): boolean
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe
  subscribeToMemoryWarnings(listener: () => void): Unsubscribe
  /** Delays suspension until `task` settles, for as long as the system allows. */
  runBackgroundTask<Result>(task: () => Promise<Result>): Promise<Result>
  hideSplashScreen(): Promise<void>
}
