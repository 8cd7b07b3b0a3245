import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest'
import { createHandoffFixture } from './createHandoffFixture'

const SELECTION = { textBefore: 'Say ', selectedText: 'Hello', textAfter: '!' }

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

it('replaces the selection with its translation, even with Keyboard Mode off', async () => {
  const fixture = await createHandoffFixture(SELECTION)
  await fixture.app.keyboardMode.turnOff()

  await fixture.pressButton('voice-translate')

  expect(fixture.keyboard.getText()).toBe('Say Bonjour!')
})

it('gives the app the selection and the language of the layout', async () => {
  const fixture = await createHandoffFixture(SELECTION)

  await fixture.pressButton('voice-translate')

  expect(fixture.app.translateSelection.mock.calls).toEqual([['Hello', 'en']])
})

it('erases both texts from the container', async () => {
  const fixture = await createHandoffFixture(SELECTION)

  await fixture.pressButton('voice-translate')

  expect(fixture.container.getContent()).not.toMatch(/Hello|Bonjour/)
})

it('replaces nothing when the selection changed without a report', async () => {
  const fixture = await createHandoffFixture(SELECTION)

  fixture.keyboard.tapElement('voice-translate')
  fixture.keyboard.editor.selectedText = 'Goodbye'
  await fixture.advanceTime(200)

  expect(fixture.keyboard.getText()).toBe('Say Goodbye!')
  expect(fixture.keyboard.getMessage()).toMatch(/The selection changed/)
})

it.each(['notEntitled', 'missingPacks'] as const)(
  'opens the Translate tab with the selection after %s',
  async (errorCode) => {
    const fixture = await createHandoffFixture(SELECTION)
    fixture.app.translateSelection.mockResolvedValue({
      status: 'error',
      errorCode,
    })

    await fixture.pressButton('voice-translate')

    expect(fixture.keyboard.openedUrls).toEqual(['orbquill://translate'])
    expect(JSON.parse(fixture.container.documents['shared-text']).text).toBe(
      'Hello'
    )
  }
)

it('shows a message when the translator throws', async () => {
  const fixture = await createHandoffFixture(SELECTION)
  fixture.app.translateSelection.mockRejectedValue(new Error('out of memory'))

  await fixture.pressButton('voice-translate')

  expect(fixture.keyboard.getMessage()).toBe(
    'That could not be translated. Try again.'
  )
})

describe('when the app is not running', () => {
  async function translateWithoutApp() {
    const fixture = await createHandoffFixture(SELECTION)
    await fixture.app.kill()
    await fixture.pressButton('voice-translate')
    await fixture.advanceTime(1_500)
    return fixture
  }

  it('opens the app', async () => {
    const { keyboard } = await translateWithoutApp()

    expect(keyboard.openedUrls).toEqual(['orbquill://translate'])
  })

  it('offers Replace on return', async () => {
    const fixture = await translateWithoutApp()

    fixture.keyboard.hideKeyboard()
    await fixture.restartApp()
    fixture.keyboard.showKeyboard()
    await fixture.pressButton('voice-accept')

    expect(fixture.keyboard.getText()).toBe('Say Bonjour!')
  })
})
