import { DEFAULT_APPEARANCE } from '@orbquill/contracts/appearance'
import { describe, expect, it } from 'vitest'
import { createVoiceKeyboard } from '../../test/createVoiceKeyboard'
import { createSettingsContent } from '../../test/factories'

describe('the panel', () => {
  it('shows the time since the tap', () => {
    const keyboard = createVoiceKeyboard()

    keyboard.startRecording()
    keyboard.advanceTime(3_100)

    expect(keyboard.getElementText('voice-status')).toBe('Listening · 0:03')
  })

  it('shows the last whole words of the text so far', () => {
    const keyboard = createVoiceKeyboard()

    keyboard.startRecording(`${'earlier '.repeat(30)}latest`)

    expect(keyboard.getElementText('voice-text')).toMatch(
      /^…(earlier ){3,12}latest$/
    )
  })

  describe('under reduced motion', () => {
    const environment = { isReducedMotionEnabled: true }

    it('does not animate the orb in silence', () => {
      const keyboard = createVoiceKeyboard({ environment })
      keyboard.startRecording()
      const silentOrb = keyboard.getElement('voice-orb')

      keyboard.advanceTime(200)

      expect(keyboard.getElement('voice-orb')).toEqual(silentOrb)
    })

    it('moves the orb with the level', () => {
      const keyboard = createVoiceKeyboard({ environment })
      keyboard.startRecording()
      const silentOrb = keyboard.getElement('voice-orb')

      keyboard.writeDocument('level', '{"version":1,"level":1}')
      keyboard.advanceTime(200)

      expect(keyboard.getElement('voice-orb')).not.toEqual(silentOrb)
    })
  })

  it('sends only the orb for an animation frame', () => {
    const keyboard = createVoiceKeyboard()
    keyboard.startRecording()
    keyboard.advanceTime(30)

    const { view } = keyboard.sendEvent({
      type: 'timer',
      timerId: 'voice-frame',
    })

    expect(view?.changedLayers.map(({ id }) => id)).toEqual(['voice-orb'])
  })

  it.each([true, false])('follows the edge glow setting %s', (edgeGlow) => {
    const settings = createSettingsContent({
      appearance: { ...DEFAULT_APPEARANCE, edgeGlow },
    })
    const keyboard = createVoiceKeyboard({ documents: { settings } })

    keyboard.startRecording()

    expect(keyboard.findElement('voice-glow') !== undefined).toBe(edgeGlow)
  })

  it('leaves no timer running after it closes', () => {
    const keyboard = createVoiceKeyboard()
    keyboard.dictateText('Hello.')
    const timerCount = keyboard.getEffects('setTimer').length

    keyboard.advanceTime(10_000)

    expect(keyboard.getEffects('setTimer')).toHaveLength(timerCount)
  })

  it('keeps recording when the same field restarts its input', () => {
    const keyboard = createVoiceKeyboard()
    keyboard.startRecording()

    keyboard.showKeyboard()

    expect(keyboard.getRequest()).toMatchObject({ stoppedAt: null })
  })

  it('stops recording when the host cannot tell whether the field changed', () => {
    const keyboard = createVoiceKeyboard({ field: { id: null } })
    keyboard.startRecording()

    keyboard.showKeyboard()

    expect(keyboard.getRequest()).toMatchObject({
      stoppedAt: keyboard.getTimeMs(),
    })
  })
})

describe('the bar', () => {
  function createKeyboardWithOffer() {
    const keyboard = createVoiceKeyboard()
    keyboard.startRecording()
    keyboard.hideKeyboard()
    keyboard.writeResult('Hello.')
    return keyboard
  }

  function tapOrbWithoutFullAccess() {
    const keyboard = createVoiceKeyboard({
      environment: { hasFullAccess: false },
    })
    keyboard.tapTarget('orb')
    return keyboard
  }

  function translateUnreadSelection() {
    const keyboard = createVoiceKeyboard()
    keyboard.sendEvent({
      type: 'editor',
      editor: { textBefore: '', textAfter: '', selectedText: null },
    })
    keyboard.tapTarget('voice-translate')
    return keyboard
  }

  it('shows the hint without full access', () => {
    expect(tapOrbWithoutFullAccess().getElementText('voice-message')).toMatch(
      /Voice needs the app link/
    )
  })

  it('removes the hint at the next key', () => {
    const keyboard = tapOrbWithoutFullAccess()

    keyboard.tapTarget('key-a')

    expect(keyboard.getElementText('voice-message')).toBeUndefined()
  })

  it('announces a notice in the system language', () => {
    const keyboard = createVoiceKeyboard({
      languages: ['de-DE'],
      environment: { hasFullAccess: false },
    })

    keyboard.tapTarget('orb')

    expect(keyboard.getEffects('announce')[0].text).toMatch(/vollen Zugriff/)
  })

  it('keeps an offer while the user places the cursor', () => {
    const keyboard = createKeyboardWithOffer()
    keyboard.showKeyboard()

    keyboard.setEditorContent({ textBefore: 'Elsewhere.' })
    keyboard.tapTarget('voice-accept')

    expect(keyboard.getText()).toBe('Elsewhere. Hello.')
  })

  it('drops an offer when the user types', () => {
    const keyboard = createKeyboardWithOffer()
    keyboard.showKeyboard()

    keyboard.tapTarget('key-a')

    expect(keyboard.findElement('voice-accept')).toBeUndefined()
  })

  it.each(['password', 'pin'] as const)(
    'shows no offer in a %s field',
    (type) => {
      const keyboard = createKeyboardWithOffer()

      keyboard.showKeyboard({ type })

      expect(keyboard.getElementText('voice-message')).toBeUndefined()
    }
  )

  it('shows an offer after the keyboard leaves a password field', () => {
    const keyboard = createKeyboardWithOffer()
    keyboard.showKeyboard({ type: 'password' })
    keyboard.hideKeyboard()

    keyboard.showKeyboard()

    expect(keyboard.getElementText('voice-message')).toBe('Hello.')
  })

  it('does not send a selection that it could not read whole', () => {
    expect(translateUnreadSelection().documents.request).toBeUndefined()
  })

  it('reports a selection that it could not read whole as too long', () => {
    expect(translateUnreadSelection().getElementText('voice-message')).toMatch(
      /Too long/
    )
  })

  it('does not offer to translate a password', () => {
    const keyboard = createVoiceKeyboard({
      field: { type: 'password' },
      selectedText: 'secret',
    })

    expect(keyboard.findElement('voice-translate')).toBeUndefined()
  })
})
