import type { HexColor } from '@orbquill/orb'
import isDeepEqual from 'fast-deep-equal'
import type { ViewLayer, ViewUpdate } from '../protocol'

export interface View {
  height: number
  background: HexColor
  /** The visible layers, bottom first. */
  layers: ViewLayer[]
}

export interface ViewDiffer {
  /** Returns what the host lacks to show `view`, or null when it already shows it. */
  diff(view: View): ViewUpdate | null
  /** Makes the next update complete. */
  reset(): void
}

export function createViewDiffer(): ViewDiffer {
  const sentLayers = new Map<string, ViewLayer>()
  let sentLayoutKey = ''

  return {
    diff({ height, background, layers }) {
      const visibleLayerIds = layers.map((layer) => layer.id)
      // Large layers are memoized, so most comparisons end at their identity.
      const changedLayers = layers.filter(
        (layer) => !isDeepEqual(layer, sentLayers.get(layer.id))
      )
      for (const layer of layers) sentLayers.set(layer.id, layer)
      const layoutKey = [height, background, ...visibleLayerIds].join()
      if (changedLayers.length === 0 && layoutKey === sentLayoutKey) return null
      sentLayoutKey = layoutKey
      return { height, background, visibleLayerIds, changedLayers }
    },
    reset() {
      sentLayers.clear()
    },
  }
}
