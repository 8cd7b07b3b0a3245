import { readFileSync } from 'node:fs'

/** The whitespace-separated words of a file in `wordLists/`, without its `#` comment lines. */
export function readWordList(name: string): string[] {
  return readFileSync(
    new URL(`../wordLists/${name}.txt`, import.meta.url),
    'utf8'
  )
    .replace(/^#.*$/gm, '')
    .trim()
    .split(/\s+/)
}
