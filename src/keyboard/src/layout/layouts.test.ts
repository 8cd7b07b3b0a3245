import { describe, expect, it } from 'vitest'
import { createTestKeyboard } from '../../test/createTestKeyboard'

function getLetters(keyboard) {
  return keyboard
    .getElements()
    .filter(({ id }) => /^key-\p{L}$/u.test(id))
    .map(({ text }) => text.value.toLowerCase())
    .join('')
}

describe('layouts', () => {
  it.each([
    ['en-GB', 'qwertyuiopasdfghjklzxcvbnm'],
    ['fr-FR', 'azertyuiopqsdfghjklmwxcvbn'],
    ['de-AT', 'qwertzuiopüasdfghjklöäyxcvbnm'],
    ['es-MX', 'qwertyuiopasdfghjklñzxcvbnm'],
    ['ja-JP', 'qwertyuiopasdfghjklzxcvbnm'],
  ])('follows the system language %s', (language, letters) => {
    expect(getLetters(createTestKeyboard({ languages: [language] }))).toBe(
      letters
    )
  })

  it('switches layout with the language key', () => {
    const keyboard = createTestKeyboard({ languages: ['en', 'fr'] })

    keyboard.tapTarget('key-language')

    expect(getLetters(keyboard)).toMatch(/^azerty/)
  })

  it('keeps the chosen layout after a restart', () => {
    const { tapTarget, storage } = createTestKeyboard({
      languages: ['en', 'fr'],
    })
    tapTarget('key-language')

    expect(
      getLetters(createTestKeyboard({ languages: ['en', 'fr'], storage }))
    ).toMatch(/^azerty/)
  })

  it('prefers a new system language to the chosen layout', () => {
    const { tapTarget, storage } = createTestKeyboard({
      languages: ['en', 'fr'],
    })
    tapTarget('key-language')

    expect(
      getLetters(createTestKeyboard({ languages: ['de', 'en', 'fr'], storage }))
    ).toMatch(/^qwertz/)
  })

  it.each([
    ['email', 'key-@'],
    ['url', 'key-.com'],
    ['number', 'key-0'],
    ['phone', 'key-+'],
  ])('gives a %s field %s on its first page', (type, keyId) => {
    expect(
      createTestKeyboard({ field: { type } }).findElement(keyId)
    ).toBeDefined()
  })

  it.each(['en', 'fr', 'de', 'es'])(
    'types every printable ASCII character in %s',
    (language) => {
      const keyboard = createTestKeyboard({
        languages: [language],
        field: { type: 'password' },
      })
      const characters = String.fromCharCode(
        ...Array.from({ length: 95 }, (_, index) => 32 + index)
      )

      keyboard.typeText(characters)

      expect(keyboard.getText()).toBe(characters)
    }
  )

  it("labels the return key with the field's action", () => {
    const keyboard = createTestKeyboard({
      field: { returnAction: 'send' },
      languages: ['fr'],
    })

    expect(keyboard.getElement('key-return').accessibility.label).toBe(
      'Envoyer'
    )
  })

  it('returns from the symbols to the letters after a space', () => {
    const keyboard = createTestKeyboard()

    keyboard.typeText('5 ')

    expect(keyboard.findElement('key-q')).toBeDefined()
  })
})

describe('hit testing', () => {
  it.each([
    ['between two keys', [0.98, 0.5, 0], 'q'],
    ['between two rows', [4.4, 1.02, 0], 'f'],
    ['at the left edge', [-0.05, 1.5, 0], 'a'],
    ['at the right edge', [10.05, 1.5, 0], 'l'],
    ['just above the top row', [2.5, -0.1, 0], 'e'],
    ['in the gap beside backspace', [8.6, 2.5, 0], 'm'],
  ])('gives a touch %s to the nearest key', (_, tap, letter) => {
    const keyboard = createTestKeyboard({ textBefore: 'A ' })

    keyboard.playTaps([tap])

    expect(keyboard.getText()).toBe(`A ${letter}`)
  })

  it.each([
    ['backspace', [8.9, 2.5], 'A hm'],
    ['the bar', [2.5, -0.25], 'A he'],
  ])(
    'gives a fast tap on the edge of %s to the nearest letter',
    (_, [x, y], expected) => {
      const keyboard = createTestKeyboard({ textBefore: 'A ' })

      keyboard.playTaps([
        [6, 1.5, 0],
        [x, y, 200],
      ])

      expect(keyboard.getText()).toBe(expected)
    }
  )

  it('gives a tap on the edge of backspace to it after a pause', () => {
    const keyboard = createTestKeyboard({ textBefore: 'A ' })

    keyboard.playTaps([
      [6, 1.5, 0],
      [8.9, 2.5, 500],
    ])

    expect(keyboard.getText()).toBe('A ')
  })

  it.each([
    ['thank you', 'Well thank you '],
    ['tha', 'Well than'],
  ])(
    "reads a tap on the space bar's edge after %s from its context",
    (text, expected) => {
      const keyboard = createTestKeyboard({ textBefore: 'Well ' })
      keyboard.typeText(text)

      keyboard.playTaps([[7, 3.03, 0]])

      expect(keyboard.getText()).toBe(expected)
    }
  )
})
