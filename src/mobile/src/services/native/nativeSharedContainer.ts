import NativeContainer from '../../../specs/NativeOrbquillContainer'
import NativeSystem from '../../../specs/NativeOrbquillSystem'
import type { SharedContainer } from '../SharedContainer'

export const nativeSharedContainer: SharedContainer = {
  // iOS resolves a missing value as undefined.
  readDocument: async (name) =>
    (await NativeContainer.readDocument(name)) ?? null,
  writeDocument: (name, content) =>
    NativeContainer.writeDocument(name, content),
  deleteDocument: (name) => NativeContainer.deleteDocument(name),
  subscribe(name, listener) {
    const subscription = NativeContainer.onDocumentChanged((changedName) => {
      if (changedName === name) listener()
    })
    NativeContainer.observeDocument(name)
    return () => subscription.remove()
  },
  reloadWidgets: () => NativeSystem.reloadWidgets(),
}
