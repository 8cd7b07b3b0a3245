import type { Tensor } from '../../speech/conversion/ggml'
import { DATA_TYPES } from './createGraphBuilder'
import type { GraphBuilder } from './createGraphBuilder'

// The architecture of t5-small.
export const LAYER_COUNT = 6
export const HEAD_COUNT = 8
export const HEAD_SIZE = 64
export const MODEL_SIZE = 512
const BUCKET_COUNT = 32
const MAX_DISTANCE = 128
const NORM_EPSILON = 1e-6

const ZERO_POINT = 128
const MASKED_SCORE = -1e9

export interface T5Graph extends GraphBuilder {
  /** `name` omits the checkpoint's `.weight` suffix. */
  getWeight(name: string): Tensor
}

/** One column and one scale for each row of the checkpoint's matrix. */
export interface QuantizedMatrix {
  columns: string
  scales: string
}

export interface KeysAndValues {
  key: string
  value: string
}

export function addScalar(graph: T5Graph, value: number): string {
  return graph.addConstant('float32', Float32Array.of(value), [])
}

export function addMatrix(graph: T5Graph, name: string): QuantizedMatrix {
  const { shape, values } = graph.getWeight(name)
  const [rowCount, rowLength] = shape
  const columns = new Uint8Array(values.length)
  const scales = new Float32Array(rowCount)
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
    const row = values.subarray(rowIndex * rowLength).subarray(0, rowLength)
    const peak = row.reduce((max, value) => Math.max(max, Math.abs(value)), 0)
    scales[rowIndex] = peak / (ZERO_POINT - 1)
    for (let index = 0; index < rowLength; index++) {
      columns[index * rowCount + rowIndex] =
        ZERO_POINT + Math.round(row[index] / scales[rowIndex])
    }
  }
  return {
    columns: graph.addConstant('uint8', columns, [rowLength, rowCount]),
    scales: graph.addConstant('float32', scales, [rowCount]),
  }
}

export function addProduct(
  graph: T5Graph,
  states: string,
  { columns, scales }: QuantizedMatrix
): string {
  const zeroPoint = graph.addConstant('uint8', Uint8Array.of(ZERO_POINT), [])
  const inputs = [states, columns, scales, zeroPoint]
  return graph.addNode('DynamicQuantizeMatMul@com.microsoft', inputs)
}

export function addEmbedding(
  graph: T5Graph,
  tokenIds: string,
  { columns, scales }: QuantizedMatrix
): string {
  const { addNode } = graph
  const bytes = addNode('Gather', [columns, tokenIds], { axis: 1 })
  const floats = addNode('Cast', [bytes], { to: DATA_TYPES.float32 })
  const centered = addNode('Sub', [floats, addScalar(graph, ZERO_POINT)])
  const tokenScales = addNode('Gather', [scales, tokenIds])
  const scaled = addNode('Mul', [centered, tokenScales])
  return addNode('Transpose', [scaled], { perm: [1, 2, 0] })
}

export function addNorm(graph: T5Graph, states: string, name: string): string {
  const { values, shape } = graph.getWeight(name)
  const inputs = [states, graph.addConstant('float32', values, shape)]
  return graph.addNode('RMSNormalization', inputs, { epsilon: NORM_EPSILON })
}

/** Half of the buckets hold one distance each, and the rest grow logarithmically. */
function getBucketIndex(distance: number, bucketCount: number): number {
  const exactCount = bucketCount / 2
  if (distance < exactCount) return distance
  const fraction =
    Math.log2(distance / exactCount) / Math.log2(MAX_DISTANCE / exactCount)
  return Math.min(Math.floor(exactCount * (1 + fraction)), bucketCount - 1)
}

/** One bias for each head, for a key that is `offset` positions after the query. */
function getPositionBiases(
  { values }: Tensor,
  offset: number,
  isCausal: boolean
): number[] {
  if (isCausal && offset > 0) return Array(HEAD_COUNT).fill(MASKED_SCORE)
  const bucketCount = isCausal ? BUCKET_COUNT : BUCKET_COUNT / 2
  const bucketIndex =
    getBucketIndex(Math.abs(offset), bucketCount) +
    (offset > 0 ? bucketCount : 0)
  return [...values.subarray(bucketIndex * HEAD_COUNT).subarray(0, HEAD_COUNT)]
}

