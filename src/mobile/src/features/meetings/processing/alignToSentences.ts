import type { TranscriptSegment } from '@/features/speech/types'

/** A full stop needs a space after it, which excludes "3.5". The wide marks take none. */
const SENTENCE_END = /[.!?…؟।]+(?:\s?»|["”’)])*(?=\s|$)|[。！？]+[」』”]*/
const FINAL_SENTENCE_END = new RegExp(`(?:${SENTENCE_END.source})$`)

/** The audio is cut by length, so this moves the rest of a cut sentence back to its start. */
export function alignToSentences(
  segments: TranscriptSegment[]
): TranscriptSegment[] {
  const alignedSegments: TranscriptSegment[] = []
  for (const segment of segments) {
    const previous = alignedSegments.at(-1)
    const match = SENTENCE_END.exec(segment.text)
    if (!previous || !match || FINAL_SENTENCE_END.test(previous.text)) {
      alignedSegments.push({ ...segment })
      continue
    }
    const endIndex = match.index + match[0].length
    const separator = /[。！？]/.test(match[0]) ? '' : ' '
    const remainingText = segment.text.slice(endIndex).trim()
    previous.text += separator + segment.text.slice(0, endIndex)
    if (remainingText === '') previous.endSec = segment.endSec
    else alignedSegments.push({ ...segment, text: remainingText })
  }
  return alignedSegments
}
