import { expect, it } from 'vitest'
import { encodeFloat16, quantizeQ8 } from './ggml'

it.each([
  [0, 0x0000],
  [1, 0x3c00],
  [-2, 0xc000],
  [65504, 0x7bff],
  [2 ** -24, 0x0001],
  [1 + 2 ** -11, 0x3c00],
  [1.9999, 0x4000],
])('encodes %d as the half-precision bits %d', (value, expectedBits) => {
  expect(encodeFloat16(value)).toBe(expectedBits)
})

it('scales a q8_0 block by its largest magnitude', () => {
  const values = new Float32Array(32)
  values.set([-254, 5])

  const block = quantizeQ8(values)

  expect([block.readUInt16LE(0), block.readInt8(2), block.readInt8(3)]).toEqual(
    [encodeFloat16(2), -127, 3]
  )
})
