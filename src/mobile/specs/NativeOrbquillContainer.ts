import { TurboModuleRegistry } from 'react-native'
import type { CodegenTypes, TurboModule } from 'react-native'

/** The documents shared with the keyboard. `name` matches `[a-z-]+`; any other name rejects. */
export interface Spec extends TurboModule {
  readDocument(name: string): Promise<string | null>
  /** Writes atomically, in call order, then notifies observers in every process. */
  writeDocument(name: string, content: string): Promise<void>
  deleteDocument(name: string): Promise<void>
  /** Starts reporting changes to `name`. Repeated calls have no further effect. */
  observeDocument(name: string): void
  /** Carries the name of an observed document. */
  readonly onDocumentChanged: CodegenTypes.EventEmitter<string>
}

export default TurboModuleRegistry.getEnforcing<Spec>('OrbquillContainer')
