import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest'
import { RESULT_TIMEOUT_MS } from '@/features/handoff/createSessionPublisher'
import { waitForDelay } from '@/utils/timers'
import { createHandoffFixture } from './createHandoffFixture'

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

describe('a keyboard dictation', () => {
  it('is inserted at the cursor', async () => {
    const fixture = await createHandoffFixture({
      textBefore: 'One.',
      textAfter: ' Two.',
    })

    await fixture.completeDictation()

    expect(fixture.keyboard.getText()).toBe('One. Hello world. Two.')
  })

  it('is erased from the container after the insertion', async () => {
    const fixture = await createHandoffFixture()

    await fixture.completeDictation()

    expect(fixture.container.getContent()).not.toContain('Hello')
  })

  it('shares none of the text around the cursor', async () => {
    const fixture = await createHandoffFixture({
      textBefore: 'secret',
      selectedText: 'secret',
    })

    await fixture.completeDictation()

    expect(JSON.stringify(fixture.container.history)).not.toContain('secret')
  })

  it('holds only the audio between the two taps', async () => {
    let sampleValue = 1_000
    const fixture = await createHandoffFixture({
      signal: { getSampleValue: () => sampleValue },
      getTranscript: (samples) =>
        `Values ${[...new Set(samples)].filter(Boolean).join(' ')}.`,
    })

    sampleValue = 2_000
    await fixture.recordSpeech()
    sampleValue = 3_000
    fixture.container.dropNotifications(900)
    await fixture.pressButton('voice-done')
    await fixture.advanceTime(2_000)

    expect(fixture.keyboard.getText()).toBe('Values 2000.')
  })

  it('publishes no level before it records', async () => {
    const { container } = await createHandoffFixture()

    expect(container.history.level).toBeUndefined()
  })

  it('publishes a level while it records', async () => {
    const { container, recordSpeech } = await createHandoffFixture()

    await recordSpeech()

    expect(JSON.parse(container.documents.level).level).toBeGreaterThan(0)
  })

  it('deletes the level when it stops', async () => {
    const { container, completeDictation } = await createHandoffFixture()

    await completeDictation()

    expect(container.documents.level).toBeUndefined()
  })

  it('keeps nothing when it is canceled', async () => {
    const fixture = await createHandoffFixture()

    await fixture.recordSpeech()
    await fixture.pressButton('voice-cancel')

    expect(await fixture.listStoredDictations()).toEqual([])
  })

  it('is canceled even when the next request overwrites the cancellation', async () => {
    const fixture = await createHandoffFixture()
    await fixture.recordSpeech()

    fixture.keyboard.tapElement('voice-cancel')
    await fixture.completeDictation()

    expect(fixture.dictations.map(({ outcome }) => outcome.status)).toEqual([
      'canceled',
      'done',
    ])
  })

  it('says so when no speech was heard', async () => {
    const fixture = await createHandoffFixture({
      signal: { getSampleValue: () => 0 },
    })

    await fixture.completeDictation()

    expect(fixture.keyboard.getMessage()).toMatch(/No speech was heard/)
  })

  it('waits for a model that needs 10 s to load', async () => {
    const fixture = await createHandoffFixture()
    await fixture.restartApp()
    fixture.app.transcriber.onLoad = () => waitForDelay(10_000)
    await fixture.app.keyboardMode.turnOn()
    await fixture.advanceTime(100)

    await fixture.completeDictation()
    await fixture.advanceTime(9_000)

    expect(fixture.keyboard.getText()).toBe('Hello world.')
  })

  it('opens Models when no model is installed', async () => {
    const fixture = await createHandoffFixture()
    fixture.app.modelSelector.getKeyboardModel = () => null

    await fixture.pressButton('orb')

    expect(fixture.keyboard.openedUrls).toEqual(['orbquill://models'])
  })

  it('is not stored when its field is private', async () => {
    const fixture = await createHandoffFixture({ field: { isPrivate: true } })

    await fixture.completeDictation()

    expect(fixture.keyboard.getText()).toBe('Hello world.')
    expect(await fixture.listStoredDictations()).toEqual([])
  })

  it('keeps command words in a search field', async () => {
    const fixture = await createHandoffFixture({
      field: { type: 'search' },
      getTranscript: () => 'Late period.',
    })

    await fixture.completeDictation()

    expect(fixture.keyboard.getText()).toBe('Late period')
  })

  it('names the app that it was made in', async () => {
    const fixture = await createHandoffFixture({
      field: { sourceApp: 'Notes' },
    })

    await fixture.completeDictation()

    expect(await fixture.app.repository.getLatestResult()).toMatchObject({
      sourceApp: 'Notes',
    })
  })

  it.each([
    { setting: 'en', expectedLanguage: 'fr' },
    { setting: 'it', expectedLanguage: 'it' },
    { setting: 'auto', expectedLanguage: 'auto' },
  ])(
    'uses $expectedLanguage on a French layout beside English when the setting is $setting',
    async ({ setting, expectedLanguage }) => {
      const fixture = await createHandoffFixture({
        languages: ['fr-FR', 'en-US'],
      })
      fixture.app.settingsStore.setState({ language: setting })

      await fixture.completeDictation()

      expect(fixture.dictations[0].request.language).toBe(expectedLanguage)
    }
  )
})

