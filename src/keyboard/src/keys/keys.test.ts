import { describe, expect, it } from 'vitest'
import { createTestKeyboard } from '../../test/createTestKeyboard'

describe('touches', () => {
  it('types overlapping touches in the order that they landed', () => {
    const { sendTouch, getText } = createTestKeyboard({ textBefore: 'A ' })

    sendTouch('down', 'key-a', 0)
    sendTouch('down', 'key-b', 1)
    sendTouch('up', 'key-a', 0)
    sendTouch('up', 'key-b', 1)

    expect(getText()).toBe('A ab')
  })

  it('keeps that order when the second touch lifts first', () => {
    const { sendTouch, getText } = createTestKeyboard({ textBefore: 'A' })

    sendTouch('down', 'key-space', 0)
    sendTouch('down', 'key-b', 1)
    sendTouch('up', 'key-b', 1)
    sendTouch('up', 'key-space', 0)

    expect(getText()).toBe('A b')
  })

  it('types nothing for a canceled touch', () => {
    const { sendTouch, getText } = createTestKeyboard()

    sendTouch('down', 'key-a')
    sendTouch('cancel', 'key-a')

    expect(getText()).toBe('')
  })

  it('previews the pressed key', () => {
    const keyboard = createTestKeyboard()

    keyboard.sendTouch('down', 'key-g')

    expect(keyboard.getElement('preview-text').text.value).toBe('G')
  })

  it('shows no preview in a password field', () => {
    const keyboard = createTestKeyboard({ field: { type: 'password' } })

    keyboard.sendTouch('down', 'key-g')

    expect(keyboard.findElement('preview-text')).toBeUndefined()
  })

  it('returns to the letters after a slide from the page key to a symbol', () => {
    const keyboard = createTestKeyboard()

    keyboard.dragThrough(['key-symbols', 'key-5'])
    keyboard.tapTarget('key-k')

    expect(keyboard.getText()).toBe('5k')
  })
})

describe('long press', () => {
  it.each([
    ['fr', 'à'],
    ['de', 'ä'],
    ['es', 'á'],
  ])('preselects the most frequent accent of %s', (language, letter) => {
    const keyboard = createTestKeyboard({
      textBefore: 'X ',
      languages: [language],
    })

    keyboard.holdTarget('key-a', 600)

    expect(keyboard.getText()).toBe(`X ${letter}`)
  })

  it('types the letter itself when it has no accents', () => {
    const keyboard = createTestKeyboard()

    keyboard.holdTarget('key-k', 600)

    expect(keyboard.getText()).toBe('K')
  })
})

describe('space bar', () => {
  function dragSpaceBar(keyboard, distance, durationMs) {
    const { x, y } = keyboard.locateTarget('key-space')
    keyboard.dragThrough(
      [
        { x, y },
        { x: x + distance, y },
      ],
      durationMs
    )
  }

  it('moves the cursor over a whole grapheme', () => {
    const keyboard = createTestKeyboard({ textBefore: 'Hi 👍🏽' })

    dragSpaceBar(keyboard, -25, 200)

    expect(keyboard.editor).toMatchObject({
      textBefore: 'Hi ',
      textAfter: '👍🏽',
    })
  })

  it('moves the cursor forward', () => {
    const keyboard = createTestKeyboard({ textAfter: 'Hi' })

    dragSpaceBar(keyboard, 25, 200)

    expect(keyboard.editor).toMatchObject({ textBefore: 'H', textAfter: 'i' })
  })

  it('types a space when a quick tap skids', () => {
    const keyboard = createTestKeyboard({ textBefore: 'Hi' })

    dragSpaceBar(keyboard, -25, 60)

    expect(keyboard.editor.textBefore).toBe('Hi ')
  })
})

describe('backspace', () => {
  it.each(['e\u0301', '👍🏽', '👨‍👩‍👧‍👦', '🇫🇷'])('deletes %s whole', (grapheme) => {
    const keyboard = createTestKeyboard({ textBefore: grapheme.repeat(2) })

    keyboard.typeText('\b')

    expect(keyboard.getText()).toBe(grapheme)
  })

  it('deletes only the selection', () => {
    const keyboard = createTestKeyboard({
      textBefore: 'One ',
      selectedText: 'two',
    })

    keyboard.typeText('\b')

    expect(keyboard.getText()).toBe('One ')
  })

  it('repeats by grapheme when held', () => {
    const keyboard = createTestKeyboard({ textBefore: 'abcdef' })

    keyboard.holdTarget('key-backspace', 550)

    expect(keyboard.getText()).toBe('abc')
  })

  it('deletes whole words after a long hold', () => {
    const keyboard = createTestKeyboard({ textBefore: 'word '.repeat(50) })
    keyboard.sendTouch('down', 'key-backspace')
    keyboard.advanceTime(3000)
    const text = keyboard.getText()

    keyboard.advanceTime(200)

    expect(`${keyboard.getText()}word `).toBe(text)
  })

  it('continues beyond the text that the editor first reported', () => {
    const keyboard = createTestKeyboard({ textBefore: 'word '.repeat(200) })

    keyboard.holdTarget('key-backspace', 45_000)

    expect(keyboard.getText()).toBe('')
  })

  it('stops repeating when the keyboard hides', () => {
    const keyboard = createTestKeyboard({ textBefore: 'abcdef' })
    keyboard.sendTouch('down', 'key-backspace')

    keyboard.hideKeyboard()
    keyboard.advanceTime(5000)

    expect(keyboard.getText()).toBe('abcde')
  })
})

describe('globe key', () => {
  it.each([
    [60, 'nextKeyboard'],
    [600, 'showKeyboardPicker'],
  ])('held for %i ms requests %s', (durationMs, effectType) => {
    const keyboard = createTestKeyboard({
      environment: { needsGlobeKey: true },
    })

    keyboard.holdTarget('key-globe', durationMs)

    expect(keyboard.getEffects(effectType)).toHaveLength(1)
  })
})
