import fc from 'fast-check'
import { vi } from 'vitest'
import type { SessionHandle } from '@/features/dictation/createDictationController'
import { createDictationFixture } from './createDictationFixture'
import type { DictationFixture } from './createDictationFixture'

/** The user taps at `startMs` and `endMs`, and each request reaches the app later. */
export interface PlannedDictation {
  startMs: number
  startArrivalMs: number
  ending: 'stop' | 'cancel'
  endMs: number
  endArrivalMs: number
}

export interface Scenario {
  dictations: PlannedDictation[]
  interruptionsMs: number[]
  /** Repeats. The first is 0, since the sample clock needs an occasional prompt buffer. */
  bufferDelaysMs: number[]
}

// A sample can hold its own capture time only up to 32,767 ms.
const SCENARIO_MS = 25_000

const requestDelayArbitrary = fc.oneof(fc.constant(0), fc.nat(900))

const stepArbitrary = fc.record({
  idleMs: fc.oneof(fc.constant(1), fc.integer({ min: 1, max: 2_500 })),
  durationMs: fc.oneof(fc.nat(200), { arbitrary: fc.nat(3_000), weight: 4 }),
  ending: fc.constantFrom('stop', 'stop', 'cancel'),
  startDelayMs: requestDelayArbitrary,
  endDelayMs: requestDelayArbitrary,
})

const dictationsArbitrary = fc
  .array(stepArbitrary, { minLength: 1, maxLength: 4 })
  .map((steps) => {
    let endMs = 0
    let endArrivalMs = 0
    return steps.map((step): PlannedDictation => {
      const startMs = endMs + step.idleMs
      const startArrivalMs = Math.max(endArrivalMs, startMs + step.startDelayMs)
      endMs = startMs + step.durationMs
      endArrivalMs = Math.max(startArrivalMs, endMs + step.endDelayMs)
      return {
        startMs,
        startArrivalMs,
        ending: step.ending,
        endMs,
        endArrivalMs,
      }
    })
  })

/** Half of the interruptions fall while a request is on its way. */
function createInterruptionArbitrary(dictations: PlannedDictation[]) {
  const timesInFlight = dictations.flatMap((plan) => [
    fc.integer({ min: plan.startMs, max: plan.startArrivalMs }),
    fc.integer({ min: plan.endMs, max: plan.endArrivalMs }),
  ])
  return fc.oneof(fc.nat(10_000), fc.oneof(...timesInFlight))
}

export const scenarioArbitrary: fc.Arbitrary<Scenario> = fc.noBias(
  dictationsArbitrary.chain((dictations) =>
    fc.record({
      dictations: fc.constant(dictations),
      interruptionsMs: fc.array(createInterruptionArbitrary(dictations), {
        maxLength: 3,
      }),
      bufferDelaysMs: fc
        .array(fc.nat(95), { maxLength: 6 })
        .map((delays) => [0, ...delays]),
    })
  )
)

/** Collects the sample values that reach the engine, the voice detector and the files. */
export function observeSamples({ transcriber, fileStore }: DictationFixture) {
  const valuesBySink = {
    engine: new Set<number>(),
    voiceDetector: new Set<number>(),
    files: new Set<number>(),
  }
  const { loadVoiceDetector } = transcriber
  const { appendBytes } = fileStore

  // The text names the first and last value that the engine received.
  transcriber.transcript = (samples) => {
    const values = listValues(samples)
    values.forEach((value) => valuesBySink.engine.add(value))
    return `${values[0]} ${values.at(-1)}`
  }
  transcriber.loadVoiceDetector = async (path) => {
    const detector = await loadVoiceDetector(path)
    return {
      ...detector,
      detectSpeech(samples) {
        listValues(samples).forEach((value) =>
          valuesBySink.voiceDetector.add(value)
        )
        return detector.detectSpeech(samples)
      },
    }
  }
  fileStore.appendBytes = (path, bytes) => {
    listValues(new Int16Array(bytes.buffer)).forEach((value) =>
      valuesBySink.files.add(value)
    )
    return appendBytes(path, bytes)
  }
  return valuesBySink
}

/** One value for each run of equal samples. Zeros are padding. */
export function listValues(samples: Int16Array) {
  const values: number[] = []
  let previous = 0
  for (const sample of samples) {
    if (sample !== 0 && sample !== previous) values.push(sample)
    previous = sample
  }
  return values
}

/** Plays `scenario` in Keyboard Mode, on fake timers. By default a sample's value is its capture time. */
export async function runScenario(
  { dictations, interruptionsMs, bufferDelaysMs }: Scenario,
  getSampleValue = (timeMs: number) => timeMs
) {
  vi.clearAllTimers()
  vi.setSystemTime(0)
  const fixture = await createDictationFixture({
    isEntitled: true,
    signal: {
      getSampleValue,
      getDelayMs: (index) => bufferDelaysMs[index % bufferDelaysMs.length],
    },
  })
  const valuesBySink = observeSamples(fixture)
  const levels: number[] = []
  const handles: SessionHandle[] = []
  await fixture.startKeyboardMode()

  dictations.forEach(
    ({ startMs, startArrivalMs, ending, endMs, endArrivalMs }, index) => {
      setTimeout(() => {
        handles[index] = fixture.startDictation({
          origin: 'keyboard',
          startedAtMs: startMs,
          onLevel: (level) => levels.push(level),
        })
      }, startArrivalMs)
      setTimeout(() => handles[index][ending](endMs), endArrivalMs)
    }
  )
  for (const timeMs of interruptionsMs)
    setTimeout(fixture.microphone.emitInterruption, timeMs)
  await vi.advanceTimersByTimeAsync(SCENARIO_MS)

  const results = await Promise.all(
    handles.map(async ({ dictationId, outcome }, index) => ({
      plan: dictations[index],
      outcome: await outcome,
      dictation: await fixture.repository.getDictation(dictationId),
    }))
  )
  return { fileStore: fixture.fileStore, valuesBySink, levels, results }
}
