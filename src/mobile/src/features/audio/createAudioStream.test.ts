import { afterEach, beforeEach, expect, it, vi } from 'vitest'
import {
  BUFFER_MS,
  createBuffer,
  SAMPLES_PER_MS,
} from '../../../test/audio/createTimedMicrophone'
import { createAudioStream } from './createAudioStream'

beforeEach(() => vi.useFakeTimers({ now: 0 }))
afterEach(() => vi.useRealTimers())

/** Each sample's value is the millisecond of its capture. */
function createStreamFixture() {
  const storage = new Int16Array(16_000)
  const stream = createAudioStream(storage)
  const passedSamples: number[] = []
  const onInterruption = vi.fn()
  let capturedUntilMs = 0

  function advanceClockTo(timeMs: number) {
    for (
      ;
      capturedUntilMs + BUFFER_MS <= timeMs;
      capturedUntilMs += BUFFER_MS
    ) {
      vi.setSystemTime(capturedUntilMs + BUFFER_MS)
      stream.writeSamples(
        createBuffer(capturedUntilMs, (captureMs) => captureMs)
      )
    }
    vi.setSystemTime(timeMs)
  }

  const openGate = (startedAtMs: number) =>
    stream.openGate({
      startedAtMs,
      onSamples: (samples) => passedSamples.push(...samples),
      onInterruption,
    })
  return {
    storage,
    stream,
    passedSamples,
    onInterruption,
    advanceClockTo,
    openGate,
  }
}

function listSamples(startMs: number, endMs: number) {
  return Array.from(
    { length: (endMs - startMs) * SAMPLES_PER_MS },
    (_, index) => startMs + Math.floor(index / SAMPLES_PER_MS)
  )
}

it('passes exactly the samples between the start and the stop', () => {
  const { advanceClockTo, openGate, passedSamples } = createStreamFixture()
  advanceClockTo(1_230)
  const gate = openGate(1_230)
  advanceClockTo(1_570)

  void gate.close(1_570)
  advanceClockTo(2_000)

  expect(passedSamples).toEqual(listSamples(1_230, 1_570))
})

it('takes the audio of a delayed start from the ring buffer', () => {
  const { advanceClockTo, openGate, passedSamples } = createStreamFixture()
  advanceClockTo(2_500)

  openGate(1_510)
  advanceClockTo(2_600)

  expect(passedSamples).toEqual(listSamples(1_510, 2_600))
})

it('holds no more than the last second', async () => {
  const { advanceClockTo, openGate, passedSamples } = createStreamFixture()
  advanceClockTo(5_000)

  await openGate(0).close(5_000)

  expect(passedSamples).toEqual(listSamples(4_000, 5_000))
})

it('counts only the samples before a late stop', async () => {
  const { advanceClockTo, openGate } = createStreamFixture()
  const gate = openGate(0)
  advanceClockTo(3_000)

  expect(await gate.close(1_250)).toBe(1_250 * SAMPLES_PER_MS)
})

it('closes now when the stop time is in the future', () => {
  const { advanceClockTo, openGate, stream } = createStreamFixture()
  const gate = openGate(0)
  advanceClockTo(1_000)

  void gate.close(60_000)

  expect(stream.isGateOpen()).toBe(false)
})

it('passes all of a buffer that is longer than the ring buffer', () => {
  const { openGate, stream, passedSamples } = createStreamFixture()
  openGate(0)
  vi.setSystemTime(2_500)

  stream.writeSamples(Int16Array.from(listSamples(0, 2_500)))

  expect(passedSamples).toEqual(listSamples(0, 2_500))
})

it('refuses a second open gate', () => {
  const { openGate } = createStreamFixture()
  openGate(0)

  expect(() => openGate(0)).toThrow('another gate is open')
})

it('zeroes the ring buffer at a reset', () => {
  const { advanceClockTo, stream, storage } = createStreamFixture()
  advanceClockTo(3_000)

  stream.reset()

  expect(new Set(storage)).toEqual(new Set([0]))
})

it('completes a pending stop at a reset, with no interruption', async () => {
  const { advanceClockTo, openGate, stream, onInterruption } =
    createStreamFixture()
  const gate = openGate(0)
  advanceClockTo(550)
  const closing = gate.close(550)

  stream.reset()

  expect(await closing).toBe(500 * SAMPLES_PER_MS)
  expect(onInterruption).not.toHaveBeenCalled()
})

it('counts the samples before a stop that arrives after a reset', async () => {
  const { advanceClockTo, openGate, stream } = createStreamFixture()
  const gate = openGate(0)
  advanceClockTo(1_000)
  stream.reset()
  advanceClockTo(1_500)

  expect(await gate.close(700)).toBe(700 * SAMPLES_PER_MS)
})