describe('a dictation whose keyboard left the field', () => {
  async function dictateAndHide(
    options?: Parameters<typeof createHandoffFixture>[0]
  ) {
    const fixture = await createHandoffFixture(options)
    await fixture.recordSpeech()
    fixture.keyboard.hideKeyboard()
    await fixture.advanceTime(200)
    return fixture
  }

  it('stops recording', async () => {
    const { app } = await dictateAndHide()

    expect(app.audioCapture.isGateOpen()).toBe(false)
  })

  it('is offered instead of being inserted into the next field', async () => {
    const fixture = await createHandoffFixture()
    await fixture.recordSpeech()

    fixture.keyboard.tapElement('voice-done')
    fixture.keyboard.showKeyboard({ id: 'field-2' })
    await fixture.advanceTime(1_000)

    expect(fixture.keyboard.getText()).toBe('')
    expect(fixture.keyboard.getMessage()).toBe('Hello world.')
  })

  it('is inserted when the offer is accepted', async () => {
    const { keyboard } = await dictateAndHide()

    keyboard.showKeyboard()
    keyboard.tapElement('voice-accept')

    expect(keyboard.getText()).toBe('Hello world.')
  })

  it('is offered only once', async () => {
    const { keyboard } = await dictateAndHide()

    keyboard.showKeyboard()
    keyboard.hideKeyboard()
    keyboard.showKeyboard()

    expect(keyboard.getMessage()).toBeUndefined()
  })

  it('is not shown in an ordinary field when it came from a private one', async () => {
    const { keyboard } = await dictateAndHide({ field: { isPrivate: true } })

    keyboard.showKeyboard({ id: 'field-2' })

    expect(keyboard.getMessage()).toBeUndefined()
  })

  it('does not return with a heartbeat after it is erased', async () => {
    const fixture = await dictateAndHide()

    fixture.app.handoffServer.eraseResponse()
    await fixture.advanceTime(2_000)

    expect(fixture.container.getContent()).not.toContain('Hello')
  })

  it('leaves the container, but not Home, when no keyboard takes it', async () => {
    const fixture = await dictateAndHide()
    await fixture.app.keyboardMode.turnOff()

    await vi.advanceTimersByTimeAsync(RESULT_TIMEOUT_MS)

    expect(fixture.container.getContent()).not.toContain('Hello')
    expect(await fixture.listStoredDictations()).toEqual([
      { status: 'done', text: 'Hello world.' },
    ])
  })
})
