import { yieldToEventLoop } from '@/utils/timers'

/** Analyzing this many sentences takes about one frame without a JIT. */
const SENTENCE_BATCH_SIZE = 50

/** Maps `items`, and lets the event loop handle touches and rendering between batches. */
export async function mapInBatches<Item, Result>(
  items: Iterable<Item>,
  mapItem: (item: Item, index: number) => Result,
  batchSize = SENTENCE_BATCH_SIZE
): Promise<Result[]> {
  const results: Result[] = []
  for (const item of items) {
    results.push(mapItem(item, results.length))
    if (results.length % batchSize === 0) await yieldToEventLoop()
  }
  return results
}
