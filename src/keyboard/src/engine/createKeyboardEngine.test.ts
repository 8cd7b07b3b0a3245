import { describe, expect, it } from 'vitest'
import { createTestKeyboard } from '../../test/createTestKeyboard'
import { readBundledResource } from '../../test/readBundledResource'
import { findNearest, getCenter } from '../utils/geometry'

const SCREENS = [
  ['letters', []],
  ['symbols', ['key-symbols']],
  ['more symbols', ['key-symbols', 'key-more-symbols']],
  ['emoji', ['key-emoji']],
  ['emoji search', ['key-emoji', 'emoji-search']],
  ['options', ['open-options']],
]

function activateElement(keyboard, elementId, isLongPress = false) {
  keyboard.sendEvent({ type: 'activate', elementId, isLongPress })
}

describe('view updates', () => {
  it('resends only the bar for a letter inside a word', () => {
    const keyboard = createTestKeyboard({ textBefore: 'Hel' })
    keyboard.sendTouch('down', 'key-p')

    const { view } = keyboard.sendTouch('up', 'key-p')

    expect(view.changedLayers.map(({ id }) => id)).toEqual(['bar'])
  })

  it('sends no view when nothing changed', () => {
    const { sendEvent, editor } = createTestKeyboard({ textBefore: 'Hello' })

    expect(
      sendEvent({ type: 'editor', editor: editor.getReport() }).view
    ).toBeNull()
  })
})

describe('another field', () => {
  it('does not receive the key that was being pressed', () => {
    const keyboard = createTestKeyboard({ textBefore: 'A ' })
    keyboard.sendTouch('down', 'key-k')

    keyboard.showKeyboard({ id: 'field-2' })
    keyboard.sendTouch('up', 'key-k')

    expect(keyboard.getText()).toBe('A ')
  })
})

describe('screen readers', () => {
  it.each(SCREENS)(
    'find a label for all text and icons of the %s screen',
    (_, elementIds) => {
      const keyboard = createTestKeyboard({
        environment: { isScreenReaderEnabled: true },
      })
      elementIds.forEach((elementId) => activateElement(keyboard, elementId))
      const labeledElements = keyboard
        .getElements()
        .filter(({ accessibility }) => accessibility?.label)

      const unlabeledElements = keyboard
        .getElements()
        .filter(
          ({ text, drawing, frame }) =>
            (text || drawing) &&
            !findNearest(labeledElements, getCenter(frame), 0)
        )

      expect(unlabeledElements).toEqual([])
    }
  )

  it('type an accent with the long press action', () => {
    const keyboard = createTestKeyboard()

    activateElement(keyboard, 'key-e', true)
    activateElement(keyboard, 'choice-È')

    expect(keyboard.getText()).toBe('È')
  })

  it('hear a correction', () => {
    const keyboard = createTestKeyboard({
      textBefore: 'Not ',
      environment: { isScreenReaderEnabled: true },
    })

    for (const name of [...'taht', 'space'])
      activateElement(keyboard, `key-${name}`)

    expect(keyboard.getEffects('announce')).toEqual([
      { type: 'announce', text: 'Corrected to that' },
    ])
  })
})

describe('robustness', () => {
  it('corrects the word after a 500-letter word', () => {
    const keyboard = createTestKeyboard({ textBefore: 'A ' })
    const longWord = 'asdfghjkle'.repeat(50)

    keyboard.typeText(`${longWord} taht `)

    expect(keyboard.getText()).toBe(`A ${longWord} that `)
  })

  it.each([
    ['absent', () => null],
    ['truncated', (name) => readBundledResource(name).subarray(0, 5000)],
    [
      'overwritten',
      (name) => readBundledResource(name).slice().fill(0xff, 1000),
    ],
  ])('types when the lexicon is %s', (_, readResource) => {
    const keyboard = createTestKeyboard({ readResource })

    keyboard.typeText('hello there ')

    expect(keyboard.getText()).toBe('Hello there ')
  })

  it.each(['learned-words', 'preferences', 'emoji'])(
    'corrects with a corrupt %s file',
    (key) => {
      const keyboard = createTestKeyboard({
        textBefore: 'Not ',
        storage: { [key]: '{"words":[[1' },
      })

      keyboard.typeText('taht ')

      expect(keyboard.getText()).toBe('Not that ')
    }
  )
})
