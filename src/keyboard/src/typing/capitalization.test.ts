import { describe, expect, it } from 'vitest'
import { createTestKeyboard } from '../../test/createTestKeyboard'
import { needsCapital } from './punctuation'

describe('shift', () => {
  it('applies to one letter', () => {
    const keyboard = createTestKeyboard({ textBefore: 'A ' })

    keyboard.tapTarget('key-shift')
    keyboard.typeText('bo')

    expect(keyboard.getText()).toBe('A Bo')
  })

  it('turns an automatic capital off', () => {
    const keyboard = createTestKeyboard()

    keyboard.tapTarget('key-shift')
    keyboard.typeText('b')

    expect(keyboard.getText()).toBe('b')
  })

  it('locks on a double tap', () => {
    const keyboard = createTestKeyboard()

    keyboard.tapTarget('key-shift')
    keyboard.tapTarget('key-shift')
    keyboard.typeText('go on')

    expect(keyboard.getText()).toBe('GO ON')
  })

  it('unlocks on the next tap', () => {
    const keyboard = createTestKeyboard({ textBefore: 'A ' })
    keyboard.holdTarget('key-shift', 600)
    keyboard.typeText('tv')

    keyboard.tapTarget('key-shift')
    keyboard.typeText('s')

    expect(keyboard.getText()).toBe('A TVs')
  })

  it('applies for as long as another finger holds it', () => {
    const keyboard = createTestKeyboard({ textBefore: 'A ' })

    keyboard.sendTouch('down', 'key-shift', 1)
    keyboard.advanceTime(600)
    keyboard.typeText('tv')
    keyboard.sendTouch('up', 'key-shift', 1)
    keyboard.typeText('s')

    expect(keyboard.getText()).toBe('A TVs')
  })

  it('capitalizes the predictions at the start of a sentence', () => {
    expect(createTestKeyboard().getSuggestions().join(' ')).toMatch(
      /^[A-Z]\S* [A-Z]\S* [A-Z]\S*$/
    )
  })
})

describe('needsCapital', () => {
  it.each([
    '',
    'Done. ',
    'Really? ',
    'He said "go." ',
    'List\n',
    'Hola. ¿',
    '"',
  ])('starts a sentence after %j', (text) => {
    expect(needsCapital(text, 'sentences')).toBe(true)
  })

  it.each([
    'Well ',
    'Done.',
    'Fruit, e.g. ',
    'Cats vs. ',
    'Wait... ',
    'He said "',
  ])('continues the sentence after %j', (text) => {
    expect(needsCapital(text, 'sentences')).toBe(false)
  })

  it('capitalizes every word of a name field', () => {
    expect(needsCapital('Ada ', 'words')).toBe(true)
  })
})
