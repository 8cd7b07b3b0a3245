import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest'
import { createCaptureFixture } from '../../../test/audio/createCaptureFixture'

beforeEach(() => vi.useFakeTimers())
afterEach(() => vi.useRealTimers())

describe('leases', () => {
  it('opens the microphone once for simultaneous leases', async () => {
    const { acquireLease, microphone } = createCaptureFixture()

    await Promise.all([acquireLease('keyboardMode'), acquireLease('dictation')])

    expect(microphone.startCount).toBe(1)
  })

  it('keeps the microphone open while a lease remains', async () => {
    const { acquireLease, microphone } = createCaptureFixture()
    await acquireLease('keyboardMode')
    const lease = await acquireLease('dictation')

    await lease.release()
    await lease.release()

    expect(microphone.isOpen()).toBe(true)
  })

  it('stops the microphone and its service at the last release', async () => {
    const { acquireLease, microphone, microphoneService } =
      createCaptureFixture()
    const lease = await acquireLease()

    await lease.release()

    expect(microphone.isOpen()).toBe(false)
    expect(microphoneService.getNotification()).toBeNull()
  })

  it('leaves no audio for the next lease', async () => {
    const { acquireLease, capture, microphone } = createCaptureFixture()
    const lease = await acquireLease()
    microphone.emitSamples(new Int16Array(1_600).fill(7))
    await lease.release()
    await acquireLease()
    const onSamples = vi.fn()

    await capture
      .openGate({ startedAtMs: 0, onSamples, onInterruption() {} })
      .close(Date.now())

    expect(onSamples).not.toHaveBeenCalled()
  })

  it('stops the service when the microphone does not start', async () => {
    const { acquireLease, microphone, microphoneService } =
      createCaptureFixture()
    microphone.isAvailable = false

    await expect(acquireLease()).rejects.toThrow('microphone is unavailable')

    expect(microphoneService.getNotification()).toBeNull()
  })

  it('leaves the microphone closed when the service is refused', async () => {
    const { acquireLease, microphone, microphoneService } =
      createCaptureFixture()
    microphoneService.start = () =>
      Promise.reject(new Error('service was refused'))

    await expect(acquireLease()).rejects.toThrow('service was refused')

    expect(microphone.startCount).toBe(0)
  })

  it('announces a buffer without its samples', async () => {
    const { acquireLease, microphone } = createCaptureFixture()
    const lease = await acquireLease()

    microphone.emitSamples(new Int16Array(1_600))

    expect(lease.onBufferArrived.mock.calls).toEqual([[]])
  })
})

describe('notification', () => {
  it('names a meeting ahead of Keyboard Mode', async () => {
    const { acquireLease, microphoneService } = createCaptureFixture()
    await acquireLease('keyboardMode')

    await acquireLease('meeting')

    expect(microphoneService.getNotification()?.title).toBe(
      'Recording a meeting'
    )
  })

  it('returns to Keyboard Mode after a meeting', async () => {
    const { acquireLease, microphoneService } = createCaptureFixture()
    await acquireLease('keyboardMode')
    const meetingLease = await acquireLease('meeting')

    await meetingLease.release()

    expect(microphoneService.getNotification()?.stopLabel).toBe('Turn off')
  })

  it('sends its action only to the purpose that it names', async () => {
    const { acquireLease, microphoneService } = createCaptureFixture()
    const keyboardLease = await acquireLease('keyboardMode')
    const meetingLease = await acquireLease('meeting')

    microphoneService.emitStopRequest()

    expect(meetingLease.onStopRequested).toHaveBeenCalledOnce()
    expect(keyboardLease.onStopRequested).not.toHaveBeenCalled()
  })
})

describe('recovery', () => {
  it('restarts after 2 s with no samples', async () => {
    const { acquireLease, microphone } = createCaptureFixture()
    const lease = await acquireLease()

    await vi.advanceTimersByTimeAsync(2_000)

    expect(microphone.startCount).toBe(2)
    expect(lease.onLost).not.toHaveBeenCalled()
  })

  it('loses the lease when the one restart delivers no samples', async () => {
    const { acquireLease, microphone } = createCaptureFixture()
    const lease = await acquireLease()

    await vi.advanceTimersByTimeAsync(60_000)

    expect(lease.onLost.mock.calls).toEqual([['stalled']])
    expect(microphone.startCount).toBe(2)
    expect(microphone.isOpen()).toBe(false)
  })

  it('loses the lease when a call keeps the microphone', async () => {
    const { acquireLease, microphone } = createCaptureFixture()
    const lease = await acquireLease()
    microphone.isAvailable = false

    microphone.emitInterruption()
    await vi.advanceTimersByTimeAsync(0)

    expect(lease.onLost.mock.calls).toEqual([['interrupted']])
  })

  it.each([
    { audioSec: 0.1, expectedLossCount: 1 },
    { audioSec: 5, expectedLossCount: 0 },
  ])(
    'reports $expectedLossCount losses for interruptions $audioSec s apart',
    async ({ audioSec, expectedLossCount }) => {
      const { acquireLease, microphone } = createCaptureFixture()
      const lease = await acquireLease()
      microphone.emitInterruption()
      await vi.advanceTimersByTimeAsync(0)
      microphone.emitSamples(new Int16Array(audioSec * 16_000))

      microphone.emitInterruption()
      await vi.advanceTimersByTimeAsync(0)

      expect(lease.onLost).toHaveBeenCalledTimes(expectedLossCount)
    }
  )

  it('does not reopen the microphone after the last release', async () => {
    const { acquireLease, microphone } = createCaptureFixture()
    const lease = await acquireLease()

    void lease.release()
    microphone.emitInterruption()
    await vi.advanceTimersByTimeAsync(10_000)

    expect(microphone.startCount).toBe(1)
  })
})
