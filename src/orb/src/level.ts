/** Shorter than a syllable, so that the orb moves with the onset of a word. */
const ATTACK_TIME_CONSTANT_MS = 45
/** Longer than the gap between words, so that speech does not flicker. */
const RELEASE_TIME_CONSTANT_MS = 260

/** Limits `level` to the range from 0 to 1. NaN counts as silence. */
export function clampLevel(level: number): number {
  return level > 0 ? Math.min(level, 1) : 0
}

/** Moves toward `targetLevel`, independently of the frame rate: fast upward, slowly downward. */
export function smoothLevel(
  previousLevel: number,
  targetLevel: number,
  elapsedMs: number
): number {
  const difference = clampLevel(targetLevel) - previousLevel
  const timeConstantMs =
    difference > 0 ? ATTACK_TIME_CONSTANT_MS : RELEASE_TIME_CONSTANT_MS
  // elapsedMs is negative after the system clock is set back.
  const progress = 1 - Math.exp(-Math.max(elapsedMs, 0) / timeConstantMs)
  return previousLevel + difference * progress
}
