import type { Lexicon } from './lexiconFile'

/** The nodes of the words that sound like the word at `node`. */
export function findHomophones(
  { homophones }: Lexicon,
  node: number
): number[] {
  const nodes = []
  for (
    let index = homophones.indexOf(node);
    index >= 0;
    index = homophones.indexOf(node, index + 1)
  ) {
    nodes.push(homophones[index % 2 === 0 ? index + 1 : index - 1])
  }
  return nodes
}
