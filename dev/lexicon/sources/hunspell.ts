import { execFileSync } from 'node:child_process'
import { requireSource } from './requireSource'
import { resolvePackageFile } from './resolvePackageFile'

/** Those of `spellings` that the language's Hunspell dictionary accepts. */
export function filterCorrectSpellings(
  language: 'fr' | 'es',
  spellings: string[]
): Set<string> {
  const output = execFileSync(
    requireSource('/usr/bin/hunspell', 'apt-get install hunspell'),
    [
      '-G',
      '-i',
      'utf-8',
      '-d',
      resolvePackageFile(`dictionary-${language}`, 'index'),
    ],
    {
      input: spellings.join('\n') + '\n',
      encoding: 'utf8',
      maxBuffer: Infinity,
      env: { LC_ALL: 'C.UTF-8' },
    }
  )
  return new Set(output.split('\n'))
}
