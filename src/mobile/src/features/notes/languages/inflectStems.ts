/** Joins each of the space-separated `stems` to each of the `endings`, as a choice of words. */
export function inflectStems(stems: string, endings: string): string {
  return stems
    .split(/\s+/)
    .flatMap((stem) => endings.split(' ').map((ending) => stem + ending))
    .join('|')
}
