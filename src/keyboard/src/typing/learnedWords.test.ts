import { describe, expect, it } from 'vitest'
import { createTestKeyboard } from '../../test/createTestKeyboard'
import { createSettingsContent } from '../../test/factories'

function typeInField(keyboard, field, text) {
  keyboard.editor.textBefore = 'I saw '
  keyboard.showKeyboard(field)
  keyboard.typeText(text)
  return keyboard.getText()
}

function revertInTwoFields(field = {}, options = {}) {
  const keyboard = createTestKeyboard(options)
  typeInField(keyboard, { ...field, id: 'first' }, 'teh \b ')
  typeInField(keyboard, { ...field, id: 'second' }, 'teh \b ')
  return keyboard
}

describe('learning', () => {
  it('does not learn a typo that was typed once', () => {
    const keyboard = createTestKeyboard()
    typeInField(keyboard, { id: 'first' }, 'zorblax ')

    typeInField(keyboard, { id: 'second' }, 'zorbl')

    expect(keyboard.getCandidates()).not.toContain('zorblax')
  })

  it('does not learn the capital of a sentence start', () => {
    const keyboard = createTestKeyboard()
    keyboard.typeText('water. water. water. water. ')

    expect(typeInField(keyboard, { id: 'second' }, 'water ')).toBe(
      'I saw water '
    )
  })

  it('leaves a reverted word alone in the same field', () => {
    expect(typeInField(createTestKeyboard(), {}, 'teh \b and teh ')).toBe(
      'I saw teh and teh '
    )
  })

  it('corrects a word again in another field after one revert', () => {
    const keyboard = createTestKeyboard()
    typeInField(keyboard, { id: 'first' }, 'teh \b ')

    expect(typeInField(keyboard, { id: 'second' }, 'teh ')).toBe('I saw the ')
  })

  it('learns a word that is reverted in a second field', () => {
    expect(typeInField(revertInTwoFields(), { id: 'third' }, 'teh ')).toBe(
      'I saw teh '
    )
  })

  it.each([
    ['hiding', (keyboard) => keyboard.hideKeyboard()],
    ['a pause', (keyboard) => keyboard.advanceTime(5000)],
  ])('has stored a learned word after %s', (_, stopTyping) => {
    const keyboard = revertInTwoFields()
    stopTyping(keyboard)

    const restartedKeyboard = createTestKeyboard({ storage: keyboard.storage })

    expect(typeInField(restartedKeyboard, {}, 'teh ')).toBe('I saw teh ')
  })

  it.each([
    ['Forget', 'I saw the '],
    ['Cancel', 'I saw teh '],
  ])('obeys %s after a long press on a learned word', (answer, expected) => {
    const keyboard = revertInTwoFields()
    typeInField(keyboard, { id: 'third' }, 'teh')

    keyboard.holdTarget(keyboard.getLabeledElement('teh').id, 600)
    keyboard.tapLabel(answer)

    expect(typeInField(keyboard, { id: 'fourth' }, 'teh ')).toBe(expected)
  })

  it('forgets every word when it is reset on the keyboard', () => {
    const keyboard = revertInTwoFields()

    keyboard.tapLabel('Keyboard options')
    keyboard.tapLabel('Reset learned words')
    keyboard.tapLabel('Forget')

    expect(typeInField(keyboard, { id: 'third' }, 'teh ')).toBe('I saw the ')
  })

  it('removes a learned prediction from the bar at a reset', () => {
    const keyboard = revertInTwoFields()
    typeInField(keyboard, { id: 'third' }, 'teh and saw '.repeat(5))
    const suggestionsBeforeReset = keyboard.getSuggestions()

    for (const label of [
      'Keyboard options',
      'Reset learned words',
      'Forget',
      'Done',
    ])
      keyboard.tapLabel(label)

    expect(suggestionsBeforeReset).toContain('teh')
    expect(keyboard.getSuggestions()).not.toContain('teh')
  })

  it('forgets every word when it is reset in the app', () => {
    const keyboard = revertInTwoFields()

    keyboard.writeDocument(
      'settings',
      createSettingsContent({ learnedWordsResetAt: 1 })
    )

    expect(typeInField(keyboard, { id: 'third' }, 'teh ')).toBe('I saw the ')
  })

  it('forgets every word when it is reset after the clock is set back', () => {
    const settings = createSettingsContent({ learnedWordsResetAt: 2 })
    const keyboard = revertInTwoFields({}, { documents: { settings } })

    keyboard.writeDocument(
      'settings',
      createSettingsContent({ learnedWordsResetAt: 1 })
    )

    expect(typeInField(keyboard, { id: 'third' }, 'teh ')).toBe('I saw the ')
  })

  it("applies the app's reset only once", () => {
    const documents = {
      settings: createSettingsContent({ learnedWordsResetAt: 1 }),
    }

    const keyboard = revertInTwoFields({}, { documents })

    expect(typeInField(keyboard, { id: 'third' }, 'teh ')).toBe('I saw teh ')
  })

  it('corrects in a private field', () => {
    expect(typeInField(createTestKeyboard(), { isPrivate: true }, 'teh ')).toBe(
      'I saw the '
    )
  })

  it.each([{ isPrivate: true }, { type: 'password', allowsCorrection: true }])(
    'stores nothing from a field with %j',
    (field) => {
      const keyboard = revertInTwoFields(field)

      keyboard.hideKeyboard()

      expect(keyboard.storage).toEqual({})
    }
  )
})
