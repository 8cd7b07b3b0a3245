import type { SampleRange } from '@/services/Transcriber'
import type { AudioSource } from '../types'
import { toSampleCount } from './sampleRanges'

/** Longer than the closure of a stop consonant, so that the minimum falls between words. */
const FRAME_LENGTH = toSampleCount(0.08)

/** The center of the frame with the least energy in `range`. */
export async function findQuietestSample(
  source: AudioSource,
  { startSample, endSample }: SampleRange
): Promise<number> {
  const samples = await source.readSamples(startSample, endSample)
  let minEnergy = Infinity
  let quietestEnd = samples.length
  for (let end = samples.length; end >= FRAME_LENGTH; end -= FRAME_LENGTH / 2) {
    let energy = 0
    for (let index = end - FRAME_LENGTH; index < end; index++) {
      energy += samples[index] * samples[index]
    }
    if (energy < minEnergy) {
      minEnergy = energy
      quietestEnd = end
    }
  }
  return startSample + quietestEnd - FRAME_LENGTH / 2
}
