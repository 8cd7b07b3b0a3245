import type { InferenceSession, Tensor } from 'onnxruntime-common'
import type { OnnxBinding } from './OnnxBinding'

const CACHE_INPUT_PREFIX = 'past_key_values'
const CACHE_OUTPUT_PREFIX = 'present'

export interface EncoderDecoder {
  binding: OnnxBinding
  encoder: InferenceSession
  decoder: InferenceSession
  attentionHeadCount: number
  attentionHeadSize: number
  paddingTokenId: number
  endTokenId: number
}

function createInt64Row({ Tensor }: OnnxBinding, values: number[]): Tensor {
  return new Tensor('int64', new BigInt64Array(values.map(BigInt)), [
    1,
    values.length,
  ])
}

function getCacheOutputName(inputName: string): string {
  return inputName.replace(CACHE_INPUT_PREFIX, CACHE_OUTPUT_PREFIX)
}

function findBestTokenId(logits: Float32Array, paddingTokenId: number): number {
  // Marian's padding token is untrained, and can outscore every real one.
  logits[paddingTokenId] = -Infinity
  let bestTokenId = 0
  let bestLogit = -Infinity
  for (let tokenId = 0, count = logits.length; tokenId < count; tokenId++) {
    if (logits[tokenId] > bestLogit) {
      bestLogit = logits[tokenId]
      bestTokenId = tokenId
    }
  }
  return bestTokenId
}

/** Runs the encoder, and returns the decoder's inputs with an empty cache. */
async function encodeSource(
  { binding, encoder, attentionHeadCount, attentionHeadSize }: EncoderDecoder,
  sourceTokenIds: number[],
  cacheNames: string[]
): Promise<Record<string, Tensor>> {
  const attentionMask = createInt64Row(
    binding,
    sourceTokenIds.map(() => 1)
  )
  const outputs = await encoder.run({
    input_ids: createInt64Row(binding, sourceTokenIds),
    attention_mask: attentionMask,
  })
  const emptyShape = [1, attentionHeadCount, 0, attentionHeadSize]
  const emptyCache = new binding.Tensor(new Float32Array(), emptyShape)
  return {
    encoder_hidden_states: outputs.last_hidden_state,
    encoder_attention_mask: attentionMask,
    ...Object.fromEntries(cacheNames.map((name) => [name, emptyCache])),
  }
}

/** Decodes greedily. Returns null if the end token does not come within `maxTokenCount`. */
export async function generateTokens(
  model: EncoderDecoder,
  sourceTokenIds: number[],
  maxTokenCount: number
): Promise<number[] | null> {
  const { binding, decoder, paddingTokenId, endTokenId } = model
  const cacheNames = decoder.inputNames.filter((name) =>
    name.startsWith(CACHE_INPUT_PREFIX)
  )
  const selfAttentionNames = cacheNames.filter((name) =>
    name.includes('.decoder.')
  )
  const inputs = await encodeSource(model, sourceTokenIds, cacheNames)
  const tokenIds: number[] = []
  let tokenId = paddingTokenId

  while (tokenIds.length < maxTokenCount) {
    const hasCache = tokenIds.length > 0
    // Only the first step computes the cross-attention cache; later steps return it empty.
    const updatedNames = hasCache ? selfAttentionNames : cacheNames
    inputs.input_ids = createInt64Row(binding, [tokenId])
    inputs.use_cache_branch = new binding.Tensor('bool', [hasCache])
    const outputs = await decoder.run(inputs, [
      'logits',
      ...updatedNames.map(getCacheOutputName),
    ])

    tokenId = findBestTokenId(
      outputs.logits.data as Float32Array,
      paddingTokenId
    )
    if (tokenId === endTokenId) return tokenIds
    tokenIds.push(tokenId)
    for (const name of updatedNames) {
      inputs[name] = outputs[getCacheOutputName(name)]
    }
  }
  return null
}
