import { readFileSync } from 'node:fs'
import { resolvePackageFile } from './resolvePackageFile'

/** An inflection table: forms nested by case, number, tense or person. */
type Inflections =
  string | boolean | null | Inflections[] | { [key: string]: Inflections }

const PAST_PARTICIPLES_KEY = 'PA2'

/** The inflected forms of each lemma. */
export function readGermanLemmas(
  dictionary: 'words' | 'verbs' | 'adjectives'
): string[][] {
  const path = resolvePackageFile(
    `german-${dictionary}-dict`,
    `${dictionary}.json`
  )
  const tables: Record<string, Inflections> = JSON.parse(
    readFileSync(path, 'utf8')
  )
  return Object.entries(tables).map(([lemma, table]) =>
    // A single letter is a noun's gender.
    [...new Set([lemma, ...listForms(table)])].filter((form) => form.length > 1)
  )
}

function listForms(table: Inflections, key = ''): string[] {
  if (typeof table === 'string') return [table]
  const forms = Object.entries(table ?? {}).flatMap(([childKey, child]) =>
    listForms(child, childKey)
  )
  // A separable verb is listed as ["kommt", "an"], and also written "ankommt".
  const isSeparable = Array.isArray(table) && key !== PAST_PARTICIPLES_KEY
  return isSeparable ? [forms[0], forms[1] + forms[0]] : forms
}
