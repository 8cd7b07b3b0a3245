import type { RecordKind } from '../backupSchema'

/** At most about 100 kB of JSON a batch, where a meeting lasts an hour. */
export const BATCH_SIZES: Record<RecordKind, number> = {
  places: 200,
  terms: 200,
  wordCounts: 200,
  dictations: 200,
  meetings: 2,
}
