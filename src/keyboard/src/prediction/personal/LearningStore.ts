import { normalizeWord } from '../lexicon/alphabet'
import {
  ENTRY_LIMITS,
  parseSnapshot,
  serializeSnapshot,
  type LearningState,
} from './snapshot'

/** The evidence at which a word is learned. Typing it and keeping it counts 1. */
export const REQUIRED_EVIDENCE = 3
const MAXIMUM_FOLLOWER_COUNT = 8

/** What the keyboard has learned. Past its limits, the least recently used entry is evicted. */
export class LearningStore {
  private state: LearningState
  private hasChanged = false

  constructor(snapshot: string | null) {
    this.state = parseSnapshot(snapshot)
  }

  getSpelling(normalizedWord: string): string | undefined {
    return this.state.words.get(normalizedWord)
  }

  /** Spellings by normalized word, the least recently used first. */
  getWords(): ReadonlyMap<string, string> {
    return this.state.words
  }

  /** The words that last followed `normalizedWord`, with repetitions. */
  listFollowers(normalizedWord: string): string[] {
    return (
      this.state.pairs
        .get(normalizedWord)
        ?.split(' ', MAXIMUM_FOLLOWER_COUNT) ?? []
    )
  }

  addPair(first: string, second: string): void {
    const followers = [second, ...this.listFollowers(first)].slice(
      0,
      MAXIMUM_FOLLOWER_COUNT
    )
    this.setEntry(
      this.state.pairs,
      first,
      followers.join(' '),
      ENTRY_LIMITS.pairs
    )
  }

  /** Learns `spelling` once its evidence adds up to `REQUIRED_EVIDENCE`. */
  addEvidence(spelling: string, amount: number): void {
    const { words, evidence } = this.state
    const word = normalizeWord(spelling)
    const hash = hashWord(word)
    const total = (evidence.get(hash) ?? 0) + amount
    if (total < REQUIRED_EVIDENCE && !words.has(word)) {
      this.setEntry(evidence, hash, total, ENTRY_LIMITS.evidence)
      return
    }
    evidence.delete(hash)
    this.setEntry(words, word, spelling, ENTRY_LIMITS.words)
  }

  removeWord(normalizedWord: string): void {
    const { words, pairs } = this.state
    words.delete(normalizedWord)
    pairs.delete(normalizedWord)
    for (const [first, joinedFollowers] of pairs) {
      if (!joinedFollowers.includes(normalizedWord)) continue
      const followers = this.listFollowers(first).filter(
        (follower) => follower !== normalizedWord
      )
      if (followers.length > 0) pairs.set(first, followers.join(' '))
      else pairs.delete(first)
    }
    this.hasChanged = true
  }

  removeAll(): void {
    this.state = parseSnapshot(null)
    this.hasChanged = true
  }

  /** Null when nothing has changed since the last call. */
  takeSnapshot(): string | null {
    if (!this.hasChanged) return null
    this.hasChanged = false
    return serializeSnapshot(this.state)
  }

  private setEntry<Value>(
    map: Map<string, Value>,
    key: string,
    value: Value,
    limit: number
  ): void {
    map.delete(key)
    map.set(key, value)
    const [oldestKey] = map.keys()
    if (map.size > limit) map.delete(oldestKey)
    this.hasChanged = true
  }
}

/** 32-bit FNV-1a. */
function hashWord(word: string): string {
  let hash = 0x811c9dc5
  for (let index = 0; index < word.length; index++) {
    hash = Math.imul(hash ^ word.charCodeAt(index), 0x01000193)
  }
  return (hash >>> 0).toString(36)
}
