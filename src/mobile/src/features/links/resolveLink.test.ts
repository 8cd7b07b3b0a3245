import { WIDGET_ACTIONS } from '@orbquill/contracts/widget'
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest'
import { USER_ACTION_TIMEOUT_MS } from '@/features/handoff/documents'
import { createFakeAccessStore } from '../../../test/createFakeAccessStore'
import { createFakeSharedContainer } from '../../../test/createFakeSharedContainer'
import { resolveLink } from './resolveLink'

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

/** The keyboard has just left the token `orb`, the widgets hold `widget`, and text was shared. */
function createFixture({ isEntitled = true } = {}) {
  const sharedContainer = createFakeSharedContainer()
  const { documents } = sharedContainer
  documents.set(
    'launch',
    JSON.stringify({ version: 1, token: 'orb', createdAt: Date.now() })
  )
  documents.set(
    'shared-text',
    JSON.stringify({ version: 1, text: 'Hola', createdAt: Date.now() })
  )
  const dependencies = {
    sharedContainer,
    accessStore: createFakeAccessStore({ isEntitled }),
    widgetPublisher: {
      redeemLinkToken: async (token: string | null) => token === 'widget',
    },
  }
  return {
    documents,
    resolvePath: (path: string) =>
      resolveLink(dependencies, `orbquill://${path}`),
  }
}

describe('a Keyboard Mode link', () => {
  it.each(['keyboard-mode?token=orb', 'widget/keyboard-mode?token=widget'])(
    '%s turns the mode on',
    async (path) => {
      expect(await createFixture().resolvePath(path)).toEqual({
        routeName: 'KeyboardModeReady',
        shouldTurnOnKeyboardMode: true,
      })
    }
  )

  it.each([
    'keyboard-mode',
    'keyboard-mode?token=',
    'keyboard-mode?token=guess',
    'keyboard-mode?token=orb%00',
    'control?token=orb',
    'widget/keyboard-mode?token=orb',
  ])('%s asks for a tap', async (path) => {
    const target = await createFixture().resolvePath(path)

    expect(target?.routeName).toBe('KeyboardModeReady')
    expect(target?.shouldTurnOnKeyboardMode).toBeFalsy()
  })

  it('works only once', async () => {
    const { resolvePath } = createFixture()

    await resolvePath('keyboard-mode?token=orb')

    expect(await resolvePath('keyboard-mode?token=orb')).toMatchObject({
      shouldTurnOnKeyboardMode: false,
    })
  })

  it('expires', async () => {
    const { resolvePath } = createFixture()

    vi.advanceTimersByTime(USER_ACTION_TIMEOUT_MS)

    expect(await resolvePath('keyboard-mode?token=orb')).toMatchObject({
      shouldTurnOnKeyboardMode: false,
    })
  })
})

describe('a widget link', () => {
  it('starts a dictation with its token', async () => {
    expect(
      await createFixture().resolvePath('widget/dictate?token=widget')
    ).toEqual({ routeName: 'Dictation' })
  })

  it('only opens Home without its token', async () => {
    expect(await createFixture().resolvePath('widget/dictate')).toEqual({
      routeName: 'Tabs',
      params: { screen: 'Home' },
    })
  })

  it('focuses the History search', async () => {
    const target = await createFixture().resolvePath('widget/search')

    expect(target?.params).toEqual({
      screen: 'History',
      params: { shouldFocusSearch: true },
    })
  })

  it.each(WIDGET_ACTIONS)(
    'leads a free user from %s to the Paywall',
    async (action) => {
      const { resolvePath } = createFixture({ isEntitled: false })

      expect(await resolvePath(`widget/${action}?token=widget`)).toMatchObject({
        routeName: 'Paywall',
        params: { feature: 'widgets' },
      })
    }
  )
})

describe('the translate link', () => {
  it('carries the shared text', async () => {
    const target = await createFixture().resolvePath('translate')

    expect(target?.params).toEqual({
      screen: 'Translate',
      params: { text: 'Hola' },
    })
  })

  it('erases the shared text', async () => {
    const { resolvePath, documents } = createFixture()

    await resolvePath('translate')

    expect(documents.has('shared-text')).toBe(false)
  })
})

it.each(['', 'Dictation', 'widget', 'widget/record', 'models/micro/delete'])(
  'ignores the unknown link %j',
  async (path) => {
    expect(await createFixture().resolvePath(path)).toBeNull()
  }
)
