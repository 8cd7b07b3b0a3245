import { describe, expect, it } from 'vitest'
import { createVoiceKeyboard } from '../../test/createVoiceKeyboard'
import { createSettingsContent } from '../../test/factories'

describe('an insertion', () => {
  it('is fitted to the sentence at the cursor', () => {
    const keyboard = createVoiceKeyboard({ textBefore: 'Meet me' })

    keyboard.dictateText('At the station.')

    expect(keyboard.getText()).toBe('Meet me at the station.')
  })

  it('keeps the case of a vocabulary phrase', () => {
    const settings = createSettingsContent({ vocabularyPhrases: ['Blue Door'] })
    const keyboard = createVoiceKeyboard({
      textBefore: 'Meet at',
      documents: { settings },
    })

    keyboard.dictateText('Blue Door tonight.')

    expect(keyboard.getText()).toBe('Meet at Blue Door tonight.')
  })

  it('keeps that case after a malformed settings document', () => {
    const settings = createSettingsContent({ vocabularyPhrases: ['npm'] })
    const keyboard = createVoiceKeyboard({ documents: { settings } })
    keyboard.writeDocument('settings', '{')

    keyboard.dictateText('npm is slow.')

    expect(keyboard.getText()).toBe('npm is slow.')
  })
})

describe('a restarted keyboard that reads an inserted result', () => {
  function restartKeyboardAfterInsertion() {
    const { dictateText, storage, documents } = createVoiceKeyboard()
    dictateText('Hello.')
    const restartedKeyboard = createVoiceKeyboard({ storage })
    restartedKeyboard.writeDocument('session', documents.session)
    return restartedKeyboard
  }

  it('does not insert it again', () => {
    expect(restartKeyboardAfterInsertion().getText()).toBe('')
  })

  it('does not offer it', () => {
    expect(
      restartKeyboardAfterInsertion().findElement('voice-accept')
    ).toBeUndefined()
  })
})

describe('Undo', () => {
  it.each([
    { name: 'plain text', content: { textBefore: 'One.' }, text: 'Two.' },
    {
      name: 'a replaced selection',
      content: { selectedText: 'old' },
      text: 'New.',
    },
    {
      name: 'a replaced space',
      content: { textBefore: 'Yes ' },
      text: ', please.',
    },
  ])('restores the field after $name', ({ content, text }) => {
    const keyboard = createVoiceKeyboard(content)
    const expectedText = keyboard.getText()
    keyboard.dictateText(text)

    keyboard.tapTarget('voice-undo')

    expect(keyboard.getText()).toBe(expectedText)
  })

  it.each(['ios', 'android'] as const)(
    'removes a text longer than the editor reports on %s',
    (platform) => {
      const keyboard = createVoiceKeyboard({
        platform,
        textBefore: 'Start. ',
        selectedText: 'old',
      })
      keyboard.dictateText('We met the 👩‍👩‍👧 family at the café.\n'.repeat(30))

      keyboard.tapTarget('voice-undo')

      expect(keyboard.getText()).toBe('Start. old')
    }
  )

  it('is withdrawn after the next key', () => {
    const keyboard = createVoiceKeyboard()
    keyboard.dictateText('Hello.')

    keyboard.tapTarget('key-space')

    expect(keyboard.findElement('voice-undo')).toBeUndefined()
  })

  it('is withdrawn when the app changes the text', () => {
    const keyboard = createVoiceKeyboard()
    keyboard.dictateText('Hello there.')

    keyboard.setEditorContent({ textBefore: 'Hello' })

    expect(keyboard.findElement('voice-undo')).toBeUndefined()
  })
})
