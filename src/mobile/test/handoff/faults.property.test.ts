import type { Effect } from '@orbquill/keyboard'
import fc from 'fast-check'
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest'
import { RESULT_TIMEOUT_MS } from '@/features/handoff/createSessionPublisher'
import { createHandoffFixture } from './createHandoffFixture'
import type { HandoffFixture } from './createHandoffFixture'
import { playScenario, scenarioArbitrary } from './faultScenario'

const RUN_OPTIONS = { seed: 20270107, numRuns: 60 }
/** The heartbeat timeout, one poll and the transcription. */
const SETTLE_MS = 7_000

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

function assertAfterScenarios(
  assertState: (
    fixture: HandoffFixture,
    cancelTapCount: number
  ) => Promise<void>,
  options?: Parameters<typeof createHandoffFixture>[0]
) {
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    vi.clearAllTimers()
    let transcriptCount = 0
    const fixture = await createHandoffFixture({
      getTranscript: () => `Marker${++transcriptCount}.`,
      ...options,
    })
    await playScenario(fixture, scenario)
    await assertState(
      fixture,
      scenario.filter((step) => step.buttonId === 'voice-cancel').length
    )
    expect(fixture.app.reportedErrors).toEqual([])
  })
  return fc.assert(property, RUN_OPTIONS)
}

describe(
  'under kills and duplicated, late or malformed documents',
  { timeout: 120_000 },
  () => {
    it('no text is inserted twice', async () => {
      let insertionCount = 0

      await assertAfterScenarios(async ({ keyboard }) => {
        const markers =
          keyboard
            .getText()
            .toLowerCase()
            .match(/marker\d+/g) ?? []
        insertionCount += markers.length
        expect(markers).toEqual([...new Set(markers)])
      })

      expect(insertionCount).toBeGreaterThan(RUN_OPTIONS.numRuns / 4)
    })

    it('finished text is stored, and only Cancel discards a dictation', () =>
      assertAfterScenarios(async (fixture, cancelTapCount) => {
        const storedTexts = (await fixture.listStoredDictations()).map(
          ({ text }) => text
        )
        const finishedTexts = fixture.container.history.session.flatMap(
          (content) => JSON.parse(content).response?.pendingText ?? []
        )
        const canceledDictations = fixture.dictations.filter(
          ({ outcome }) => outcome.status === 'canceled'
        )

        expect(storedTexts).toEqual(expect.arrayContaining(finishedTexts))
        expect(canceledDictations.length).toBeLessThanOrEqual(cancelTapCount)
      }))

    it('no dictation keeps recording without its keyboard', () =>
      assertAfterScenarios(async (fixture) => {
        fixture.keyboard.kill()
        await fixture.advanceTime(SETTLE_MS)

        expect(
          fixture.app.isAlive() && fixture.app.audioCapture.isGateOpen()
        ).toBe(false)
      }))

    it('the text leaves the container', () =>
      assertAfterScenarios(async (fixture) => {
        fixture.keyboard.kill()
        if (!fixture.app.isAlive()) await fixture.restartApp()
        await fixture.app.keyboardMode.turnOff()
        await vi.advanceTimersByTimeAsync(SETTLE_MS + RESULT_TIMEOUT_MS)

        expect(fixture.container.getContent()).not.toContain('Marker')
      }))

    it('a keyboard without full access never touches the container', () => {
      const effectTypes = new Set<Effect['type']>()

      return assertAfterScenarios(
        async () =>
          expect(
            [...effectTypes].filter((type) => /Document/.test(type))
          ).toEqual([]),
        {
          environment: { hasFullAccess: false },
          onEffect: ({ type }) => effectTypes.add(type),
        }
      )
    })
  }
)
