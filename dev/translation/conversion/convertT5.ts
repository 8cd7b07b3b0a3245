import type { TranslationFiles } from '@orbquill/contracts/languagePacks'
import { readSafetensors } from '../../speech/conversion/convertWhisper'
import { downloadBytes } from '../../speech/downloadBytes'
import { createGraphBuilder } from './createGraphBuilder'
import {
  addAttention,
  addDimension,
  addEmbedding,
  addFeedForwardLayer,
  addKeysAndValues,
  addMatrix,
  addNorm,
  addPositionBias,
  addProduct,
  addResidual,
  addScalar,
  HEAD_COUNT,
  HEAD_SIZE,
  LAYER_COUNT,
  MODEL_SIZE,
} from './t5Layers'
import type { KeysAndValues, T5Graph } from './t5Layers'

/** Both graphs take one unpadded sentence, so they declare their attention masks and ignore them. */
function encodeEncoder(graph: T5Graph): Uint8Array {
  const tokenIds = graph.addInput('input_ids', 'int64', [1, 'source'])
  graph.addInput('attention_mask', 'int64', [1, 'source'])
  const bias = addPositionBias(graph, 'encoder', tokenIds, graph.addIntegers(0))

  let states = addEmbedding(graph, tokenIds, addMatrix(graph, 'shared'))
  for (let index = 0; index < LAYER_COUNT; index++) {
    const layerName = `encoder.block.${index}.layer`
    states = addResidual(graph, states, `${layerName}.0`, (normalized) => {
      const name = `${layerName}.0.SelfAttention`
      const entries = addKeysAndValues(graph, normalized, name)
      return addAttention(graph, normalized, name, entries, bias)
    })
    states = addFeedForwardLayer(graph, states, `${layerName}.1`)
  }
  states = addNorm(graph, states, 'encoder.final_layer_norm')
  graph.addOutput('last_hidden_state', states)
  return graph.encodeModel()
}

/** Appends `newEntries` to a cache input. As in Optimum, an encoder cache outputs only what is new. */
function addCache(
  graph: T5Graph,
  layerIndex: number,
  side: 'encoder' | 'decoder',
  newEntries: KeysAndValues
): KeysAndValues {
  function addPart(part: keyof KeysAndValues): string {
    const name = `${layerIndex}.${side}.${part}`
    const shape = [1, HEAD_COUNT, `past_${side}`, HEAD_SIZE]
    const past = graph.addInput(`past_key_values.${name}`, 'float32', shape)
    const all = graph.addNode('Concat', [past, newEntries[part]], { axis: 2 })
    graph.addOutput(
      `present.${name}`,
      side === 'decoder' ? all : newEntries[part]
    )
    return all
  }
  return { key: addPart('key'), value: addPart('value') }
}

/** The encoder's states on the first step, and none of them once they are cached. */
function addUncachedSource({
  addInput,
  addNode,
  addIntegers,
}: T5Graph): string {
  const shape = [1, 'source', MODEL_SIZE]
  const source = addInput('encoder_hidden_states', 'float32', shape)
  const hasCache = addInput('use_cache_branch', 'bool', [1])
  const endIndex = addNode('Shape', [source], { start: 1, end: 2 })
  const startIndex = addNode('Where', [hasCache, endIndex, addIntegers([0])])
  return addNode('Slice', [source, startIndex, endIndex, addIntegers([1])])
}

function encodeDecoder(graph: T5Graph): Uint8Array {
  const tokenIds = graph.addInput('input_ids', 'int64', [1, 'target'])
  graph.addInput('encoder_attention_mask', 'int64', [1, 'source'])
  const source = addUncachedSource(graph)
  const pastCount = addDimension(graph, 'past_key_values.0.decoder.key', 2)
  const bias = addPositionBias(graph, 'decoder', tokenIds, pastCount)
  const embeddings = addMatrix(graph, 'shared')

  let states = addEmbedding(graph, tokenIds, embeddings)
  for (let index = 0; index < LAYER_COUNT; index++) {
    const layerName = `decoder.block.${index}.layer`
    states = addResidual(graph, states, `${layerName}.0`, (normalized) => {
      const name = `${layerName}.0.SelfAttention`
      const newEntries = addKeysAndValues(graph, normalized, name)
      const entries = addCache(graph, index, 'decoder', newEntries)
      return addAttention(graph, normalized, name, entries, bias)
    })
    states = addResidual(graph, states, `${layerName}.1`, (normalized) => {
      const name = `${layerName}.1.EncDecAttention`
      const newEntries = addKeysAndValues(graph, source, name)
      const entries = addCache(graph, index, 'encoder', newEntries)
      return addAttention(graph, normalized, name, entries)
    })
    states = addFeedForwardLayer(graph, states, `${layerName}.2`)
  }
  states = addNorm(graph, states, 'decoder.final_layer_norm')
  states = graph.addNode('Mul', [states, addScalar(graph, MODEL_SIZE ** -0.5)])
  graph.addOutput('logits', addProduct(graph, states, embeddings))
  return graph.encodeModel()
}

function encodeVocabulary(tokenizerJson: Buffer): Uint8Array {
  const pieces: [string, number][] = JSON.parse(String(tokenizerJson)).model
    .vocab
  const entries = pieces.map(([piece], tokenId) => [piece, tokenId])
  return Buffer.from(JSON.stringify(Object.fromEntries(entries)))
}

/** Builds t5-small as 8-bit files with the inputs, outputs and tokenizer format of the Opus-MT packs. */
export async function convertT5(
  baseUrl: string
): Promise<TranslationFiles<Uint8Array>> {
  const [checkpoint, sentencePieces, tokenizerJson] = await Promise.all(
    ['model.safetensors', 'spiece.model', 'tokenizer.json'].map((name) =>
      downloadBytes(`${baseUrl}/${name}`)
    )
  )
  const weights = [...readSafetensors(checkpoint)]
  const createGraph = (graphName: string): T5Graph => ({
    ...createGraphBuilder(graphName),
    getWeight(name) {
      const weight = weights.find((tensor) => tensor.name === `${name}.weight`)
      if (!weight) throw new Error(`checkpoint has no tensor ${name}.weight`)
      return weight
    },
  })
  return {
    encoder: encodeEncoder(createGraph('encoder')),
    decoder: encodeDecoder(createGraph('decoder')),
    sentencePieces,
    vocabulary: encodeVocabulary(tokenizerJson),
  }
}
