// The body is one JSON array: the metadata, then batches of records. Each element has its own
// line, so that no step holds the JavaScript thread for more than one batch.
import type { Cipher } from '@/services/Cipher'
import { BackupError } from '../BackupError'
import { batchSchema, metadataSchema } from '../backupSchema'
import type {
  BackupContents,
  BackupMetadata,
  RecordBatch,
} from '../backupSchema'
import type { ProgressReporter } from '../createProgressReporter'

export const BODY_PREFIX = '[{"createdAt":'
export const BODY_SUFFIX = ']'

const LINE_FEED = 0x0a

export function formatMetadataLine(metadata: BackupMetadata): string {
  return `[${JSON.stringify(metadataSchema.parse(metadata))}\n`
}

/** Validates as a restore does, so that an export never succeeds with a file that is refused later. */
export function formatBatchLine(batch: RecordBatch): string {
  return `,${JSON.stringify(batchSchema.parse(batch))}\n`
}

function parseLine<Value>(
  line: string,
  schema: { parse(value: unknown): Value }
): Value {
  try {
    // The first character is the array's opening bracket or a comma.
    return schema.parse(JSON.parse(line.slice(1)))
  } catch {
    // The original error can quote the user's text.
    throw new BackupError('invalidContents')
  }
}

export async function parseBody(
  plaintext: Uint8Array,
  cipher: Cipher,
  reportProgress: ProgressReporter
): Promise<BackupContents> {
  let offset = 0

  /** Empty past the end of `plaintext`. */
  function readLine(): string {
    const lineFeedIndex = plaintext.indexOf(LINE_FEED, offset)
    const endOffset = lineFeedIndex === -1 ? plaintext.length : lineFeedIndex
    const line = cipher.decodeUtf8(plaintext.subarray(offset, endOffset))
    offset = endOffset + 1
    return line
  }

  const metadata = parseLine(readLine(), metadataSchema)
  const batches: RecordBatch[] = []
  for (let line = readLine(); line !== BODY_SUFFIX; line = readLine()) {
    batches.push(parseLine(line, batchSchema))
    await reportProgress('validating', offset / plaintext.length)
  }
  return {
    ...metadata,
    places: batches.flatMap(({ places = [] }) => places),
    terms: batches.flatMap(({ terms = [] }) => terms),
    wordCounts: batches.flatMap(({ wordCounts = [] }) => wordCounts),
    dictations: batches.flatMap(({ dictations = [] }) => dictations),
    meetings: batches.flatMap(({ meetings = [] }) => meetings),
  }
}
