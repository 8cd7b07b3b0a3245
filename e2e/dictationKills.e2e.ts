import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtemp } from 'node:fs/promises'
import { join, resolve } from 'node:path'
import { createInterface } from 'node:readline'
import { build } from 'esbuild'
import fc from 'fast-check'
import { beforeAll, expect, inject, it } from 'vitest'
import { DICTATION_AUDIO_DIRECTORY } from '@/features/dictation/storage/dictationPaths'
import { createNodeFileStore } from '../src/mobile/dev/node/createNodeFileStore'
import { BUFFER_MS } from '../src/mobile/test/audio/createTimedMicrophone'
import { createTestDatabase } from '../src/mobile/test/createTestDatabase'
import { createDictationFixture } from '../src/mobile/test/dictation/createDictationFixture'

const SCRIPT_PATH = join(inject('outputDirectory'), 'dictateUntilKilled.cjs')

// Counted from the first buffer. The second range is where the text is stored and the audio deleted.
const KILL_DELAYS_MS = fc.sample(
  fc.noBias(
    fc.oneof(
      fc.integer({ min: 0, max: 3_900 }),
      fc.integer({ min: 1_880, max: 2_020 })
    )
  ),
  { seed: 1, numRuns: 50 }
)

// One bundle starts several times faster than its modules do through tsx.
beforeAll(async () => {
  await build({
    entryPoints: ['src/mobile/test/dictation/dictateUntilKilled.ts'],
    outfile: SCRIPT_PATH,
    bundle: true,
    platform: 'node',
    external: ['libsql'],
  })
})

/** Resolves with the seconds that each dictation heard, by id. */
async function dictateUntilKilled(dataDirectory: string, delayMs: number) {
  const child = spawn(process.execPath, [SCRIPT_PATH, dataDirectory], {
    env: { ...process.env, NODE_PATH: resolve('node_modules') },
    stdio: ['ignore', 'pipe', 'inherit'],
  })
  const heardSecById = new Map<string, number>()
  createInterface(child.stdout)
    .once('line', () => setTimeout(() => child.kill('SIGKILL'), delayMs))
    .on('line', (id) =>
      heardSecById.set(id, (heardSecById.get(id) ?? 0) + BUFFER_MS / 1000)
    )

  const [, signal] = await once(child, 'close')
  expect(signal).toBe('SIGKILL')
  return heardSecById
}

it.concurrent.each(KILL_DELAYS_MS)(
  'recovers from a kill after %i ms',
  async (delayMs) => {
    const dataDirectory = await mkdtemp(
      join(inject('outputDirectory'), 'kill-')
    )
    const heardSecById = await dictateUntilKilled(dataDirectory, delayMs)

    const database = await createTestDatabase(
      join(dataDirectory, 'orbquill.db')
    )
    const fileStore = createNodeFileStore(dataDirectory)
    const { repository } = await createDictationFixture({ database, fileStore })

    expect(await database.execute('PRAGMA integrity_check')).toEqual([
      { integrity_check: 'ok' },
    ])
    for (const [id, heardSec] of heardSecById) {
      const dictation = await repository.getDictation(id)
      expect(heardSec - (dictation?.durationSec ?? 0)).toBeLessThanOrEqual(1)
    }
    const fileNames = await fileStore.listFiles(DICTATION_AUDIO_DIRECTORY)
    expect(await repository.listIncompleteDictations()).toMatchObject(
      fileNames.map((name) => ({
        status: 'unfinished',
        audioPath: `${DICTATION_AUDIO_DIRECTORY}/${name}`,
      }))
    )
    database.close()
  }
)
