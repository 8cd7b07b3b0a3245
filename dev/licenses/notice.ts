import { existsSync, readFileSync } from 'node:fs'

export interface Notice {
  name: string
  summary: string
  text: string
}

/** The text of a common license, or a link to that of another. `license` is an SPDX identifier. */
export function readLicenseText(license: string): string {
  const url = new URL(`texts/${license}.txt`, import.meta.url)
  return existsSync(url)
    ? readFileSync(url, 'utf8')
    : `https://spdx.org/licenses/${license}.html`
}
