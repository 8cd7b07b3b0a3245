import { describe, expect, it } from 'vitest'
import { createTestKeyboard } from '../../test/createTestKeyboard'

const field = { type: 'pin', allowsCorrection: true }

describe('a PIN field', () => {
  it('has only digits on its keys', () => {
    const keyTexts = createTestKeyboard({ field })
      .getElements()
      .flatMap(({ text }) => text?.value ?? [])

    expect(keyTexts.join('')).toBe('1234567890')
  })

  it('receives digits and backspace', () => {
    const keyboard = createTestKeyboard({ field })
    keyboard.typeText('20489\b')
    expect(keyboard.getText()).toBe('2048')
  })

  it('has a globe key when the system needs one', () => {
    const environment = { needsGlobeKey: true }
    const keyboard = createTestKeyboard({ field, environment })
    expect(keyboard.findElement('key-globe')).toBeDefined()
  })

  it('has no suggestions', () => {
    expect(createTestKeyboard({ field }).getSuggestions()).toEqual([])
  })

  it.each(['orb', 'voice-translate'])('has no %s button', (elementId) => {
    const keyboard = createTestKeyboard({ field, selectedText: '2048' })
    expect(keyboard.findElement(elementId)).toBeUndefined()
  })
})
