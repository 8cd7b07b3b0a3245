import { monitorEventLoopDelay } from 'node:perf_hooks'
import { setTimeout } from 'node:timers/promises'
import { extractNotes } from '@/features/notes/extractNotes'
import type { NotesInput, TimedText } from '@/features/notes/types'
import { getCpuMs } from '../benchmark/cpuTime'
import { computeMedian } from '../benchmark/statistics'
import { readMeetings, type LabelledMeeting } from './readMeetings'

const DURATIONS_MINUTES = [10, 60, 180]
const RUN_COUNT = 5
const MONITOR_MARGIN_MS = 5

/** Plays `meetings` one after another, in a loop, for `durationSec`. */
function concatenateMeetings(
  meetings: LabelledMeeting[],
  durationSec: number
): NotesInput {
  const sentences: TimedText[] = []
  for (let index = 0, offsetSec = 0; offsetSec < durationSec; index++) {
    for (const { text, startSec, endSec } of meetings[index % meetings.length]
      .sentences) {
      sentences.push({
        text,
        startSec: offsetSec + startSec,
        endSec: offsetSec + endSec,
      })
    }
    offsetSec = sentences[sentences.length - 1].endSec
  }
  return {
    sentences: sentences.filter(({ startSec }) => startSec < durationSec),
    language: meetings[0].language,
  }
}

async function measureRun(
  input: NotesInput
): Promise<{ cpuMs: number; longestBlockMs: number }> {
  const eventLoopDelay = monitorEventLoopDelay({ resolution: 1 })
  eventLoopDelay.enable()
  // The monitor records the time between two of its own timers.
  await setTimeout(MONITOR_MARGIN_MS)
  const startMs = getCpuMs()
  await extractNotes(input)
  const cpuMs = getCpuMs() - startMs
  await setTimeout(MONITOR_MARGIN_MS)
  eventLoopDelay.disable()
  return {
    cpuMs,
    longestBlockMs: eventLoopDelay.max / 1e6,
  }
}

const meetings = readMeetings(process.argv[2])
const rows = []
for (const durationMinutes of DURATIONS_MINUTES) {
  const input = concatenateMeetings(meetings, 60 * durationMinutes)
  const runs = []
  for (let runIndex = 0; runIndex < RUN_COUNT; runIndex++)
    runs.push(await measureRun(input))
  rows.push({
    durationMinutes,
    sentenceCount: input.sentences.length,
    cpuMs: Math.round(computeMedian(runs.map(({ cpuMs }) => cpuMs))),
    longestBlockMs: Math.round(
      computeMedian(runs.map(({ longestBlockMs }) => longestBlockMs))
    ),
  })
}
console.table(rows)
