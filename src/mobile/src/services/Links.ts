import type { Unsubscribe } from '@/utils/createEmitter'

export interface Links {
  /** The link that created the current screen host, if any. */
  getInitialUrl(): Promise<string | null>
  subscribe(listener: (url: string) => void): Unsubscribe
  openUrl(url: string): Promise<void>
}
