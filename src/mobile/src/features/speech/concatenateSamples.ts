export function concatenateSamples(chunks: Int16Array[]): Int16Array {
  const samples = new Int16Array(
    chunks.reduce((count, chunk) => count + chunk.length, 0)
  )
  let offset = 0
  for (const chunk of chunks) {
    samples.set(chunk, offset)
    offset += chunk.length
  }
  return samples
}
