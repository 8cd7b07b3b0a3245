import { Readable } from 'node:stream'
import { expect, it } from 'vitest'
import { z } from 'zod'
import { replayLines } from './replayLines'

function collectResults(lines: string[]) {
  return Readable.from(
    replayLines(lines, z.object({ text: z.string() }).parse)
  ).toArray()
}

it('ignores a byte order mark and blank lines', async () => {
  expect(await collectResults(['\uFEFF{"text":"a"}', ' ', ''])).toEqual([
    { output: { text: 'a' } },
  ])
})

it('continues after a line that is not JSON', async () => {
  expect(await collectResults(['{', '{"text":"b"}'])).toEqual([
    { error: expect.stringMatching(/^line 1: .*JSON/) },
    { output: { text: 'b' } },
  ])
})

it('names the field that is invalid', async () => {
  expect(await collectResults(['{"text":1}'])).toEqual([
    { error: expect.stringContaining('at text') },
  ])
})
