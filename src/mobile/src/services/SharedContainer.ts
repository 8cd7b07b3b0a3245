import type { Unsubscribe } from '@/utils/createEmitter'

/** The documents that the app exchanges with its keyboard, control and widgets. */
export interface SharedContainer {
  /** Null when the document does not exist. */
  readDocument(name: string): Promise<string | null>
  /** Writes atomically, in call order, then notifies observers. */
  writeDocument(name: string, content: string): Promise<void>
  deleteDocument(name: string): Promise<void>
  /** Notifications can be repeated, and are lost while the app is suspended. */
  subscribe(name: string, listener: () => void): Unsubscribe
  /** Makes the widgets, the Control Center control and the tile reread their documents. */
  reloadWidgets(): void
}
