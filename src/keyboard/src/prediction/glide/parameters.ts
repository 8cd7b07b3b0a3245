/*
 * Costs are negative natural logarithms of probabilities, and distances are in key widths.
 * The values were fitted together (docs/typing-accuracy.md), so change one only with
 * `npm run bench:typing` at hand.
 */

/** How the cost of a letter grows with the path's distance from its key. */
export interface AimModel {
  weight: number
  /** The squared distance beyond which the cost grows only logarithmically. */
  scale: number
}

/** A finger lands more precisely than it turns or lifts. */
export const FIRST_LETTER_AIM: AimModel = { weight: 5.9, scale: 0.41 }
export const INNER_LETTER_AIM: AimModel = { weight: 3.1, scale: 0.53 }
export const LAST_LETTER_AIM: AimModel = { weight: 4.8, scale: 0.7 }

export const GLIDE_GEOMETRY = {
  /** What one row counts as, in key widths. Paths are more precise vertically than keys are tall. */
  rowPitch: 1.8,
  /** The pad of a finger lies below its tip, in rows. */
  offsetY: 0.044,
  /** Paths fall short of the outer keys, by this share of their distance from the middle. */
  inwardPull: 0.022,
}

/** For the part of the path between two letters, which is ideally straight and fast. */
export const STROKE_COSTS = {
  /** Per key width by which the stroke is longer than a straight one. */
  detour: 2.1,
  /** Per key width between the stroke's middle and the line through the two keys. */
  bulge: 1.1,
  /** For a stroke at a right angle to that line. */
  direction: 1.1,
  /** Per key width by which the stroke is shorter than the distance between the keys. */
  shortfall: 0.61,
  /** Per key width by which the finger lifts before the last key. It usually lifts beyond it. */
  earlyLift: 0.47,
  /** Per unit of `PathSample.slowness` above `cruisingSlowness`: a pause suggests a letter. */
  pause: 0.67,
  cruisingSlowness: -0.88,
  /** Per key width between two letters that share one point of the path. */
  sharedPoint: 0.97,
  doubledLetter: 0.61,
  /** An apostrophe or a hyphen, which a glide does not visit. */
  keylessCharacter: 1.5,
}
