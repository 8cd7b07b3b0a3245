import { SAMPLE_RATE } from '@/services/Microphone'
import type { SampleRange } from '@/services/Transcriber'
import { concatenateSamples } from '../concatenateSamples'
import type { AudioSource } from '../types'

export function toSampleCount(seconds: number): number {
  return Math.round(seconds * SAMPLE_RATE)
}

export function countSamples(ranges: SampleRange[]): number {
  return ranges.reduce(
    (count, range) => count + range.endSample - range.startSample,
    0
  )
}

export function getEndSample(ranges: SampleRange[]): number {
  return ranges[ranges.length - 1].endSample
}

/** The parts of `ranges` between `startSample` and `endSample`. */
export function clipRanges(
  ranges: SampleRange[],
  startSample: number,
  endSample: number
): SampleRange[] {
  return ranges
    .filter(
      (range) => range.endSample > startSample && range.startSample < endSample
    )
    .map((range) => ({
      startSample: Math.max(range.startSample, startSample),
      endSample: Math.min(range.endSample, endSample),
    }))
}

/** The position in the recording that lies `offset` samples into `ranges`. */
export function locateSample(ranges: SampleRange[], offset: number): number {
  const [first, ...rest] = ranges
  const length = countSamples([first])
  return offset <= length
    ? first.startSample + offset
    : locateSample(rest, offset - length)
}

/** The last `sampleCount` samples of `ranges`, or all of them when there are fewer. */
export function getTailRanges(
  ranges: SampleRange[],
  sampleCount: number
): SampleRange[] {
  const offset = Math.max(0, countSamples(ranges) - sampleCount)
  return clipRanges(ranges, locateSample(ranges, offset), Infinity)
}

/** Appends `range`, or extends the last of `ranges` over it when the gap is at most `maxGap`. */
export function appendRange(
  ranges: SampleRange[],
  range: SampleRange,
  maxGap = 0
): void {
  const lastRange = ranges.at(-1)
  if (lastRange && range.startSample - lastRange.endSample <= maxGap) {
    lastRange.endSample = range.endSample
  } else {
    ranges.push({ ...range })
  }
}

/** The samples of `ranges`, concatenated. */
export async function readRanges(
  source: AudioSource,
  ranges: SampleRange[]
): Promise<Int16Array> {
  const chunks = await Promise.all(
    ranges.map((range) =>
      source.readSamples(range.startSample, range.endSample)
    )
  )
  return concatenateSamples(chunks)
}
