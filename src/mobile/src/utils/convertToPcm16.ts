const MAX_AMPLITUDE = 32_767

/** Converts samples in the range -1 to 1, clipping any beyond it. */
export function convertToPcm16(floatSamples: Float32Array): Int16Array {
  const samples = new Int16Array(floatSamples.length)
  for (let index = 0; index < samples.length; index++) {
    samples[index] =
      Math.max(-1, Math.min(1, floatSamples[index])) * MAX_AMPLITUDE
  }
  return samples
}
