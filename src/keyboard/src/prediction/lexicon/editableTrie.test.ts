import fc from 'fast-check'
import { expect, it } from 'vitest'
import { findUnigramCompletions } from './completions'
import { createTrie, insertWord } from './editableTrie'
import { NO_NODE, ROOT, findDescendant, findWord, getNodeText } from './trie'

function buildTrie(words) {
  const trie = createTrie()
  words.forEach((word, index) => insertWord(trie, word, index))
  return trie
}

it('finds and spells every word, in any order of insertion', () => {
  fc.assert(
    fc.property(fc.array(fc.stringMatching(/^[abé']{1,5}$/)), (words) => {
      const trie = buildTrie(words)

      expect(
        words.map((word) => getNodeText(trie, findWord(trie, word)))
      ).toEqual(words)
    }),
    { seed: 1 }
  )
})

it('does not take a prefix for a word', () => {
  expect(findWord(buildTrie(['cart']), 'car')).toBe(NO_NODE)
})

it('lists the five cheapest completions of a prefix', () => {
  const trie = buildTrie([
    'dog',
    'cat',
    'cart',
    'cup',
    'cats',
    'can',
    'car',
    'cab',
  ])

  const nodes = findUnigramCompletions(trie, findDescendant(trie, ROOT, 'ca'))

  expect(nodes.map((node) => getNodeText(trie, node))).toEqual([
    'cat',
    'cart',
    'cats',
    'can',
    'car',
  ])
})
