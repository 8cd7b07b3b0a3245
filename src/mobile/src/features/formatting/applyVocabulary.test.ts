import { expect, it } from 'vitest'
import { applyVocabulary } from './applyVocabulary'

function applyTerms(text: string, replacements: Record<string, string | null>) {
  const terms = Object.entries(replacements).map(([phrase, replacement]) => ({
    phrase,
    replacement,
  }))
  return applyVocabulary(text, terms)
}

it.each([
  ['kwan', 'Quan', "KWAN, Kwan's car", "Quan, Quan's car"],
  ['anne', 'Ann', "le livre d'Anne", "le livre d'Ann"],
  ['иван', 'Ivan', 'Иван и Иванов', 'Ivan и Иванов'],
  ['小明', '晓明', '我给小明打电话', '我给晓明打电话'],
  ['カン', 'Kan', 'カンのカンファレンス', 'Kanのカンファレンス'],
  ['철수', '찰스', '철수는 학생', '찰스는 학생'],
  ['cafe\u0301', 'bar', 'le café', 'le bar'],
  ['café', 'bar', 'le cafe\u0301', 'le bar'],
  ["o'neil", "O'Neill", 'Ask O’Neil.', "Ask O'Neill."],
  ['c++', 'Rust', 'C++ or C', 'Rust or C'],
  ['price', '$& $1 \\n', 'the price', 'the $& $1 \\n'],
])('replaces %s with %s in %s', (phrase, replacement, text, expected) => {
  expect(applyTerms(text, { [phrase]: replacement })).toBe(expected)
})

it.each([
  ['iPhone', 'Iphone和IPHONE', 'iPhone和iPhone'],
  ['Jean-Luc', 'Ask jean luc.', 'Ask Jean-Luc.'],
  ['Zoë', 'Ask Zoe.', 'Ask Zoë.'],
  ['.NET', 'a .net net', 'a .NET net'],
])('fixes the spelling of %s', (phrase, text, expected) => {
  expect(applyTerms(text, { [phrase]: null })).toBe(expected)
})

it.each([
  ['ren', 'René'],
  ['don', "I don't"],
  ['brien', "O'Brien"],
  ['kwan', 'kwan@example.com'],
  ['new york', 'Brand new. York is next.'],
  [' ', 'a b'],
])('does not match %j in %s', (phrase, text) => {
  expect(applyTerms(text, { [phrase]: 'X' })).toBe(text)
})

it('keeps an ordinary word that equals a name without its accents', () => {
  expect(applyTerms('a rose', { Rosé: null })).toBe('a rose')
})

it('prefers the longest phrase', () => {
  expect(
    applyTerms('new york times', { 'new york': 'NY', 'new york times': 'NYT' })
  ).toBe('NYT')
})

it('does not match its own output', () => {
  expect(applyTerms('cat dog', { cat: 'dog', dog: 'cat' })).toBe('dog cat')
})

it('prefers a replacement to a spelling of the same phrase', () => {
  expect(applyTerms('kwan', { kwan: 'Quan', Kwan: null })).toBe('Quan')
})

it('keeps a modifier letter apostrophe outside a match', () => {
  expect(applyTerms('мʼясо kwan', { kwan: 'Quan' })).toBe('мʼясо Quan')
})
