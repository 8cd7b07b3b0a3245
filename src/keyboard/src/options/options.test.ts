import { DEFAULT_APPEARANCE } from '@orbquill/contracts/appearance'
import { DEFAULT_TYPING_OPTIONS } from '@orbquill/contracts/keyboardSettings'
import { describe, expect, it } from 'vitest'
import { createTestKeyboard } from '../../test/createTestKeyboard'
import { createSettingsContent } from '../../test/factories'
import { THEMES } from '../view/themes'

const DARK_SETTINGS = createSettingsContent({
  appearance: { ...DEFAULT_APPEARANCE, theme: 'dark' },
})

function toggleOption(keyboard, label) {
  keyboard.tapLabel('Keyboard options')
  keyboard.tapLabel(label)
  keyboard.tapLabel('Done')
}

describe('options panel', () => {
  it('turns autocorrect off without full access', () => {
    const keyboard = createTestKeyboard({
      environment: { hasFullAccess: false },
    })

    toggleOption(keyboard, 'Autocorrect')
    keyboard.typeText('teh ')

    expect(keyboard.getText()).toBe('Teh ')
  })

  it('keeps an option after a restart', () => {
    const keyboard = createTestKeyboard()

    toggleOption(keyboard, 'Number row')

    expect(
      createTestKeyboard({ storage: keyboard.storage }).findElement('key-1')
    ).toBeDefined()
  })

  it('adds a second language to the suggestions', () => {
    const keyboard = createTestKeyboard({ textBefore: 'Merci ' })

    toggleOption(keyboard, 'Français')
    keyboard.typeText('aujourd')

    expect(keyboard.getSuggestions()).toContain("aujourd'hui")
  })

  it('keeps the last language enabled', () => {
    const keyboard = createTestKeyboard()
    toggleOption(keyboard, 'Deutsch')
    toggleOption(keyboard, 'English')

    toggleOption(keyboard, 'Deutsch')

    expect(keyboard.getElement('key-space').text.value).toBe('Deutsch')
  })

  it.each([
    ['Vibration', []],
    ['Sound', ['haptic', 'sound']],
  ])('applies %s to a key press', (label, effectTypes) => {
    const keyboard = createTestKeyboard()
    toggleOption(keyboard, label)

    const { effects } = keyboard.sendTouch('down', 'key-k')

    expect(effects.map(({ type }) => type)).toEqual(effectTypes)
  })

  it('moves one-handed keys to the other side', () => {
    const keyboard = createTestKeyboard()
    keyboard.tapLabel('Keyboard options')
    keyboard.tapLabel('One-handed')
    const rightHandedX = keyboard.locateTarget('key-q').x

    keyboard.tapLabel('Move to the other side')

    expect(keyboard.locateTarget('key-q').x).toBeLessThan(rightHandedX)
  })
})

describe('settings document', () => {
  it('applies a change while the keyboard is visible', () => {
    const keyboard = createTestKeyboard()

    keyboard.writeDocument('settings', DARK_SETTINGS)

    expect(keyboard.getView().background).toBe(THEMES.dark.background)
  })

  it.each(['', '{', '{"version":2}'])(
    'keeps the settings when the content is %j',
    (content) => {
      const keyboard = createTestKeyboard({
        documents: { settings: DARK_SETTINGS },
      })

      keyboard.writeDocument('settings', content)

      expect(keyboard.getView().background).toBe(THEMES.dark.background)
    }
  )

  it.each([
    ['keyboard', -10_000, true],
    ['app', 10_000, false],
  ])('lets the later change, in the %s, win', (_, offsetMs, hasNumberRow) => {
    const keyboard = createTestKeyboard()
    toggleOption(keyboard, 'Number row')

    keyboard.writeDocument(
      'settings',
      createSettingsContent({
        typingOptions: { ...DEFAULT_TYPING_OPTIONS, numberRow: false },
        typingOptionsUpdatedAt: { numberRow: keyboard.getTimeMs() + offsetMs },
      })
    )

    expect(keyboard.findElement('key-1') !== undefined).toBe(hasNumberRow)
  })

  it('keeps a change on the keyboard after the clock is set back', () => {
    const settings = {
      typingOptionsUpdatedAt: { numberRow: Number.MAX_SAFE_INTEGER },
    }
    const keyboard = createTestKeyboard({
      documents: { settings: createSettingsContent(settings) },
    })
    toggleOption(keyboard, 'Number row')

    keyboard.writeDocument(
      'settings',
      createSettingsContent({ ...settings, vocabularyPhrases: ['Zorblax'] })
    )

    expect(keyboard.findElement('key-1')).toBeDefined()
  })

  it('suggests vocabulary phrases', () => {
    const settings = createSettingsContent({ vocabularyPhrases: ['Zorblax'] })
    const keyboard = createTestKeyboard({ documents: { settings } })

    keyboard.typeText('zorbl')

    expect(keyboard.getSuggestions()).toContain('Zorblax')
  })

  it('suggests a phrase that arrives after the word was typed', () => {
    const keyboard = createTestKeyboard({
      documents: { settings: createSettingsContent() },
    })
    keyboard.typeText('zorbl')

    keyboard.writeDocument(
      'settings',
      createSettingsContent({ vocabularyPhrases: ['Zorblax'] })
    )

    expect(keyboard.getSuggestions()).toContain('Zorblax')
  })

  it('never touches the container without full access', () => {
    const keyboard = createTestKeyboard({
      environment: { hasFullAccess: false },
    })

    keyboard.typeText('hello ')
    keyboard.hideKeyboard()

    expect(
      ['readDocument', 'writeDocument', 'observeDocuments'].flatMap(
        keyboard.getEffects
      )
    ).toEqual([])
  })
})
