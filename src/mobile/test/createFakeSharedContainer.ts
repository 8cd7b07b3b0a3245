import type { SharedContainer } from '@/services/SharedContainer'
import { createEmitter } from '@/utils/createEmitter'

export interface FakeSharedContainer extends SharedContainer {
  documents: Map<string, string>
}

export function createFakeSharedContainer(): FakeSharedContainer {
  const documents = new Map<string, string>()
  const changes = createEmitter<string>()
  return {
    documents,
    readDocument: async (name) => documents.get(name) ?? null,
    async writeDocument(name, content) {
      documents.set(name, content)
      changes.emit(name)
    },
    deleteDocument: async (name) => void documents.delete(name),
    reloadWidgets: () => {},
    subscribe: (name, listener) =>
      changes.subscribe((changedName) => {
        if (changedName === name) listener()
      }),
  }
}
