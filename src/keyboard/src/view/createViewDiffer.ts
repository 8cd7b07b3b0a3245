import type { HexColor } from '@orbquill/orb'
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
  const sentLayers = new Map<string, { layer: ViewLayer; json: string }>()
  let sentOutline = ''

  /** Returns whether `layer` differs from the host's copy. */
  function recordLayer(layer: ViewLayer): boolean {
    const sent = sentLayers.get(layer.id)
    // Large layers are memoized, so identity spares serializing them.
    if (sent?.layer === layer) return false
    const json = JSON.stringify(layer)
    sentLayers.set(layer.id, { layer, json })
    return sent?.json !== json
  }

  return {
    diff({ height, background, layers }) {
      const visibleLayerIds = layers.map((layer) => layer.id)
      const changedLayers = layers.filter(recordLayer)
      const outline = [height, background, ...visibleLayerIds].join()
      if (changedLayers.length === 0 && outline === sentOutline) return null
      sentOutline = outline
      return { height, background, visibleLayerIds, changedLayers }
    },
    reset() {
      sentLayers.clear()
    },
  }
}
