export const DICTATION_AUDIO_DIRECTORY = 'dictations'

export function getDictationAudioPath(dictationId: string): string {
  return `${DICTATION_AUDIO_DIRECTORY}/${dictationId}.pcm`
}
