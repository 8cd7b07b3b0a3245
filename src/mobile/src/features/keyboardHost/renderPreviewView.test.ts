import { DEFAULT_APPEARANCE } from '@orbquill/contracts/appearance'
import { drawOrb } from '@orbquill/orb'
import { describe, expect, it } from 'vitest'
import { renderPreviewView } from './renderPreviewView'

function renderWithAppearance(overrides) {
  const appearance = { ...DEFAULT_APPEARANCE, ...overrides }
  return renderPreviewView({
    appearance,
    language: 'en',
    width: 350,
    colorScheme: 'light',
  })
}

describe('renderPreviewView', () => {
  it('draws the chosen orb', () => {
    const orb = { style: 'bars', colorHex: '#22B889' } as const

    const elements = renderWithAppearance(orb).layers.flatMap(
      (layer) => layer.elements
    )

    expect(elements.find(({ id }) => id === 'orb').drawing).toEqual(
      drawOrb({ ...orb, level: 0, timeMs: 0 })
    )
  })

  it('prefers the chosen theme to the system theme', () => {
    expect(renderWithAppearance({ theme: 'dark' }).background).toBe('#171A28')
  })
})
