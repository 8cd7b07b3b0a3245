import { readFileSync } from 'node:fs'
import type { KeyboardLanguage } from '@orbquill/contracts/keyboardSettings'
import { normalizeWord } from '@orbquill/keyboard/prediction/lexicon/alphabet'
import { readWordList } from './sources/readWordList'
import { resolvePackageFile } from './sources/resolvePackageFile'

/** An ending of a listed word, and the endings that replace it in the word's inflections. */
const INFLECTIONS: Record<KeyboardLanguage, [RegExp, string][]> = {
  en: [
    [/$/, "s es 's y"],
    [/e?$/, 'ed ing in er ers'],
    [/([^aeiou])$/, '$1$1ed $1$1ing $1$1y'],
    [/y$/, 'ies ier iest'],
  ],
  fr: [
    [/$/, 's e es'],
    [/er$/, 'e es ent ez é ée és ées ais ait ant'],
  ],
  de: [
    [/$/, 'e n en s es er ern in'],
    [/e?n$/, 'e t st te ten'],
  ],
  es: [
    [/$/, 's es'],
    [/o$/, 'a as'],
    [/ón$/, 'ones ona onas'],
    [/ar$/, 'a as an o ado ada ando é ó'],
  ],
}

const ELIDED_WORD = /^.'/

export interface OffensiveWordList {
  /** The listed words themselves, normalized. */
  words: string[]
  /** Also true for their inflections, and for words that contain a listed fragment. */
  isOffensive(normalizedWord: string): boolean
}

export function readOffensiveWords(
  language: KeyboardLanguage
): OffensiveWordList {
  const published: string[] = JSON.parse(
    readFileSync(
      resolvePackageFile('naughty-words', `${language}.json`),
      'utf8'
    )
  )
  const entries = new Set(
    [...published, ...readWordList(`${language}.offensive`)].map(normalizeWord)
  )
  const isOrdinary = (word: string): boolean => entries.has(`-${word}`)
  const words = [...entries].filter(
    (entry) => /^\p{L}+$/u.test(entry) && !isOrdinary(entry)
  )
  const forms = new Set(
    words.flatMap((word) => listInflections(language, word))
  )
  const fragments = [...entries]
    .filter((entry) => entry.startsWith('*'))
    .map((entry) => entry.slice(1, -1))
  return {
    words,
    isOffensive: (word) =>
      !isOrdinary(word) &&
      (forms.has(word.replace(ELIDED_WORD, '')) ||
        fragments.some((fragment) => word.includes(fragment))),
  }
}

function listInflections(language: KeyboardLanguage, word: string): string[] {
  const inflections = INFLECTIONS[language].flatMap(([ending, replacements]) =>
    replacements
      .split(' ')
      .map((replacement) => word.replace(ending, replacement))
  )
  return [word, ...inflections]
}
