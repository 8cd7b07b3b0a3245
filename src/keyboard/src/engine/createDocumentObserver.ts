import type { EngineContext } from './types'

export interface DocumentObserver {
  /** Observes `names` and reads the new ones, or all of them with `shouldReread`. */
  update(names: string[], shouldReread: boolean): void
}

export function createDocumentObserver({
  state,
  emitEffect,
}: EngineContext): DocumentObserver {
  let observedNames: string[] = []
  return {
    update(requestedNames, shouldReread) {
      const canObserve = state.isVisible && state.environment.hasFullAccess
      const names = canObserve ? requestedNames : []
      if (names.join() !== observedNames.join()) {
        emitEffect({ type: 'observeDocuments', names })
      }
      for (const name of names) {
        if (shouldReread || !observedNames.includes(name)) {
          emitEffect({ type: 'readDocument', name })
        }
      }
      observedNames = names
    },
  }
}
