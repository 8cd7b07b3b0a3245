/** Indexes count every sample written since the buffer was created. */
export interface RingBuffer {
  /** The index of the oldest sample that is still held. */
  getStartIndex(): number
  getEndIndex(): number
  /** `samples` must fit in the storage. */
  writeSamples(samples: Int16Array): void
  /** Returns a copy. */
  readSamples(startIndex: number, endIndex: number): Int16Array
}

export function createRingBuffer(storage: Int16Array): RingBuffer {
  const capacity = storage.length
  let writtenCount = 0

  return {
    getStartIndex: () => Math.max(0, writtenCount - capacity),
    getEndIndex: () => writtenCount,
    writeSamples(samples) {
      const offset = writtenCount % capacity
      storage.set(samples.subarray(0, capacity - offset), offset)
      storage.set(samples.subarray(capacity - offset))
      writtenCount += samples.length
    },
    readSamples(startIndex, endIndex) {
      const samples = new Int16Array(endIndex - startIndex)
      const offset = startIndex % capacity
      const head = storage.subarray(offset, offset + samples.length)
      samples.set(head)
      samples.set(
        storage.subarray(0, samples.length - head.length),
        head.length
      )
      return samples
    },
  }
}
