export const GGML_MAGIC = 0x67676d6c

const TYPE_IDS = { f32: 0, f16: 1, q8_0: 8 }
const Q8_BLOCK_LENGTH = 32
const Q8_BLOCK_BYTES = 2 + Q8_BLOCK_LENGTH
const FLOAT16_MIN_EXPONENT = -14
const FLOAT16_FRACTION_BITS = 10

export type TensorType = keyof typeof TYPE_IDS

export interface Tensor {
  name: string
  /** Outermost dimension first, as in PyTorch. */
  shape: number[]
  values: Float32Array
}

/** The IEEE 754 half-precision bits of a value in range, rounded to nearest even. */
export function encodeFloat16(value: number): number {
  const signBit = value < 0 || Object.is(value, -0) ? 0x8000 : 0
  const magnitude = Math.abs(value)
  const exponent = Math.max(
    FLOAT16_MIN_EXPONENT,
    Math.floor(Math.log2(magnitude))
  )
  const scaled = magnitude * 2 ** (FLOAT16_FRACTION_BITS - exponent)
  const significand =
    scaled % 1 === 0.5 ? 2 * Math.round(scaled / 2) : Math.round(scaled)
  // The significand's leading bit carries into the exponent field.
  const exponentBits =
    (exponent - FLOAT16_MIN_EXPONENT) << FLOAT16_FRACTION_BITS
  return signBit | (exponentBits + significand)
}

/** Blocks of a half-precision scale and 32 signed bytes, in ggml's single-precision arithmetic. */
export function quantizeQ8(values: Float32Array): Buffer {
  const blockCount = values.length / Q8_BLOCK_LENGTH
  const output = Buffer.alloc(blockCount * Q8_BLOCK_BYTES)
  let offset = 0
  for (let start = 0; start < values.length; start += Q8_BLOCK_LENGTH) {
    const block = values.subarray(start, start + Q8_BLOCK_LENGTH)
    const peak = block.reduce((max, value) => Math.max(max, Math.abs(value)), 0)
    const scale = Math.fround(peak / 127)
    const inverseScale = scale === 0 ? 0 : Math.fround(1 / scale)
    offset = output.writeUInt16LE(encodeFloat16(scale), offset)
    for (const value of block) {
      const magnitude = Math.round(Math.fround(Math.abs(value) * inverseScale))
      output[offset++] = Math.sign(value) * magnitude
    }
  }
  return output
}

export function getBytes(view: ArrayBufferView): Buffer {
  return Buffer.from(view.buffer, view.byteOffset, view.byteLength)
}

/** Copies, because a typed array must be aligned in its buffer. */
export function decodeFloat32s(bytes: Uint8Array): Float32Array {
  return new Float32Array(new Uint8Array(bytes).buffer)
}

export function encodeInt32s(values: number[]): Buffer {
  return getBytes(Int32Array.from(values))
}

function encodeValues(values: Float32Array, type: TensorType): Buffer {
  switch (type) {
    case 'f32':
      return getBytes(values)
    case 'f16':
      return getBytes(Uint16Array.from(values, encodeFloat16))
    case 'q8_0':
      return quantizeQ8(values)
  }
}

export function encodeTensor(tensor: Tensor, type: TensorType): Buffer {
  const { name, shape, values } = tensor
  return Buffer.concat([
    encodeInt32s([shape.length, name.length, TYPE_IDS[type]]),
    encodeInt32s([...shape].reverse()),
    Buffer.from(name),
    encodeValues(values, type),
  ])
}
