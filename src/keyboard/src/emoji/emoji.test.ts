import { describe, expect, it } from 'vitest'
import { createTestKeyboard } from '../../test/createTestKeyboard'

function openPanel(options = {}) {
  const keyboard = createTestKeyboard(options)
  keyboard.tapTarget('key-emoji')
  return keyboard
}

function typeSearchQuery(query, options = {}) {
  const keyboard = openPanel(options)
  keyboard.tapTarget('emoji-search')
  keyboard.typeText(query)
  return keyboard
}

function getVisibleEmoji(keyboard) {
  return keyboard
    .getElements()
    .filter(({ id }) => /^emoji-\d/.test(id))
    .map(({ text }) => text.value)
}

describe('emoji panel', () => {
  it('inserts the tapped emoji', () => {
    const keyboard = openPanel({ textBefore: 'Hi ' })

    keyboard.tapLabel('grinning face')

    expect(keyboard.getText()).toBe('Hi 😀')
  })

  it('jumps to a category', () => {
    const keyboard = openPanel()

    keyboard.tapLabel('Food')

    expect(getVisibleEmoji(keyboard)).toContain('🍇')
  })

  it('inserts nothing on a drag', () => {
    const keyboard = openPanel()

    keyboard.dragThrough([
      { x: 300, y: 100 },
      { x: 100, y: 100 },
    ])

    expect(keyboard.getText()).toBe('')
  })

  it('keeps scrolling after a flick', () => {
    const keyboard = openPanel()
    keyboard.dragThrough(
      [
        { x: 300, y: 100 },
        { x: 200, y: 100 },
      ],
      50
    )
    const [firstEmoji] = getVisibleEmoji(keyboard)

    keyboard.advanceTime(1000)

    expect(getVisibleEmoji(keyboard)).not.toContain(firstEmoji)
  })

  it('lists recent emoji first after a restart', () => {
    const { typeText, storage } = createTestKeyboard()
    typeText('🚲🍇')

    expect(getVisibleEmoji(openPanel({ storage })).slice(0, 3)).toEqual([
      '🍇',
      '🚲',
      '😀',
    ])
  })

  it('stores no recents from a private field', () => {
    const keyboard = openPanel({ field: { isPrivate: true } })

    keyboard.tapLabel('grinning face')

    expect(keyboard.storage).toEqual({})
  })

  it('remembers the skin tone that a long press chose', () => {
    const keyboard = typeSearchQuery('waving hand')

    keyboard.startLongPress('emoji-0-0')
    keyboard.sendTouch('up', 'choice-👋🏾')
    keyboard.tapTarget('emoji-0-0')

    expect(keyboard.getText()).toBe('👋🏾👋🏾')
  })

  it('lets a screen reader turn the page', () => {
    const keyboard = openPanel({ environment: { isScreenReaderEnabled: true } })

    keyboard.sendEvent({
      type: 'activate',
      elementId: 'emoji-next-page',
      isLongPress: false,
    })

    expect(getVisibleEmoji(keyboard)).not.toContain('😀')
  })

  it('explains a corrupt catalog', () => {
    const keyboard = openPanel({
      readResource: () => new Uint8Array([1, 2, 3]),
    })

    expect(keyboard.getElement('emoji-empty').text.value).toBe(
      'Emoji are not available here.'
    )
  })
})

describe('emoji search', () => {
  it.each([
    ['en', 'cat', '🐈'],
    ['en', 'red hea', '❤️'],
    ['fr', 'velo', '🚲'],
    ['de', 'käse', '🧀'],
    ['es', 'piña', '🍍'],
  ])('in %s ranks the best match for %j first', (language, query, emoji) => {
    expect(
      getVisibleEmoji(typeSearchQuery(query, { languages: [language] }))[0]
    ).toBe(emoji)
  })

  it('keeps the query out of the field', () => {
    expect(typeSearchQuery('cat\b\b\b\b', { textBefore: 'Hi' }).getText()).toBe(
      'Hi'
    )
  })

  it('omits emoji that the system font lacks', () => {
    expect(
      getVisibleEmoji(typeSearchQuery('melting', { emojiVersion: 13 }))
    ).toEqual([])
  })
})
