import { expect, it } from 'vitest'
import { convertToPcm16 } from './convertToPcm16'

it('scales samples to 16 bits', () => {
  expect([...convertToPcm16(Float32Array.of(-1, 0, 0.5))]).toEqual([
    -32_767, 0, 16_383,
  ])
})

it('clips samples beyond full scale', () => {
  expect([...convertToPcm16(Float32Array.of(-1.2, 1.2))]).toEqual([
    -32_767, 32_767,
  ])
})
