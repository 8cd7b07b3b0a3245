import { createInterface } from 'node:readline'
import { exitWithUsage } from '../exitWithUsage'
import { replayLines } from './replayLines'
import type { ReplayFunction } from './replayLines'

// Imported on demand, so that a mode loads no other mode's engine.
const MODES = new Map<string, () => Promise<ReplayFunction>>([
  [
    'keyboard',
    async () => (await import('../keyboard/replayKeyboard')).replayKeyboard,
  ],
  [
    'format',
    async () => (await import('../formatting/replayFormat')).replayFormat,
  ],
  ['speech', async () => (await import('../speech/replaySpeech')).replaySpeech],
  ['notes', async () => (await import('../notes/replayNotes')).replayNotes],
  [
    'translate',
    async () =>
      (await import('../translation/replayTranslate')).replayTranslate,
  ],
])

const loadMode = MODES.get(process.argv[2])
if (loadMode === undefined) {
  exitWithUsage(
    `npm run -s replay -- ${[...MODES.keys()].join('|')} < input.jsonl`
  )
}

const replay = await loadMode()
const lines = createInterface({ input: process.stdin, crlfDelay: Infinity })
for await (const result of replayLines(lines, replay)) {
  if ('error' in result) {
    console.error(result.error)
    process.exitCode = 1
  }
  console.log(JSON.stringify('error' in result ? result : result.output))
}
