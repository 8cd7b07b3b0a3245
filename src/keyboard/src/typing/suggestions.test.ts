import { describe, expect, it } from 'vitest'
import { createTestKeyboard } from '../../test/createTestKeyboard'

function typeTextAfter(textBefore, typedText, options = {}) {
  const keyboard = createTestKeyboard({ textBefore, ...options })
  keyboard.typeText(typedText)
  return keyboard
}

describe('autocorrect', () => {
  it.each([
    'exmpl.org ',
    'recieve.io ',
    'i.e. ',
    '@teh ',
    '#teh ',
    'my_teh ',
    'teh2 ',
    "'hello' ",
  ])('leaves %j alone', (text) => {
    expect(typeTextAfter('See ', text).getText()).toBe(`See ${text}`)
  })

  it('corrects at the return key', () => {
    expect(typeTextAfter('Not ', 'taht\n').getText()).toBe('Not that\n')
  })

  it('corrects inside parentheses', () => {
    expect(typeTextAfter('Not ', '(taht)').getText()).toBe('Not (that)')
  })

  it('does not correct a word that was already in the field', () => {
    expect(typeTextAfter('Not taht', ' ').getText()).toBe('Not taht ')
  })

  it('does not correct the first half of a word', () => {
    expect(typeTextAfter('Not ', 'taht ', { textAfter: 'one' }).getText()).toBe(
      'Not taht one'
    )
  })

  it('does not correct in a field that forbids it', () => {
    const keyboard = typeTextAfter('Not ', 'taht ', {
      field: { allowsCorrection: false },
    })

    expect(keyboard.getText()).toBe('Not taht ')
  })

  it('does not revert after the cursor has moved', () => {
    const keyboard = typeTextAfter('Not ', 'taht ')

    keyboard.setEditorContent({ textBefore: 'Not', textAfter: ' that ' })
    keyboard.typeText('\b')

    expect(keyboard.getText()).toBe('No that ')
  })
})

describe('double space', () => {
  it('adds no period after punctuation', () => {
    expect(typeTextAfter('Really?', '  ').getText()).toBe('Really?  ')
  })

  it('adds no period after a pause', () => {
    const keyboard = typeTextAfter('Well', ' ')

    keyboard.advanceTime(2000)
    keyboard.typeText(' ')

    expect(keyboard.getText()).toBe('Well  ')
  })
})

describe('suggestion bar', () => {
  it('highlights the pending correction', () => {
    const { accessibility } = typeTextAfter('At the ', 'statoin').getElement(
      'suggestion-0'
    )

    expect(accessibility).toMatchObject({ label: 'station', isSelected: true })
  })

  it('keeps the word as typed when it is picked', () => {
    const keyboard = typeTextAfter('At the ', 'statoin')

    keyboard.tapLabel('statoin')

    expect(keyboard.getText()).toBe('At the statoin ')
  })

  it('completes a word', () => {
    const keyboard = typeTextAfter('See you ', 'tomor')

    keyboard.tapLabel('tomorrow')

    expect(keyboard.getText()).toBe('See you tomorrow ')
  })

  it('inserts a predicted next word', () => {
    const keyboard = typeTextAfter('Thank ', '')

    keyboard.tapLabel('you')

    expect(keyboard.getText()).toBe('Thank you ')
  })

  it.each([
    ['!', 'Thank you! '],
    [' ', 'Thank you '],
  ])('merges %j with the space after a picked word', (text, expected) => {
    const keyboard = typeTextAfter('Thank ', '')
    keyboard.tapLabel('you')

    keyboard.typeText(text)

    expect(keyboard.getText()).toBe(expected)
  })

  it('keeps the French space before a question mark', () => {
    const keyboard = typeTextAfter('Mais ', 'pourq', { languages: ['fr'] })
    keyboard.tapLabel('pourquoi')

    keyboard.typeText('?')

    expect(keyboard.getText()).toBe('Mais pourquoi ?')
  })

  it.each([
    ['inside', { textBefore: 'At the sta', textAfter: 'toin now' }],
    ['at the end of', { textBefore: 'At the statoin', textAfter: ' now' }],
  ])('respells a word with the cursor %s it', (_, content) => {
    const keyboard = createTestKeyboard()
    keyboard.setEditorContent(content)

    keyboard.tapLabel('station')

    expect(keyboard.getText()).toBe('At the station now')
  })

  it('is empty in a password field', () => {
    expect(
      typeTextAfter('', 'hel', {
        field: { type: 'password', allowsCorrection: true },
      }).getSuggestions()
    ).toEqual([])
  })
})
