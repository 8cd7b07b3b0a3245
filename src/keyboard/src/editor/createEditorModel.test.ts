import { describe, expect, it } from 'vitest'
import { createTestKeyboard } from '../../test/createTestKeyboard'
import { UNKNOWN_TEXT } from './editorSnapshot'

function reportText(keyboard, textBefore) {
  keyboard.sendEvent({
    type: 'editor',
    editor: { textBefore, textAfter: '', selectedText: '' },
  })
}

function createUnreportedKeyboard(textBefore) {
  const keyboard = createTestKeyboard({ textBefore })
  keyboard.editor.getReport = () => UNKNOWN_TEXT
  keyboard.showKeyboard()
  return keyboard
}

describe('an editor that reports stale text', () => {
  it('loses no text to a correction that it cannot verify', () => {
    const keyboard = createTestKeyboard({ textBefore: 'I saw ' })
    keyboard.typeText('teh')

    keyboard.editor.textBefore = 'Replaced by the app'
    keyboard.typeText(' ')

    expect(keyboard.getText()).toBe('Replaced by the app ')
  })

  it('loses no text to a revert that it cannot verify', () => {
    const keyboard = createTestKeyboard({ textBefore: 'I saw ' })
    keyboard.typeText('teh ')

    keyboard.editor.textBefore = 'Replaced by the app'
    keyboard.typeText('\b')

    expect(keyboard.getText()).toBe('Replaced by the app')
  })

  it('still gets its correction when a report lags behind the keys', () => {
    const keyboard = createTestKeyboard({ textBefore: 'I saw ' })
    keyboard.typeText('teh')

    reportText(keyboard, 'I saw te')
    keyboard.typeText(' ')

    expect(keyboard.getText()).toBe('I saw the ')
  })

  it('is read again in case it rejected the edit', () => {
    const keyboard = createTestKeyboard()
    keyboard.typeText('h')

    keyboard.setEditorContent({ textBefore: '' })
    keyboard.advanceTime(500)
    keyboard.typeText('o')

    expect(keyboard.getText()).toBe('O')
  })
})

describe('an editor that repeats its text', () => {
  it('keeps a correction revertible', () => {
    const keyboard = createTestKeyboard({ textBefore: 'Hello. I saw ' })
    keyboard.typeText('teh ')

    reportText(keyboard, 'I saw the ')
    keyboard.typeText('\b')

    expect(keyboard.getText()).toBe('Hello. I saw teh')
  })
})

describe('an editor that reports no text', () => {
  it('receives the keys as typed', () => {
    const keyboard = createUnreportedKeyboard('I saw ')

    keyboard.typeText('teh  ')

    expect(keyboard.getText()).toBe('I saw teh  ')
  })

  it('is read once for several cursor steps', () => {
    const keyboard = createUnreportedKeyboard('I saw ')
    keyboard.startLongPress('key-space')
    keyboard.sendTouch('move', 'key-x')

    const { effects } = keyboard.sendTouch('move', 'key-shift')

    expect(effects.filter(({ type }) => type === 'readEditor')).toHaveLength(1)
  })

  it('decides what a backspace deletes', () => {
    const { edits } = createUnreportedKeyboard('👍').sendTouch(
      'down',
      'key-backspace'
    )

    expect(edits).toEqual([{ type: 'deleteBackward', codeUnitCount: null }])
  })
})
