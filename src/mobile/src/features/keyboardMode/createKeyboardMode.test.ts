import { afterEach, beforeEach, expect, it, vi } from 'vitest'
import { createCaptureFixture } from '../../../test/audio/createCaptureFixture'
import {
  createContainerServices,
  writeControlAction,
} from '../../../test/handoff/containerServices'
import { createKeyboardMode } from './createKeyboardMode'

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

function createFixture() {
  const { capture, microphone, microphoneService } = createCaptureFixture()
  const services = createContainerServices()
  const preloadModel = vi.fn()
  const keyboardMode = createKeyboardMode({
    ...services,
    audioCapture: capture,
    dictationController: { preloadModel },
  })
  return {
    ...services,
    keyboardMode,
    microphone,
    microphoneService,
    preloadModel,
  }
}

it('opens the microphone when it is turned on', async () => {
  const { keyboardMode, microphone } = createFixture()

  await keyboardMode.turnOn()

  expect(microphone.isOpen()).toBe(true)
})

it('closes the microphone when it is turned off', async () => {
  const { keyboardMode, microphone } = createFixture()
  await keyboardMode.turnOn()

  await keyboardMode.turnOff()

  expect(microphone.isOpen()).toBe(false)
})

it('loads the model ahead of the first dictation', async () => {
  const { keyboardMode, preloadModel } = createFixture()

  await keyboardMode.turnOn()

  expect(preloadModel).toHaveBeenCalledWith('keyboard')
})

it('closes the microphone when it is turned off while it starts', async () => {
  const { keyboardMode, microphone } = createFixture()

  await Promise.all([
    keyboardMode.turnOn(),
    keyboardMode.turnOn(),
    keyboardMode.turnOff(),
  ])

  expect(microphone.isOpen()).toBe(false)
})

it('names the failure when the microphone does not open', async () => {
  const { keyboardMode, microphone } = createFixture()
  microphone.isAvailable = false

  await keyboardMode.turnOn()

  expect(keyboardMode.store.getState()).toMatchObject({
    status: 'off',
    failure: 'unavailable',
  })
})

it('restarts a microphone that delivers no samples once, and then turns off', async () => {
  const { keyboardMode, microphone } = createFixture()
  await keyboardMode.turnOn()

  await vi.advanceTimersByTimeAsync(10_000)

  expect(microphone.startCount).toBe(2)
  expect(keyboardMode.store.getState()).toMatchObject({
    status: 'off',
    failure: 'stalled',
  })
})

it('turns on again after a failure', async () => {
  const { keyboardMode } = createFixture()
  await keyboardMode.turnOn()
  await vi.advanceTimersByTimeAsync(10_000)

  await keyboardMode.turnOn()

  expect(keyboardMode.store.getState()).toMatchObject({
    status: 'on',
    failure: null,
  })
})

it('turns off from the notification', async () => {
  const { keyboardMode, microphone, microphoneService } = createFixture()
  await keyboardMode.turnOn()

  microphoneService.emitStopRequest()
  await vi.advanceTimersByTimeAsync(0)

  expect(microphone.isOpen()).toBe(false)
})

it('turns off from the tile while the app is in the background', async () => {
  const { keyboardMode, microphone, lifecycle, sharedContainer } =
    createFixture()
  await keyboardMode.turnOn()
  lifecycle.setForeground(false)

  await writeControlAction(sharedContainer, 'turnOff')
  await vi.advanceTimersByTimeAsync(0)

  expect(microphone.isOpen()).toBe(false)
})
