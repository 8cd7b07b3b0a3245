import { readFileSync, readdirSync } from 'node:fs'
import { join } from 'node:path'
import {
  isInAlphabet,
  normalizeWord,
} from '@orbquill/keyboard/prediction/lexicon/alphabet'
import { requireSource } from './requireSource'

const SCOWL_DIRECTORY = '/usr/share/dict/scowl'
const LIST_NAME =
  /^(?:english|american|british|variant_1|british_variant_1)-.+\.(\d+)$/
const ALL_DIALECTS = 'english'
/** "it's" and "who's" are only contractions. */
const POSSESSIVE = /(?<!^it|^who)'s$/
/** SCOWL's level for a small dictionary. */
const MAXIMUM_STANDARD_LEVEL = 40

export interface ScowlSpelling {
  spelling: string
  /** SCOWL's size: 10 holds the most common words, 60 a spell checker's, 95 everything. */
  level: number
  /** Such as "british", or `ALL_DIALECTS`. */
  dialect: string
}

/** The American and British spellings of each normalized word, lowest level first. */
export function readScowl(): Map<string, ScowlSpelling[]> {
  const spellings = readdirSync(
    requireSource(SCOWL_DIRECTORY, 'apt-get install scowl')
  )
    .sort()
    .map((name) => ({ name, level: Number(LIST_NAME.exec(name)?.[1]) }))
    .filter(({ level }) => !Number.isNaN(level))
    .sort((first, second) => first.level - second.level)
    .flatMap(({ name, level }) =>
      readFileSync(join(SCOWL_DIRECTORY, name), 'utf8')
        .trim()
        .split('\n')
        .map((spelling) => ({ spelling, level, dialect: name.split('-')[0] }))
    )
  const spellingsByWord = new Map<string, ScowlSpelling[]>()
  for (const entry of spellings) {
    const word = normalizeWord(entry.spelling)
    if (!isInAlphabet(word)) continue
    spellingsByWord.set(word, [...(spellingsByWord.get(word) ?? []), entry])
  }
  return spellingsByWord
}

/** The common words and contractions that every dialect spells alike. Possessives are left out. */
export function readStandardSpellings(): Set<string> {
  return new Set(
    [...readScowl().values()]
      .flat()
      .filter(({ level }) => level <= MAXIMUM_STANDARD_LEVEL)
      .filter(
        ({ spelling, dialect }) =>
          dialect === ALL_DIALECTS && !POSSESSIVE.test(spelling)
      )
      .map(({ spelling }) => spelling)
  )
}
