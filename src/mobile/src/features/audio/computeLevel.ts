const FULL_SCALE = 32_768

/** A quiet room, on a phone's microphone. */
const SILENT_DBFS = -55
/** A raised voice at arm's length. */
const LOUD_DBFS = -15

/** Every fourth sample is precise enough for a meter, and Hermes has no JIT. */
const SAMPLE_STRIDE = 4

/** The loudness of `samples`, from 0 to 1. */
export function computeLevel(samples: Int16Array): number {
  let squareSum = 0
  for (let index = 0; index < samples.length; index += SAMPLE_STRIDE) {
    squareSum += samples[index] * samples[index]
  }
  if (squareSum === 0) return 0

  const rootMeanSquare = Math.sqrt(
    squareSum / Math.ceil(samples.length / SAMPLE_STRIDE)
  )
  const dbfs = 20 * Math.log10(rootMeanSquare / FULL_SCALE)
  const level = (dbfs - SILENT_DBFS) / (LOUD_DBFS - SILENT_DBFS)
  return Math.max(0, Math.min(1, level))
}
