import { vi } from 'vitest'
import type {
  DictationHandle,
  DictationRequest,
} from '@/features/dictation/types'
import { BUFFER_MS } from '../audio/createTimedMicrophone'
import type { DictationFixture } from './createDictationFixture'

// These steps need fake timers.

export async function recordTwoSeconds(
  fixture: DictationFixture,
  request?: Partial<DictationRequest>
) {
  const handle = fixture.startDictation(request)
  await vi.advanceTimersByTimeAsync(2_000)
  return handle
}

export async function stopDictation(
  handle: DictationHandle,
  stoppedAtMs = Date.now()
) {
  handle.stop(stoppedAtMs)
  await vi.advanceTimersByTimeAsync(BUFFER_MS)
  return handle.outcome
}

/** Records two seconds and stops. */
export async function completeDictation(
  fixture: DictationFixture,
  request?: Partial<DictationRequest>
) {
  const handle = await recordTwoSeconds(fixture, request)
  return {
    dictationId: handle.dictationId,
    outcome: await stopDictation(handle),
  }
}

/** Records two seconds and takes a call. */
export async function interruptDictation(
  fixture: DictationFixture,
  request?: Partial<DictationRequest>
) {
  const handle = await recordTwoSeconds(fixture, request)
  fixture.microphone.emitInterruption()
  return { dictationId: handle.dictationId, outcome: await handle.outcome }
}
