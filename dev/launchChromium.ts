import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'
import { chromium } from 'playwright-core'
import type { Browser } from 'playwright-core'

function findChromiumPath(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(delimiter)
      .map((directory) => join(directory, 'chromium'))
      .find((path) => existsSync(path))
  if (executablePath === undefined) {
    throw new Error('chromium is not on PATH; install it or set CHROMIUM_PATH')
  }
  return executablePath
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: findChromiumPath() })
}
