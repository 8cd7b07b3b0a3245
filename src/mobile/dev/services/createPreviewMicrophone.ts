import type { Microphone, MicrophoneListener } from '@/services/Microphone'
import { SAMPLE_RATE } from '@/services/Microphone'
import { convertToPcm16 } from '@/utils/convertToPcm16'
import { clipChannel, clipStatusChannel } from '../phone/phoneEvents'
import type { ClipStatus } from '../phone/phoneEvents'
import { phoneStore, subscribeToPhoneValue } from '../phone/phoneStore'

const BUFFER_DURATION_MS = 100
const BUFFER_SAMPLE_COUNT = (SAMPLE_RATE * BUFFER_DURATION_MS) / 1000

type SampleListener = (samples: Float32Array) => void
type StopSource = () => void

function startSilentSource(onSamples: SampleListener): StopSource {
  let deliveredUntilMs = Date.now()
  const timer = setInterval(() => {
    while (deliveredUntilMs + BUFFER_DURATION_MS <= Date.now()) {
      deliveredUntilMs += BUFFER_DURATION_MS
      onSamples(new Float32Array(BUFFER_SAMPLE_COUNT))
    }
  }, BUFFER_DURATION_MS / 4)
  return () => clearInterval(timer)
}

async function startComputerSource(
  onSamples: SampleListener
): Promise<StopSource> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true })
  const context = new AudioContext({ sampleRate: SAMPLE_RATE })
  const processor = context.createScriptProcessor(2048, 1, 1)
  processor.onaudioprocess = ({ inputBuffer }) =>
    onSamples(inputBuffer.getChannelData(0))
  context
    .createMediaStreamSource(stream)
    .connect(processor)
    .connect(context.destination)
  return () => {
    for (const track of stream.getTracks()) track.stop()
    void context.close()
  }
}

async function loadClip(url: string): Promise<Float32Array> {
  const response = await fetch(url)
  const context = new OfflineAudioContext(1, 1, SAMPLE_RATE)
  return (
    await context.decodeAudioData(await response.arrayBuffer())
  ).getChannelData(0)
}

function publishClipStatus(status: ClipStatus): void {
  clipStatusChannel.postMessage(status)
}

/** Delivers silence or the computer's microphone, replaced by a clip while the panel plays one. */
export function createPreviewMicrophone(): Microphone {
  let capture: { listener: MicrophoneListener; stopSource: StopSource } | null =
    null
  let remainingClip: Float32Array | null = null

  function endClip(status: ClipStatus): void {
    remainingClip = null
    publishClipStatus(status)
  }

  function deliverSamples(samples: Float32Array): void {
    if (phoneStore.getState().isCallActive) return
    if (remainingClip) {
      samples.set(remainingClip.subarray(0, samples.length))
      remainingClip = remainingClip.subarray(samples.length)
      if (remainingClip.length === 0) endClip('finished')
    }
    capture?.listener.onSamples(convertToPcm16(samples))
  }

  clipChannel.onmessage = async ({ data: url }) => {
    remainingClip = await loadClip(url)
    publishClipStatus(capture ? 'playing' : 'queued')
  }
  subscribeToPhoneValue(
    (phone) => phone.isCallActive,
    (isCallActive) => isCallActive && capture?.listener.onInterruption()
  )

  return {
    async start(listener) {
      const { isCallActive, usesComputerMicrophone } = phoneStore.getState()
      if (isCallActive) throw new Error('microphone is in use by a call')
      const startSource = usesComputerMicrophone
        ? startComputerSource
        : startSilentSource
      capture = { listener, stopSource: await startSource(deliverSamples) }
      if (remainingClip) publishClipStatus('playing')
    },
    async stop() {
      capture?.stopSource()
      capture = null
      if (remainingClip) endClip('stopped')
    },
  }
}
