import type { ModelFiles } from '@/features/speech/types'

export interface SelectedModel extends ModelFiles {
  name: string
  /** ISO 639 codes. */
  languages: string[]
}

/** What the other features need from the model library. */
export interface ModelSelector {
  getActiveModel(): SelectedModel | null
  /** The active model if it is fast enough for the keyboard, else the best installed one that is. */
  getKeyboardModel(): SelectedModel | null
  /** After a load failure: rehashes the files, uninstalls them if damaged, and tells whether they were. */
  removeIfCorrupt(modelId: string): Promise<boolean>
}
