import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { addAlpha, convertToHex, convertToHsl, splitAlpha } from './color'

describe('alpha channel', () => {
  it('is appended as two digits', () => {
    expect(addAlpha('#4F5BE8', 0.02)).toBe('#4F5BE805')
  })

  it('is split from an #RRGGBBAA color', () => {
    expect(splitAlpha('#4F5BE833')).toEqual({
      opaqueColor: '#4F5BE8',
      opacity: 0.2,
    })
  })

  it('is opaque in an #RRGGBB color', () => {
    expect(splitAlpha('#4F5BE8').opacity).toBe(1)
  })
})

describe('HSL conversion', () => {
  it('puts blue at 240 degrees', () => {
    expect(convertToHsl('#0000FF')).toEqual({
      hueDegrees: 240,
      saturation: 1,
      lightness: 0.5,
    })
  })

  it('round-trips any color', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^#[0-9A-F]{6}$/), (color) => {
        expect(convertToHex(convertToHsl(color))).toBe(color)
      })
    )
  })
})
