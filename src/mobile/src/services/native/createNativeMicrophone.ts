import { Platform } from 'react-native'
import { AudioManager, AudioRecorder } from 'react-native-audio-api'
import { convertToPcm16 } from '@/utils/convertToPcm16'
import type { Unsubscribe } from '@/utils/createEmitter'
import type { Microphone, MicrophoneListener } from '../Microphone'
import { SAMPLE_RATE } from '../Microphone'
import { subscribeToSystemEvent } from './subscribeToSystemEvent'

const CAPTURE_FORMAT = {
  sampleRate: SAMPLE_RATE,
  bufferLength: SAMPLE_RATE / 10,
  channelCount: 1,
}

function subscribeToInterruptions(listener: () => void): Unsubscribe {
  // On Android, observing interruptions takes the audio focus and pauses the user's music.
  if (Platform.OS === 'android')
    return subscribeToSystemEvent('microphoneSilenced', listener)

  AudioManager.observeAudioInterruptions(true)
  const subscription = AudioManager.addSystemEventListener(
    'interruption',
    ({ type }) => {
      if (type === 'began') listener()
    }
  )
  return () => subscription.remove()
}

async function startRecorder(
  recorder: AudioRecorder,
  listener: MicrophoneListener
): Promise<void> {
  // Music keeps playing, and A2DP keeps a headset at full quality.
  AudioManager.setAudioSessionOptions({
    iosCategory: 'playAndRecord',
    iosMode: 'default',
    iosOptions: ['mixWithOthers', 'defaultToSpeaker', 'allowBluetoothA2DP'],
    iosAllowHaptics: true,
  })
  await AudioManager.setAudioSessionActivity(true)

  recorder.onError(() => listener.onInterruption())
  const callbackResult = recorder.onAudioReady(
    CAPTURE_FORMAT,
    ({ buffer, numFrames }) => {
      // The format is only a preference. Audio at another rate would transcribe as noise.
      if (buffer.sampleRate !== SAMPLE_RATE) return listener.onInterruption()
      listener.onSamples(
        convertToPcm16(buffer.getChannelData(0).subarray(0, numFrames))
      )
    }
  )
  if (callbackResult.status === 'error') {
    throw new Error(
      `microphone callback was refused: ${callbackResult.message}`
    )
  }
  const startResult = await recorder.start()
  if (startResult.status === 'error') {
    throw new Error(`microphone did not start: ${startResult.message}`)
  }
}

export function createNativeMicrophone(): Microphone {
  let capture: { recorder: AudioRecorder; unsubscribe: Unsubscribe } | null =
    null

  async function stop(): Promise<void> {
    if (capture === null) return
    const { recorder, unsubscribe } = capture
    capture = null
    unsubscribe()
    recorder.clearOnError()
    recorder.clearOnAudioReady()
    await recorder.stop()
    await AudioManager.setAudioSessionActivity(false)
  }

  return {
    stop,
    async start(listener) {
      capture = {
        recorder: new AudioRecorder(),
        unsubscribe: subscribeToInterruptions(() => listener.onInterruption()),
      }
      try {
        await startRecorder(capture.recorder, listener)
      } catch (error) {
        await stop()
        throw error
      }
    },
  }
}
