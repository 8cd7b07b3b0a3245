import type { ViewElement } from '../src/protocol'
import type { View } from '../src/view/createViewDiffer'

/** Finds the elements of the visible layers. */
export function createViewQueries(getView: () => View) {
  function getElements(): ViewElement[] {
    return getView().layers.flatMap((layer) => layer.elements)
  }

  function findElement(elementId: string): ViewElement | undefined {
    for (const layer of getView().layers) {
      const element = layer.elements.find(({ id }) => id === elementId)
      if (element) return element
    }
  }

  return {
    getElements,
    findElement,
    getElement(elementId: string): ViewElement {
      const element = findElement(elementId)
      if (!element) throw new Error(`no visible element has id ${elementId}`)
      return element
    },
    getLabeledElement(label: string): ViewElement {
      const element = getElements().find(
        ({ accessibility }) => accessibility?.label === label
      )
      if (!element) throw new Error(`no visible element has label ${label}`)
      return element
    },
    /** The words in the bar, from the left. */
    getSuggestions: (): string[] =>
      getElements().flatMap(({ id, accessibility }) =>
        id.startsWith('suggestion-') && accessibility
          ? [accessibility.label]
          : []
      ),
  }
}
