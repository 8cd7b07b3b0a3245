import { setFlagsFromString } from 'node:v8'
import { runInNewContext } from 'node:vm'
import fc from 'fast-check'
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest'
import { createDictationFixture } from '../../../test/dictation/createDictationFixture'
import {
  listValues,
  observeSamples,
  runScenario,
  scenarioArbitrary,
} from '../../../test/dictation/keyboardScenario'
import type {
  PlannedDictation,
  Scenario,
} from '../../../test/dictation/keyboardScenario'

const HOUR_MS = 3_600_000

beforeEach(() => vi.useFakeTimers())
afterEach(() => vi.useRealTimers())

function checkScenarios(check: (scenario: Scenario) => Promise<void>) {
  expect.hasAssertions()
  return fc.assert(fc.asyncProperty(scenarioArbitrary, check), {
    seed: 1,
    numRuns: 100,
  })
}

/** Until the end request arrives, the app cannot know that a dictation is over. */
function isIdle({ dictations }: Scenario, timeMs: number) {
  return !dictations.some(
    ({ startMs, endArrivalMs }) => timeMs >= startMs && timeMs < endArrivalMs
  )
}

function listTimesOutsideTaps(
  { startMs, endMs }: PlannedDictation,
  timesMs: number[]
) {
  return timesMs.filter((timeMs) => timeMs < startMs || timeMs >= endMs)
}

function parseTimes(text = '') {
  return (text.match(/\d+/g) ?? []).map(Number)
}

describe('in any order of starts, stops, cancellations, interruptions and delayed requests', () => {
  it('idle audio reaches neither the engine, the voice detector nor a file', () =>
    checkScenarios(async (scenario) => {
      const { valuesBySink } = await runScenario(scenario)

      for (const [sink, timesMs] of Object.entries(valuesBySink)) {
        expect(
          [...timesMs].filter((timeMs) => isIdle(scenario, timeMs)),
          sink
        ).toEqual([])
      }
    }))

  it('idle audio never moves the level meter', () =>
    checkScenarios(async (scenario) => {
      const { levels } = await runScenario(scenario, (timeMs) =>
        isIdle(scenario, timeMs) ? 32_767 : 0
      )

      expect(Math.max(0, ...levels)).toBe(0)
    }))

  it('a text comes only from the audio between its own two taps', () =>
    checkScenarios(async (scenario) => {
      const { results } = await runScenario(scenario)

      for (const { plan, dictation } of results) {
        expect(listTimesOutsideTaps(plan, parseTimes(dictation?.text))).toEqual(
          []
        )
      }
    }))

  it('the only audio left on disk is from between the taps of an interrupted dictation', () =>
    checkScenarios(async (scenario) => {
      const { results, fileStore } = await runScenario(scenario)

      for (const path of fileStore.listPaths()) {
        const { plan, outcome } = results.find(
          ({ dictation }) => dictation?.audioPath === path
        )!
        const timesMs = listValues(
          new Int16Array(fileStore.getBytes(path).buffer)
        )
        expect(outcome).toMatchObject({ errorCode: 'interrupted' })
        expect(listTimesOutsideTaps(plan, timesMs)).toEqual([])
      }
    }))

  it('with no interruption, every sample between the taps is used', () =>
    checkScenarios(async (scenario) => {
      const { results } = await runScenario({
        ...scenario,
        interruptionsMs: [],
      })

      for (const { plan, dictation } of results) {
        const durationSec = (plan.endMs - plan.startMs) / 1000
        // A shorter sound does not count as speech.
        if (plan.ending === 'cancel' || durationSec < 0.5) continue
        expect(parseTimes(dictation?.text)).toEqual([
          plan.startMs,
          plan.endMs - 1,
        ])
        expect(dictation?.durationSec).toBe(durationSec)
      }
    }))
})

describe('an idle hour in Keyboard Mode', () => {
  function measureLiveBytes() {
    setFlagsFromString('--expose-gc')
    // The second collection waits for the first one to free its array buffers.
    runInNewContext('gc(); gc()')
    const { heapUsed, arrayBuffers } = process.memoryUsage()
    return heapUsed + arrayBuffers
  }

  it('sends no sample anywhere', async () => {
    const fixture = await createDictationFixture()
    const valuesBySink = observeSamples(fixture)
    await fixture.startKeyboardMode()

    await vi.advanceTimersByTimeAsync(HOUR_MS)

    expect(fixture.microphone.isOpen()).toBe(true)
    expect(valuesBySink).toEqual({
      engine: new Set(),
      voiceDetector: new Set(),
      files: new Set(),
    })
  })

  it('runs in constant memory', async () => {
    const fixture = await createDictationFixture()
    await fixture.startKeyboardMode()
    vi.advanceTimersByTime(60_000)
    const initialBytes = measureLiveBytes()

    vi.advanceTimersByTime(HOUR_MS)

    // The hour delivers 115 MB of samples in 36,000 buffers.
    expect(measureLiveBytes() - initialBytes).toBeLessThan(1e6)
  })
})
