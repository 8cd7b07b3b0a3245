import { execFile } from 'node:child_process'
import { createHash } from 'node:crypto'
import { existsSync } from 'node:fs'
import { mkdir, readFile, realpath } from 'node:fs/promises'
import { availableParallelism } from 'node:os'
import { join, relative } from 'node:path'
import { fileURLToPath } from 'node:url'
import { promisify } from 'node:util'
import { CACHE_DIRECTORY } from '../cacheDirectory'

const runProgram = promisify(execFile)

const REQUIRED_PROGRAMS = ['gcc', 'g++', 'make', 'flock']
const MAKEFILE_PATH = fileURLToPath(new URL('binding.mk', import.meta.url))
const MODULES_DIRECTORY = fileURLToPath(
  new URL('../../node_modules', import.meta.url)
)

const SOURCE_DIRECTORIES = {
  ENGINE: 'whisper.rn/cpp',
  BINDING: '@fugood/whisper.node',
  ADDON_API: 'node-addon-api',
  NODE_API: 'node-api-headers/include',
}

/** The package versions and the patched files. */
const FINGERPRINT_FILES = [
  'whisper.rn/package.json',
  '@fugood/whisper.node/package.json',
  '@fugood/whisper.node/src/common.cpp',
  '@fugood/whisper.node/src/WhisperContext.cpp',
]

async function computeFingerprint(): Promise<string> {
  const hash = createHash('sha256').update(await readFile(MAKEFILE_PATH))
  for (const file of FINGERPRINT_FILES) {
    hash.update(await readFile(join(MODULES_DIRECTORY, file)))
  }
  return hash.digest('hex').slice(0, 12)
}

async function assertProgramExists(program: string): Promise<void> {
  try {
    await runProgram(program, ['--version'])
  } catch (cause) {
    throw new Error(
      `${program} is not on PATH; compiling the speech engine needs ${REQUIRED_PROGRAMS.join(', ')} (Debian and Ubuntu: build-essential)`,
      { cause }
    )
  }
}

async function runMake(outputDirectory: string): Promise<void> {
  // Relative paths, because make cannot handle a space in the checkout's path.
  const variables = Object.entries(SOURCE_DIRECTORIES).map(
    ([name, directory]) =>
      `${name}=${relative(outputDirectory, join(MODULES_DIRECTORY, directory))}`
  )
  // A second process waits for the lock and then finds the target up to date.
  await runProgram(
    'flock',
    [
      '.',
      'make',
      '--silent',
      '--no-builtin-rules',
      `--jobs=${availableParallelism()}`,
      `--file=${MAKEFILE_PATH}`,
      ...variables,
    ],
    { cwd: outputDirectory }
  )
}

/** Compiles the Node binding with AVX2 on first use, and returns the path of the addon. */
export async function compileBinding(): Promise<string> {
  const outputDirectory = join(
    CACHE_DIRECTORY,
    'speech',
    `binding-${await computeFingerprint()}`
  )
  const addonPath = join(outputDirectory, 'index.node')
  if (existsSync(addonPath)) return addonPath

  for (const program of REQUIRED_PROGRAMS) await assertProgramExists(program)
  console.error('Compiling the speech engine once; it takes a minute or two.')
  await mkdir(outputDirectory, { recursive: true })
  await runMake(await realpath(outputDirectory))
  return addonPath
}
