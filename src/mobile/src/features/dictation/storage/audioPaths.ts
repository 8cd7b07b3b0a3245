export const DICTATION_AUDIO_DIRECTORY = 'dictations'

export function getAudioPath(dictationId: string): string {
  return `${DICTATION_AUDIO_DIRECTORY}/${dictationId}.pcm`
}
