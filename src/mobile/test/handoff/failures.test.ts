import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest'
import { createHandoffFixture } from './createHandoffFixture'

const KEYBOARD_MODE_URL = expect.stringContaining(
  'orbquill://keyboard-mode?token='
)

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

describe('the orb opens the app', () => {
  it('when Keyboard Mode is off', async () => {
    const fixture = await createHandoffFixture()
    await fixture.app.keyboardMode.turnOff()

    await fixture.pressButton('orb')

    expect(fixture.keyboard.openedUrls).toEqual([KEYBOARD_MODE_URL])
    expect(fixture.app.microphone.isOpen()).toBe(false)
  })

  it('when the heartbeat is stale', async () => {
    const fixture = await createHandoffFixture()
    await fixture.app.kill()
    await fixture.advanceTime(5_000)

    fixture.keyboard.tapElement('orb')

    expect(fixture.keyboard.openedUrls).toEqual([KEYBOARD_MODE_URL])
  })

  it('when the app died too recently for its heartbeat to be stale', async () => {
    const fixture = await createHandoffFixture()
    await fixture.app.kill()

    await fixture.recordSpeech(1_500)

    expect(fixture.keyboard.openedUrls).toEqual([KEYBOARD_MODE_URL])
  })
})

describe('when the app is killed during a dictation', () => {
  it('the keyboard returns to the keys with a message', async () => {
    const fixture = await createHandoffFixture()
    await fixture.recordSpeech()

    await fixture.app.kill()
    await fixture.advanceTime(5_500)

    expect(fixture.keyboard.getMessage()).toBe(
      'Orbquill stopped. Open it to continue.'
    )
  })

  it('the next process keeps it as unfinished and does not record it again', async () => {
    const fixture = await createHandoffFixture()
    await fixture.recordSpeech()

    await fixture.restartApp()
    await fixture.app.keyboardMode.turnOn()
    await fixture.advanceTime(1_000)

    expect(await fixture.listStoredDictations()).toMatchObject([
      { status: 'unfinished' },
    ])
  })
})

describe('when the keyboard is killed', () => {
  it('during a dictation, the next keyboard offers the text', async () => {
    const fixture = await createHandoffFixture()
    await fixture.recordSpeech()

    await fixture.restartKeyboard()
    await fixture.advanceTime(7_000)

    expect(fixture.keyboard.getMessage()).toBe('Hello world.')
  })

  it.each([0, 1, 2, 3])(
    '%i operations into taking a result, the text is never inserted twice',
    async (operationCount) => {
      const fixture = await createHandoffFixture()
      await fixture.recordSpeech()
      fixture.keyboard.tapElement('voice-done')

      fixture.keyboard.kill(operationCount)
      await fixture.advanceTime(200)
      await fixture.restartKeyboard()
      fixture.keyboard.sendEvent({
        type: 'activate',
        elementId: 'voice-accept',
        isLongPress: false,
      })

      expect(['', 'Hello world.']).toContain(fixture.keyboard.getText())
    }
  )
})

describe('when the microphone', () => {
  it('is taken by a call, the keyboard says so and the audio is kept', async () => {
    const fixture = await createHandoffFixture()
    await fixture.recordSpeech()

    fixture.app.microphone.isAvailable = false
    fixture.app.microphone.emitInterruption()
    await fixture.advanceTime(1_500)

    expect(fixture.keyboard.getMessage()).toMatch(/The microphone stopped/)
    expect(await fixture.listStoredDictations()).toMatchObject([
      { status: 'unfinished' },
    ])
  })

  it('is turned off during a dictation, it closes and the words are inserted', async () => {
    const fixture = await createHandoffFixture()
    await fixture.recordSpeech()

    await fixture.app.keyboardMode.turnOff()
    await fixture.advanceTime(500)

    expect(fixture.app.microphone.isOpen()).toBe(false)
    expect(fixture.keyboard.getText()).toBe('Hello world.')
  })
})

it('completes a dictation whose notifications are lost after the start', async () => {
  const fixture = await createHandoffFixture()
  await fixture.recordSpeech()

  fixture.container.dropNotifications(Infinity)
  await fixture.advanceTime(8_000)
  await fixture.pressButton('voice-done')
  await fixture.advanceTime(2_000)

  expect(fixture.keyboard.getText()).toBe('Hello world.')
})

it('reloads the control once the session says that a lost microphone turned the mode off', async () => {
  const { app, container, advanceTime } = await createHandoffFixture()
  const shownStates: boolean[] = []
  container.appService.reloadWidgets = () =>
    shownStates.push(JSON.parse(container.documents.session).on)

  app.microphone.isAvailable = false
  app.microphone.emitInterruption()
  await advanceTime(100)

  expect(shownStates).toEqual([false])
})