export function addDimension(
  { addNode, addIntegers }: T5Graph,
  value: string,
  axis: number
): string {
  return addNode('Gather', [addNode('Shape', [value]), addIntegers(axis)])
}

/** The attention bias of `tokenIds`, which follow `pastCount` cached tokens. */
export function addPositionBias(
  graph: T5Graph,
  stack: 'encoder' | 'decoder',
  tokenIds: string,
  pastCount: string
): string {
  const { addNode, addIntegers } = graph
  const weight = graph.getWeight(
    `${stack}.block.0.layer.0.SelfAttention.relative_attention_bias`
  )
  const rows = Array.from({ length: 2 * MAX_DISTANCE + 1 }, (_, index) =>
    getPositionBiases(weight, index - MAX_DISTANCE, stack === 'decoder')
  )
  const table = graph.addConstant('float32', Float32Array.from(rows.flat()), [
    rows.length,
    HEAD_COUNT,
  ])

  const endIndex = addNode('Add', [pastCount, addDimension(graph, tokenIds, 1)])
  const addRange = (startIndex: string): string =>
    addNode('Range', [startIndex, endIndex, addIntegers(1)])
  const queries = addNode('Unsqueeze', [addRange(pastCount), addIntegers([1])])
  const offsets = addNode('Sub', [addRange(addIntegers(0)), queries])
  const rowIndexes = addNode('Clip', [
    addNode('Add', [offsets, addIntegers(MAX_DISTANCE)]),
    addIntegers(0),
    addIntegers(rows.length - 1),
  ])
  const biases = addNode('Gather', [table, rowIndexes])
  return addNode('Transpose', [biases], { perm: [2, 0, 1] })
}

/** Projects `states` and splits the result into attention heads. */
function addHeads(graph: T5Graph, states: string, name: string): string {
  const heads = graph.addNode('Reshape', [
    addProduct(graph, states, addMatrix(graph, name)),
    graph.addIntegers([1, -1, HEAD_COUNT, HEAD_SIZE]),
  ])
  return graph.addNode('Transpose', [heads], { perm: [0, 2, 1, 3] })
}

export function addKeysAndValues(
  graph: T5Graph,
  states: string,
  name: string
): KeysAndValues {
  return {
    key: addHeads(graph, states, `${name}.k`),
    value: addHeads(graph, states, `${name}.v`),
  }
}

export function addAttention(
  graph: T5Graph,
  states: string,
  name: string,
  { key, value }: KeysAndValues,
  bias?: string
): string {
  const { addNode, addIntegers } = graph
  const products = addNode('MatMul', [
    addHeads(graph, states, `${name}.q`),
    addNode('Transpose', [key], { perm: [0, 1, 3, 2] }),
  ])
  const scores = bias ? addNode('Add', [products, bias]) : products
  const heads = addNode('MatMul', [addNode('Softmax', [scores]), value])
  const merged = addNode('Reshape', [
    addNode('Transpose', [heads], { perm: [0, 2, 1, 3] }),
    addIntegers([1, -1, MODEL_SIZE]),
  ])
  return addProduct(graph, merged, addMatrix(graph, `${name}.o`))
}

/** Computes `states + sublayer(norm(states))`. */
export function addResidual(
  graph: T5Graph,
  states: string,
  layerName: string,
  addSublayer: (normalizedStates: string) => string
): string {
  const normalized = addNorm(graph, states, `${layerName}.layer_norm`)
  return graph.addNode('Add', [states, addSublayer(normalized)])
}

export function addFeedForwardLayer(
  graph: T5Graph,
  states: string,
  layerName: string
): string {
  return addResidual(graph, states, layerName, (normalized) => {
    const name = `${layerName}.DenseReluDense`
    const hidden = addProduct(graph, normalized, addMatrix(graph, `${name}.wi`))
    const activated = graph.addNode('Relu', [hidden])
    return addProduct(graph, activated, addMatrix(graph, `${name}.wo`))
  })
}
