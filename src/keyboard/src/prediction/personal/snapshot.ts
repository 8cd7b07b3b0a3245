/** Each map is ordered from the least to the most recently used entry. */
export interface LearningState {
  /** Spellings by normalized word. */
  words: Map<string, string>
  /** By normalized word: the words that last followed it, newest first, separated by spaces. */
  pairs: Map<string, string>
  /** Progress towards being learned, by `hashWord`, so that no typo or secret is stored as text. */
  evidence: Map<string, number>
}

/** These keep the snapshot near 150 kB, which an interpreter parses in a few milliseconds. */
export const ENTRY_LIMITS = { words: 2000, pairs: 1500, evidence: 1000 }

const VERSION = 1
/** Above what `ENTRY_LIMITS` allow with the longest words. */
const MAXIMUM_SNAPSHOT_LENGTH = 1_000_000

export function serializeSnapshot({
  words,
  pairs,
  evidence,
}: LearningState): string {
  return JSON.stringify({
    version: VERSION,
    words: [...words],
    pairs: [...pairs],
    evidence: [...evidence],
  })
}

/** Keeps the well-formed entries. A schema library would take most of the start budget here. */
export function parseSnapshot(snapshot: string | null): LearningState {
  const { words, pairs, evidence } = parseDocument(snapshot)
  return {
    words: parseEntries(words, 'string', ENTRY_LIMITS.words),
    pairs: parseEntries(pairs, 'string', ENTRY_LIMITS.pairs),
    evidence: parseEntries(evidence, 'number', ENTRY_LIMITS.evidence),
  }
}

function parseDocument(snapshot: string | null): Record<string, unknown> {
  if (snapshot === null || snapshot.length > MAXIMUM_SNAPSHOT_LENGTH) return {}
  try {
    const document = JSON.parse(snapshot)
    return document?.version === VERSION ? document : {}
  } catch {
    return {}
  }
}

function parseEntries<Value>(
  entries: unknown,
  valueType: 'string' | 'number',
  limit: number
): Map<string, Value> {
  if (!Array.isArray(entries)) return new Map()
  return new Map(
    entries
      .slice(-limit)
      .filter(
        (entry) =>
          Array.isArray(entry) &&
          typeof entry[0] === 'string' &&
          typeof entry[1] === valueType
      )
  )
}
