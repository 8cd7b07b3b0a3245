import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import * as z from 'zod'
import { timedTextSchema } from './replayNotes'

const meetingSchema = z.object({
  series: z.string(),
  language: z.string(),
  reference: z.object({ abstract: z.array(z.object({ text: z.string() })) }),
  sentences: z.array(
    timedTextSchema.extend({
      labels: z.object({
        decision: z.boolean(),
        actionItem: z.boolean(),
        extractiveSummary: z.boolean(),
      }),
    })
  ),
})

export type LabelledMeeting = z.infer<typeof meetingSchema>
export type Label = keyof LabelledMeeting['sentences'][number]['labels']

/** Reads one meeting from each JSON file in `directory`. */
export function readMeetings(directory: string): LabelledMeeting[] {
  const fileNames = readdirSync(directory)
    .filter((name) => name.endsWith('.json'))
    .sort()
  if (fileNames.length === 0)
    throw new Error(`no meeting JSON files in ${directory}`)
  return fileNames.map((fileName) => {
    const text = new TextDecoder().decode(
      readFileSync(join(directory, fileName))
    )
    const result = meetingSchema.safeParse(JSON.parse(text))
    if (!result.success)
      throw new Error(
        `invalid meeting ${fileName}: ${z.prettifyError(result.error)}`
      )
    return result.data
  })
}

export function getAbstract({ reference }: LabelledMeeting): string {
  return reference.abstract.map(({ text }) => text).join(' ')
}

/** The `startSec` of each sentence that has `label`. */
export function listLabelledTimes(
  { sentences }: LabelledMeeting,
  label: Label
): number[] {
  return sentences
    .filter(({ labels }) => labels[label])
    .map(({ startSec }) => startSec)
}
