import { existsSync, readFileSync } from 'node:fs'

const resources = new Map<string, Uint8Array | null>()

/** Reads each file of `src/keyboard/resources` once per process. */
export function readBundledResource(name: string): Uint8Array | null {
  if (!resources.has(name)) {
    const url = new URL(`../resources/${name}`, import.meta.url)
    resources.set(
      name,
      existsSync(url) ? new Uint8Array(readFileSync(url)) : null
    )
  }
  return resources.get(name) ?? null
}
