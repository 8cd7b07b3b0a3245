import { vi } from 'vitest'
import { createAudioCapture } from '@/features/audio/createAudioCapture'
import type { CapturePurpose } from '@/features/audio/types'
import { createI18n } from '@/i18n/createI18n'
import { createFakeMicrophone } from '../createFakeMicrophone'
import { createFakeMicrophoneService } from '../createFakeMicrophoneService'

export function createCaptureFixture() {
  const microphone = createFakeMicrophone()
  const microphoneService = createFakeMicrophoneService()
  const capture = createAudioCapture({
    microphone,
    microphoneService,
    errorReporter: { reportError: vi.fn() },
    i18n: createI18n(['en']),
  })

  async function acquireLease(purpose: CapturePurpose = 'keyboardMode') {
    const callbacks = {
      onLost: vi.fn(),
      onStopRequested: vi.fn(),
      onBufferArrived: vi.fn(),
    }
    const lease = await capture.acquireLease({ purpose, ...callbacks })
    return { ...lease, ...callbacks }
  }

  return { capture, microphone, microphoneService, acquireLease }
}
