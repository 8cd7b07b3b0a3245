import { DEFAULT_APPEARANCE } from '@orbquill/contracts/appearance'
import type { Appearance } from '@orbquill/contracts/appearance'
import { DEFAULT_TYPING_OPTIONS } from '@orbquill/contracts/keyboardSettings'
import type { View } from '@orbquill/keyboard'
import { drawOrb } from '@orbquill/orb'
import { afterEach, beforeEach, expect, it, vi } from 'vitest'
import { startKeyboardPreview } from './startKeyboardPreview'

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

function startPreview(overrides: Partial<Appearance>, getLevel?: () => number) {
  let view: View
  const stop = startKeyboardPreview(
    {
      appearance: { ...DEFAULT_APPEARANCE, ...overrides },
      typingSettings: {
        typingOptions: DEFAULT_TYPING_OPTIONS,
        typingOptionsUpdatedAt: {},
      },
      device: { platform: 'ios', languageTags: ['en-US'] },
      width: 350,
      colorScheme: 'light',
      isReducedMotionEnabled: true,
    },
    { onView: (newView) => (view = newView), getLevel }
  )
  return {
    stop,
    getBackground: () => view.background,
    listDrawings: () =>
      view.layers
        .flatMap((layer) => layer.elements)
        .map((element) => element.drawing),
  }
}

const ORB = { style: 'bars', colorHex: '#22B889' } as const

it('draws the chosen orb', () => {
  expect(startPreview(ORB).listDrawings()).toContainEqual(
    drawOrb({ ...ORB, level: 0, timeMs: 0 })
  )
})

it('prefers the chosen theme to the system theme', () => {
  expect(startPreview({ theme: 'dark' }).getBackground()).toBe('#171A28')
})

it('follows the voice for longer than the handoff’s timeouts', () => {
  const preview = startPreview(ORB, () => 1)

  vi.advanceTimersByTime(10_000)

  expect(preview.listDrawings()).toContainEqual(
    drawOrb({ ...ORB, level: 1, timeMs: 0 })
  )
})

it('leaves no timer when it is stopped', () => {
  startPreview(ORB, () => 1).stop()

  expect(vi.getTimerCount()).toBe(0)
})
