import { afterEach, beforeEach, expect, it, vi } from 'vitest'
import { createStore } from 'zustand/vanilla'
import { INITIAL_PROGRESS } from '@/features/dictation/createDictationController'
import type { DictationState } from '@/features/dictation/createDictationController'
import { createCaptureFixture } from '../../../../test/audio/createCaptureFixture'
import { createFakeLifecycle } from '../../../../test/createFakeLifecycle'
import { createVoiceMeter } from './createVoiceMeter'

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

function createMeterFixture() {
  const { capture, microphone, acquireLease } = createCaptureFixture()
  const lifecycle = createFakeLifecycle()
  const store = createStore<DictationState>(() => ({ progressById: new Map() }))
  return {
    capture,
    microphone,
    lifecycle,
    acquireLease,
    meter: createVoiceMeter({
      audioCapture: capture,
      dictationController: { store },
      lifecycle,
    }),
    announceDictation: () =>
      store.setState({ progressById: new Map([['id', INITIAL_PROGRESS]]) }),
    emitLoudBuffer() {
      vi.advanceTimersByTime(100)
      microphone.emitSamples(new Int16Array(1_600).fill(10_000))
    },
  }
}

it('follows the loudness of the microphone', async () => {
  const { meter, emitLoudBuffer } = createMeterFixture()
  await meter.start()

  emitLoudBuffer()

  expect(meter.getLevel()).toBe(1)
})

it('frees the gate at once when a dictation starts', async () => {
  const { meter, capture, emitLoudBuffer, announceDictation } =
    createMeterFixture()
  await meter.start()
  emitLoudBuffer()

  announceDictation()

  expect(capture.isGateOpen()).toBe(false)
})

it('closes the microphone when the app leaves the foreground', async () => {
  const { meter, microphone, lifecycle } = createMeterFixture()
  await meter.start()

  lifecycle.setForeground(false)
  await vi.advanceTimersByTimeAsync(0)

  expect(microphone.isOpen()).toBe(false)
})

it('closes the microphone when it is stopped while starting', async () => {
  const { meter, microphone } = createMeterFixture()
  const starting = meter.start()

  meter.stop()
  await starting

  expect(microphone.isOpen()).toBe(false)
})

it('leaves the microphone open for Keyboard Mode', async () => {
  const { meter, microphone, acquireLease } = createMeterFixture()
  await acquireLease('keyboardMode')
  await meter.start()

  meter.stop()
  await vi.advanceTimersByTimeAsync(0)

  expect(microphone.isOpen()).toBe(true)
})

it('refuses to start during a recording, which continues', async () => {
  const { meter, capture, acquireLease } = createMeterFixture()
  await acquireLease('meeting')
  capture.openGate({
    startedAtMs: Date.now(),
    onSamples() {},
    onInterruption() {},
  })

  await expect(meter.start()).rejects.toThrow('another gate is open')

  expect(capture.isGateOpen()).toBe(true)
})
