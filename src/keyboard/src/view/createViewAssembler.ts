import type { ViewLayer, ViewUpdate } from '../protocol'
import type { View } from './createViewDiffer'

/** The host's side of `ViewDiffer`: rebuilds the whole view from each update in turn. */
export function createViewAssembler(): (update: ViewUpdate) => View {
  const layersById = new Map<string, ViewLayer>()
  return ({ height, background, visibleLayerIds, changedLayers }) => {
    for (const layer of changedLayers) layersById.set(layer.id, layer)
    const layers = visibleLayerIds.flatMap((id) => layersById.get(id) ?? [])
    return { height, background, layers }
  }
}
