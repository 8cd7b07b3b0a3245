export type PhraseSet = ReadonlySet<string>

/** Parses comma-separated lists, which keep long word tables compact. */
export function parsePhrases(...lists: string[]): PhraseSet {
  return new Set(lists.flatMap((list) => list.trim().split(/\s*,\s*/)))
}
