// Runs one operation for benchmark.ts, and prints its measurements as JSON.
import { cp, rename, stat } from 'node:fs/promises'
import { join } from 'node:path'
import { createProgressReporter } from '@/features/backup/createProgressReporter'
import type { ProgressReporter } from '@/features/backup/createProgressReporter'
import type { RestoreMode } from '@/features/backup/types'
import { createNodeFileStore } from '../../src/mobile/dev/node/createNodeFileStore'
import {
  createBackupFixture,
  PASSWORD,
} from '../../src/mobile/test/backup/createBackupFixture'
import { createTestDatabase } from '../../src/mobile/test/createTestDatabase'
import { getCpuMs } from '../benchmark/cpuTime'
import { roundValue } from '../benchmark/statistics'

const [operation, directory, databaseName] = process.argv.slice(2)
const backupPath = join(directory, 'exported.orbquill')
const fileStore = createNodeFileStore(directory)
const database = await createTestDatabase(join(directory, databaseName))
const { backups, documentPicker, shareSheet } = await createBackupFixture(
  {},
  { database, fileStore }
)

// The fakes would hold a second copy of the file in memory.
shareSheet.shareFile = async ({ path }) => {
  await rename(fileStore.getAbsolutePath(path), backupPath)
  return true
}
documentPicker.pickDocument = async ({ destinationPath }) => {
  await cp(backupPath, fileStore.getAbsolutePath(destinationPath))
  return { name: null, byteCount: (await stat(backupPath)).size }
}

async function runOperation(reportProgress: ProgressReporter): Promise<void> {
  if (operation === 'export')
    return backups.exportBackup(PASSWORD, reportProgress)
  const file = await backups.pickBackup(reportProgress)
  const contents = await backups.unlockBackup(file, PASSWORD, reportProgress)
  await backups.restoreBackup(
    contents,
    operation as RestoreMode,
    reportProgress
  )
}

const initialRssBytes = process.memoryUsage.rss()
const startMs = getCpuMs()
let commitStartMs: number | undefined
let previousTickMs = startMs
let longestBlockMs = 0

const timer = setInterval(() => {
  longestBlockMs = Math.max(longestBlockMs, getCpuMs() - previousTickMs)
  previousTickMs = getCpuMs()
}, 1)
await runOperation(
  createProgressReporter(new AbortController().signal, ({ phase }) => {
    if (phase !== 'committing') return
    // On a phone, the transaction runs on the database's thread.
    clearInterval(timer)
    commitStartMs = getCpuMs()
  })
)
clearInterval(timer)
const endMs = getCpuMs()
const peakRssBytes = process.resourceUsage().maxRSS * 1024

console.log(
  JSON.stringify({
    fileMb: roundValue((await stat(backupPath)).size / 1e6, 1),
    cpuMs: Math.round(endMs - startMs),
    commitMs: Math.round(endMs - (commitStartMs ?? endMs)),
    longestBlockMs: Math.round(longestBlockMs),
    addedMemoryMb: Math.round((peakRssBytes - initialRssBytes) / 1e6),
  })
)
