export interface BeamEntry {
  /** The cost so far plus an estimate of the cost to come. */
  score: number
}

function compareScores(first: BeamEntry, second: BeamEntry): number {
  return first.score - second.score
}

/** One step of a beam search: the best entry for each state, within `margin` of the best of all. */
export class Beam<Entry extends BeamEntry> {
  /** Callers compare with this before they allocate an entry. */
  scoreLimit = Infinity
  private readonly entries = new Map<number, Entry>()

  constructor(private readonly margin: number) {}

  addEntry(state: number, entry: Entry): void {
    const existing = this.entries.get(state)
    if (existing !== undefined && existing.score <= entry.score) return
    this.entries.set(state, entry)
    if (entry.score + this.margin < this.scoreLimit)
      this.scoreLimit = entry.score + this.margin
  }

  /** Best first. */
  getBestEntries(count: number): Entry[] {
    return [...this.entries.values()]
      .filter((entry) => entry.score < this.scoreLimit)
      .sort(compareScores)
      .slice(0, count)
  }
}
