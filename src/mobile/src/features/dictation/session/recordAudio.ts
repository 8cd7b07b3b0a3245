import { computeLevel } from '@/features/audio/computeLevel'
import { RING_BUFFER_DURATION_MS } from '@/features/audio/createAudioStream'
import type { CaptureLease } from '@/features/audio/types'
import { SAMPLE_RATE } from '@/services/Microphone'
import { createDeferred } from '@/utils/createDeferred'
import { waitForDelay } from '@/utils/timers'
import { MAX_DICTATION_SEC } from '../dictationSettings'
import { CancellationError } from './createSessionControls'
import { DictationError } from './DictationError'
import type { Draft } from './openDraft'
import type { DictationDependencies, Session } from './types'

const MAX_SAMPLE_COUNT = MAX_DICTATION_SEC * SAMPLE_RATE

interface Recording {
  session: Session
  draft: Draft
  /** The draft's file now holds `sampleCount` samples. */
  onWritten(sampleCount: number): void
}

async function acquireMicrophone(
  { audioCapture, permissions }: DictationDependencies,
  { controls }: Session
): Promise<CaptureLease> {
  if ((await permissions.getStatus('microphone')) !== 'granted') {
    throw new DictationError('microphoneDenied')
  }
  try {
    return await audioCapture.acquireLease({
      purpose: 'dictation',
      onStopRequested: () => controls.stop(Date.now()),
    })
  } catch {
    throw new DictationError('microphoneUnavailable')
  }
}

/** After a failure, a stop or cancellation that the keyboard sent before it can still arrive. */
async function waitForEnd(
  { controls, request }: Session,
  failure: Promise<void>
): Promise<void> {
  await Promise.race([controls.endRequest, failure])
  if (controls.isEndRequested() || request.origin !== 'keyboard') return
  await Promise.race([
    controls.endRequest,
    waitForDelay(RING_BUFFER_DURATION_MS),
  ])
}

async function recordThroughGate(
  { audioCapture }: DictationDependencies,
  { session, draft, onWritten }: Recording
): Promise<number> {
  const { controls, request } = session
  const initialSampleCount = draft.file.getSampleCount()
  const failures: { error: unknown; failedAtMs: number }[] = []
  const firstFailure = createDeferred()
  let lastWrite = Promise.resolve()

  function handleFailure(error: unknown): void {
    failures.push({ error, failedAtMs: Date.now() })
    firstFailure.resolve()
  }

  function handleWrite(): void {
    const sampleCount = Math.min(draft.file.getSampleCount(), MAX_SAMPLE_COUNT)
    onWritten(sampleCount)
    if (sampleCount === MAX_SAMPLE_COUNT) controls.stop(Date.now())
  }

  if (audioCapture.isGateOpen()) throw new DictationError('microphoneBusy')
  const gate = audioCapture.openGate({
    startedAtMs: request.startedAtMs,
    onSamples(samples) {
      lastWrite = draft.file
        .appendSamples(samples)
        .then(handleWrite, handleFailure)
      request.onLevel?.(computeLevel(samples))
    },
    onInterruption: () => handleFailure(new DictationError('interrupted')),
  })
  draft.markRecording().catch(handleFailure)
  session.updateProgress({ status: 'recording' })

  await waitForEnd(session, firstFailure.promise)
  const stoppedAtMs = controls.getStoppedAtMs() ?? Infinity
  const passedCount = await gate.close(
    controls.isCanceled() ? request.startedAtMs : stoppedAtMs
  )
  await lastWrite
  if (controls.isCanceled()) throw new CancellationError()

  // A failure is ignored if it follows `stoppedAtMs` and every earlier sample is on disk.
  const sampleCount = Math.min(
    initialSampleCount + passedCount,
    MAX_SAMPLE_COUNT
  )
  const isAudioMissing = draft.file.getSampleCount() < sampleCount
  const failure = failures.find(
    ({ failedAtMs }) => isAudioMissing || failedAtMs < stoppedAtMs
  )
  if (failure) throw failure.error
  return sampleCount
}

/**
 * Records into the draft's file until the stop, and resolves with the number of samples
 * that precede the stop. After a late stop, the file holds more.
 */
export async function recordAudio(
  dependencies: DictationDependencies,
  recording: Recording
): Promise<number> {
  const lease = await acquireMicrophone(dependencies, recording.session)
  try {
    return await recordThroughGate(dependencies, recording)
  } finally {
    // Closing the microphone is slow, and the text does not depend on it.
    void lease.release()
  }
}
