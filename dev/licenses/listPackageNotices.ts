import { existsSync, readdirSync, readFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { join } from 'node:path'
import { readLicenseText } from './notice'
import type { Notice } from './notice'

const NOTICE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i

interface Manifest {
  name: string
  private?: boolean
  license?: string
  /** The deprecated form of `license`. */
  licenses?: { type: string }[]
  dependencies?: Record<string, string>
}

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'))
}

// `require.resolve` fails for a package whose `exports` omits its manifest.
function findPackageDirectory(name: string, parentDirectory: string): string {
  const directory = createRequire(join(parentDirectory, 'package.json'))
    .resolve.paths(`${name}/package.json`)
    ?.map((searchDirectory) => join(searchDirectory, name))
    .find(existsSync)
  if (!directory)
    throw new Error(
      `${name}, a dependency of ${parentDirectory}, is not installed`
    )
  return directory
}

function readNotice(directory: string): Notice {
  const {
    name,
    licenses,
    license = licenses?.[0].type,
  } = readManifest(directory)
  if (!license) throw new Error(`package ${name} declares no license`)
  const texts = readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && NOTICE_FILE_PATTERN.test(entry.name))
    .map((entry) => entry.name)
    .sort()
    .map((fileName) => readFileSync(join(directory, fileName), 'utf8'))
  return {
    name,
    summary: license,
    text: texts.join('\n\n') || readLicenseText(license),
  }
}

/** One notice for each third-party package that `rootDirectory` depends on, directly or not. */
export function listPackageNotices(rootDirectory: string): Notice[] {
  const directories = new Set([rootDirectory])
  const noticesByName = new Map<string, Notice>()
  for (const directory of directories) {
    const manifest = readManifest(directory)
    if (!manifest.private && !noticesByName.has(manifest.name))
      noticesByName.set(manifest.name, readNotice(directory))
    for (const name of Object.keys(manifest.dependencies ?? {}))
      directories.add(findPackageDirectory(name, directory))
  }
  return [...noticesByName.values()].sort((first, second) =>
    first.name < second.name ? -1 : 1
  )
}
