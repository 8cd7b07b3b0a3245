import { execFileSync } from 'node:child_process'
import { mkdirSync } from 'node:fs'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { CACHE_DIRECTORY } from '../cacheDirectory'
import type { Recording } from './createRecorder'

const SOURCE_DIRECTORY = fileURLToPath(new URL('runner', import.meta.url))
const KEYBOARD_DIRECTORY = fileURLToPath(
  new URL('../../src/keyboard', import.meta.url)
)
const OUTPUT_DIRECTORY = join(CACHE_DIRECTORY, 'keyboard')
/** The engines round `Math` functions differently, which changes a few digits and rankings. */
const OUTPUT_SIZE_TOLERANCE = 0.01

export interface Sample {
  cpuMs: number
  memoryMb: number
}

export interface Run {
  /** Creating the script engine and evaluating the script. */
  loadMs: number
  /** One for each event of the recording. */
  samples: Sample[]
}

/** Waits `pauseMs` after each event. Default: 0. */
export type ScriptRunner = (recording: Recording, pauseMs?: number) => Run

function runRecording(
  executablePath: string,
  recording: Recording,
  pauseMs: number
): Run {
  const output = execFileSync(
    executablePath,
    [
      join(KEYBOARD_DIRECTORY, 'dist/keyboard.js'),
      join(KEYBOARD_DIRECTORY, 'resources'),
      String(pauseMs),
    ],
    {
      input: recording.events
        .map((event) => `${JSON.stringify(event)}\n`)
        .join(''),
      encoding: 'utf8',
      maxBuffer: Infinity,
    }
  )
  const rows = output
    .trim()
    .split('\n')
    .map((line) => line.split(' ').map(Number))
  const outputBytes = rows.reduce((sum, [, byteCount]) => sum + byteCount, 0)
  if (
    Math.abs(outputBytes / recording.outputBytes - 1) > OUTPUT_SIZE_TOLERANCE
  ) {
    throw new Error(
      `${executablePath} diverged from Node.js: expected ${recording.outputBytes} output bytes, received ${outputBytes}`
    )
  }
  const [loadSample, ...samples] = rows.map(([microseconds, , kilobytes]) => ({
    cpuMs: microseconds / 1000,
    memoryMb: kilobytes / 1024,
  }))
  return { loadMs: loadSample.cpuMs, samples }
}

function compileRunner(name: string, flags: string[]): ScriptRunner {
  const executablePath = join(OUTPUT_DIRECTORY, name)
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true })
  execFileSync(
    'cc',
    [
      '-O2',
      '-Wall',
      '-o',
      executablePath,
      'main.c',
      `${name}_engine.c`,
      ...flags,
    ],
    {
      cwd: SOURCE_DIRECTORY,
      stdio: 'inherit',
    }
  )
  return (recording, pauseMs = 0) =>
    runRecording(executablePath, recording, pauseMs)
}

/** Builds the script, and embeds each script engine through its C API as the phones do. */
export function compileScriptRunners(
  quickJsPrefix: string
): Record<string, ScriptRunner> {
  execFileSync('npm', ['run', '--silent', 'build'], {
    cwd: KEYBOARD_DIRECTORY,
    stdio: 'inherit',
  })
  const javaScriptCoreFlags = execFileSync(
    'pkg-config',
    ['--cflags', '--libs', 'javascriptcoregtk-4.1'],
    { encoding: 'utf8' }
  )
  return {
    QuickJS: compileRunner('quickjs', [
      '-isystem',
      join(quickJsPrefix, 'include/quickjs'),
      join(quickJsPrefix, 'lib/quickjs/libquickjs.a'),
      '-lm',
    ]),
    JavaScriptCore: compileRunner(
      'javascriptcore',
      javaScriptCoreFlags.trim().split(/\s+/)
    ),
  }
}
