import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { convertToHsl, getLuma } from './color'
import { createPalette, ORB_COLORS } from './palette'

describe('createPalette', () => {
  it('shifts the hue in both directions', () => {
    const { bright, accent } = createPalette('#0000FF')

    expect(convertToHsl(bright).hueDegrees).toBeCloseTo(202, 0)
    expect(convertToHsl(accent).hueDegrees).toBeCloseTo(278, 0)
  })

  it.each(ORB_COLORS)('orders the companions of %s by luma', (colorHex) => {
    const { bright, accent } = createPalette(colorHex)

    expect(getLuma(bright)).toBeGreaterThan(getLuma(accent))
  })

  it('does not shift yellow into lime', () => {
    const { bright } = createPalette('#F2B824')

    expect(convertToHsl(bright).hueDegrees).toBeLessThan(60)
  })

  it('derives valid colors from any color', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^#[0-9a-fA-F]{6}$/), (colorHex) => {
        for (const color of Object.values(createPalette(colorHex))) {
          expect(color).toMatch(/^#[0-9a-f]{6}$/i)
        }
      }),
      { examples: [['#000000'], ['#FFFFFF'], ['#FF0000']] }
    )
  })

  it.each(['blue', '#FFF', '#4F5BE880'])('rejects %s', (colorHex) => {
    expect(() => createPalette(colorHex)).toThrow('colorHex must be #RRGGBB')
  })
})
