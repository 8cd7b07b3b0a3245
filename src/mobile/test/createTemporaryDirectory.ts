import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { onTestFinished } from 'vitest'

/** The directory is deleted when the current test ends. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'orbquill-'))
  onTestFinished(() => rmSync(directory, { recursive: true }))
  return directory
}
