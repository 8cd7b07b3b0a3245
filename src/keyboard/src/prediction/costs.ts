/** The cost of either of two events: their probabilities add. */
export function mergeCosts(first: number, second: number): number {
  return -Math.log(Math.exp(-first) + Math.exp(-second))
}

export function compareCosts(
  first: { cost: number },
  second: { cost: number }
): number {
  return first.cost - second.cost
}
