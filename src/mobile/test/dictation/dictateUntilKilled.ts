// The process that e2e/dictationKills.e2e.ts kills. Its argument is a data directory.
// It prints a dictation's id once for each buffer that the dictation hears.
import { writeSync } from 'node:fs'
import { join } from 'node:path'
import { waitForDelay } from '@/utils/timers'
import { createNodeFileStore } from '../../dev/node/createNodeFileStore'
import { createTestDatabase } from '../createTestDatabase'
import { createDictationFixture } from './createDictationFixture'

const DICTATION_MS = 2_000

async function dictateUntilKilled(dataDirectory: string) {
  const fixture = await createDictationFixture({
    database: await createTestDatabase(join(dataDirectory, 'orbquill.db')),
    fileStore: createNodeFileStore(dataDirectory),
    isEntitled: true,
  })

  while (true) {
    const handle = fixture.startDictation({
      onLevel: () =>
        void writeSync(process.stdout.fd, `${handle.dictationId}\n`),
    })
    await waitForDelay(DICTATION_MS)
    handle.stop(Date.now())
    await handle.outcome
  }
}

void dictateUntilKilled(process.argv[2])
