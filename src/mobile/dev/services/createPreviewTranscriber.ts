import type {
  SpeechRecognizer,
  Transcriber,
  VoiceDetector,
} from '@/services/Transcriber'
import type { Host } from '../host/connectToHost'
import { createRemoteObject } from '../host/createRemoteObject'

export function createPreviewTranscriber(host: Host): Transcriber {
  return {
    loadRecognizer: async (...parameters) =>
      createRemoteObject<SpeechRecognizer>(
        host,
        await host.loadRecognizer(...parameters)
      ),
    loadVoiceDetector: async (path) =>
      createRemoteObject<VoiceDetector>(
        host,
        await host.loadVoiceDetector(path)
      ),
  }
}
