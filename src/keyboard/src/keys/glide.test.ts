import { describe, expect, it } from 'vitest'
import { buildGlidePath } from '../../test/buildGlidePath'
import { createTestKeyboard } from '../../test/createTestKeyboard'

function glideWordAfter(textBefore, word, options = {}) {
  const keyboard = createTestKeyboard({ textBefore, ...options })
  keyboard.playGlide(buildGlidePath(word))
  return keyboard
}

describe('glide typing', () => {
  it.each([
    ['', 'What'],
    ['Guess', 'Guess what'],
    ['Guess ', 'Guess what'],
    ['Guess (', 'Guess (what'],
    ['Wait.', 'Wait. What'],
  ])('spaces and capitalizes a word after %j', (textBefore, expected) => {
    expect(glideWordAfter(textBefore, 'what').getText()).toBe(expected)
  })

  it('separates the word from the one after the cursor', () => {
    expect(
      glideWordAfter('Guess ', 'what', { textAfter: 'happened' }).getText()
    ).toBe('Guess what happened')
  })

  it.each([
    ['a', 'Guess what a'],
    [' ', 'Guess what '],
    ['?', 'Guess what?'],
    ["'s", "Guess what's"],
  ])('spaces a following %j', (text, expected) => {
    const keyboard = glideWordAfter('Guess ', 'what')

    keyboard.typeText(text)

    expect(keyboard.getText()).toBe(expected)
  })

  it('corrects the tapped word before it', () => {
    const keyboard = createTestKeyboard({ textBefore: 'Is ' })
    keyboard.typeText('taht')

    keyboard.playGlide(buildGlidePath('what'))

    expect(keyboard.getText()).toBe('Is that what')
  })

  it('removes the whole word with one backspace', () => {
    const keyboard = glideWordAfter('Guess ', 'what')

    keyboard.typeText('\b')

    expect(keyboard.getText()).toBe('Guess ')
  })

  it('replaces the word with an alternative from the bar', () => {
    const keyboard = glideWordAfter('A ', 'pit')
    const [alternative] = keyboard.getSuggestions()

    keyboard.tapLabel(alternative)

    expect(keyboard.getText()).toBe(`A ${alternative} `)
  })

  it('reads a glide between adjacent keys', () => {
    expect(glideWordAfter('Can ', 'we').getText()).toBe('Can we')
  })

  it('reads a glide that starts with a pause on an accented key', () => {
    const keyboard = createTestKeyboard({ textBefore: 'It is ' })
    const [firstSample, ...samples] = buildGlidePath('about')

    keyboard.playGlide([
      firstSample,
      ...samples.map(([x, y, timeMs]) => [x, y, timeMs + 800]),
    ])

    expect(keyboard.getText()).toBe('It is about')
  })

  it('draws a trail while the finger moves', () => {
    const keyboard = createTestKeyboard()

    keyboard.sendTouch('down', 'key-w')
    keyboard.advanceTime(100)
    keyboard.sendTouch('move', 'key-h')

    expect(keyboard.getElement('glide-trail').drawing.shapes).not.toEqual([])
  })

  it.each([
    ['skids onto the next key', 'key-j', 100],
    ['merges with the other thumb', 'key-s', 100],
  ])('types a fast tap that %s as a letter', (_, endKeyId, durationMs) => {
    const keyboard = createTestKeyboard()
    keyboard.typeText('t')

    keyboard.dragThrough(['key-h', endKeyId], durationMs)

    expect(keyboard.getText()).toBe('Th')
  })

  it('types the key under the finger when glide typing is off', () => {
    const keyboard = createTestKeyboard()
    for (const label of ['Keyboard options', 'Glide typing', 'Done'])
      keyboard.tapLabel(label)

    keyboard.playGlide(buildGlidePath('what'))

    expect(keyboard.getText()).toBe('T')
  })

  it('is off in a password field', () => {
    expect(
      glideWordAfter('', 'what', { field: { type: 'password' } }).getText()
    ).toBe('t')
  })
})
