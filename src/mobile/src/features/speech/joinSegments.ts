import type { TranscriptSegment } from './types'

export function joinSegments(segments: TranscriptSegment[]): string {
  return segments.map((segment) => segment.text).join(' ')
}
