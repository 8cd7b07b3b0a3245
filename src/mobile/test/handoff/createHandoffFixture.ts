import { vi } from 'vitest'
import type {
  DictationOutcome,
  DictationRequest,
} from '@/features/dictation/types'
import type { FakeHostOptions } from '../../../keyboard/test/createFakeHost'
import { BUFFER_MS } from '../audio/createTimedMicrophone'
import { createFakeFileStore } from '../createFakeFileStore'
import { createTestDatabase } from '../createTestDatabase'
import { createFaultyContainer } from './createFaultyContainer'
import { launchApp } from './launchApp'
import type { AppOptions } from './launchApp'
import { launchKeyboard } from './launchKeyboard'

export type HandoffFixture = Awaited<ReturnType<typeof createHandoffFixture>>

/** The real keyboard and the real app side, with Keyboard Mode on. It needs fake timers. */
export async function createHandoffFixture({
  signal,
  getTranscript = () => 'Hello world.',
  ...keyboardOptions
}: FakeHostOptions &
  Partial<Pick<AppOptions, 'signal' | 'getTranscript'>> = {}) {
  const container = createFaultyContainer()
  const database = await createTestDatabase()
  const dictations: { request: DictationRequest; outcome: DictationOutcome }[] =
    []
  const appOptions: AppOptions = {
    database,
    fileStore: createFakeFileStore(),
    sharedContainer: container.appService,
    signal,
    getTranscript,
    onOutcome: (request, outcome) => dictations.push({ request, outcome }),
  }

  const fixture = {
    container,
    /** The dictations that ended, in every process of the app. */
    dictations,
    app: await launchApp(appOptions),
    keyboard: launchKeyboard(container, keyboardOptions),
    listStoredDictations: () =>
      database.execute<{ status: string; text: string }>(
        'SELECT status, text FROM dictations'
      ),
    async advanceTime(durationMs: number) {
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += BUFFER_MS) {
        fixture.keyboard.advanceTime(BUFFER_MS)
        await vi.advanceTimersByTimeAsync(BUFFER_MS)
      }
    },
    async recordSpeech(durationMs = 2_000) {
      fixture.keyboard.tapElement('orb')
      await fixture.advanceTime(durationMs)
    },
    /** Also waits for the app's response. */
    async pressButton(elementId: string) {
      fixture.keyboard.tapElement(elementId)
      await fixture.advanceTime(2 * BUFFER_MS)
    },
    async completeDictation() {
      await fixture.recordSpeech()
      await fixture.pressButton('voice-done')
    },
    /** Keyboard Mode is off afterwards. */
    async restartApp() {
      await fixture.app.kill()
      await fixture.advanceTime(BUFFER_MS)
      fixture.app = await launchApp(appOptions)
      await fixture.advanceTime(BUFFER_MS)
    },
    async restartKeyboard() {
      const { storage, editor, kill } = fixture.keyboard
      kill()
      await fixture.advanceTime(BUFFER_MS)
      fixture.keyboard = launchKeyboard(container, {
        ...keyboardOptions,
        ...editor,
        storage,
      })
    },
  }

  await fixture.app.keyboardMode.turnOn()
  await fixture.advanceTime(1_000)
  return fixture
}
