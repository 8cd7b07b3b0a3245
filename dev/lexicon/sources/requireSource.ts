import { existsSync } from 'node:fs'

/** Returns `path`, or throws an error that says how to obtain it. */
export function requireSource(path: string, command: string): string {
  if (!existsSync(path))
    throw new Error(`${path} is missing. Get it with: ${command}`)
  return path
}
