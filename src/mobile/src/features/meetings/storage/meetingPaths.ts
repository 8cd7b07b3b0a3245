export const MEETING_AUDIO_DIRECTORY = 'meetings'

export function getMeetingAudioPath(meetingId: string): string {
  return `${MEETING_AUDIO_DIRECTORY}/${meetingId}.pcm`
}
