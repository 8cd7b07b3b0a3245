import { downloadBytes } from '../downloadBytes'
import {
  GGML_MAGIC,
  decodeFloat32s,
  encodeInt32s,
  encodeTensor,
  getBytes,
} from './ggml'
import type { Tensor, TensorType } from './ggml'

/** Quantization version 2, mostly q8_0. */
const FILE_TYPE = 2007

/** The keys of config.json in the order of the ggml header. */
const HEADER_KEYS = [
  'vocab_size',
  'max_source_positions',
  'd_model',
  'encoder_attention_heads',
  'encoder_layers',
  'max_target_positions',
  'd_model',
  'decoder_attention_heads',
  'decoder_layers',
  'num_mel_bins',
]

/** From Transformers names to whisper.cpp names, applied in order. */
const NAME_REPLACEMENTS = [
  ['model.', ''],
  ['layers', 'blocks'],
  ['self_attn', 'attn'],
  ['encoder_attn', 'cross_attn'],
  ['attn_layer_norm', 'attn_ln'],
  ['final_layer_norm', 'mlp_ln'],
  ['encoder.layer_norm', 'encoder.ln_post'],
  ['decoder.layer_norm', 'decoder.ln'],
  ['q_proj', 'query'],
  ['k_proj', 'key'],
  ['v_proj', 'value'],
  ['out_proj', 'out'],
  ['fc1', 'mlp.0'],
  ['fc2', 'mlp.2'],
  ['embed_positions.weight', 'positional_embedding'],
  ['embed_tokens', 'token_embedding'],
]

/** GPT-2's byte-level tokenizer writes the nth of these bytes as code point 256 + n. */
const UNPRINTABLE_BYTES = [...Array(256).keys()].filter(
  (byte) => byte <= 0x20 || (byte >= 0x7f && byte <= 0xa0) || byte === 0xad
)

interface SafetensorsEntry {
  dtype: string
  shape: number[]
  data_offsets: [number, number]
}

export function* readSafetensors(file: Buffer): Generator<Tensor> {
  const dataOffset = 8 + Number(file.readBigUInt64LE())
  const header: Record<string, SafetensorsEntry> = JSON.parse(
    file.toString('utf8', 8, dataOffset)
  )
  for (const [name, entry] of Object.entries(header)) {
    if (name === '__metadata__') continue
    if (entry.dtype !== 'F32') {
      throw new Error(`tensor ${name} has dtype ${entry.dtype}; expected F32`)
    }
    const bytes = file.subarray(dataOffset).subarray(...entry.data_offsets)
    yield { name, shape: entry.shape, values: decodeFloat32s(bytes) }
  }
}

function chooseTensorType({ name, shape }: Tensor): TensorType {
  if (shape.length === 1 || name.includes('embed_positions')) return 'f32'
  return shape.length === 2 ? 'q8_0' : 'f16'
}

function convertTensor(tensor: Tensor): Buffer {
  const name = NAME_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    tensor.name
  )
  const shape = /conv\d\.bias/.test(name) ? [...tensor.shape, 1] : tensor.shape
  return encodeTensor({ ...tensor, name, shape }, chooseTensorType(tensor))
}

function encodeMelFilters(filters: number[][]): Buffer[] {
  return [
    encodeInt32s([filters.length, filters[0].length]),
    getBytes(Float32Array.from(filters.flat())),
  ]
}

function encodeToken(token: string): Buffer {
  const bytes = [...token]
    .map((character) => character.charCodeAt(0))
    .map((code) => (code < 256 ? code : UNPRINTABLE_BYTES[code - 256]))
  return Buffer.concat([encodeInt32s([bytes.length]), Buffer.from(bytes)])
}

/** The engine adds the special tokens itself. */
function encodeVocabulary(tokenIds: Record<string, number>): Buffer[] {
  const tokens = Object.keys(tokenIds)
    .filter((token) => token !== '<|endoftext|>')
    .sort((left, right) => tokenIds[left] - tokenIds[right])
  return [encodeInt32s([tokens.length]), ...tokens.map(encodeToken)]
}

/** Builds a q8_0 ggml file from a Whisper checkpoint in the Transformers format. */
export async function convertWhisper(repository: string): Promise<Buffer> {
  const baseUrl = `https://huggingface.co/${repository}/resolve/main`
  const [config, preprocessor, tokenIds] = await Promise.all(
    ['config.json', 'preprocessor_config.json', 'vocab.json'].map(
      async (name) =>
        JSON.parse(String(await downloadBytes(`${baseUrl}/${name}`)))
    )
  )
  const weights = await downloadBytes(`${baseUrl}/model.safetensors`)
  const header = HEADER_KEYS.map((key) => config[key])
  return Buffer.concat([
    encodeInt32s([GGML_MAGIC, ...header, FILE_TYPE]),
    ...encodeMelFilters(preprocessor.mel_filters),
    ...encodeVocabulary(tokenIds),
    ...Array.from(readSafetensors(weights), convertTensor),
  ])
}
