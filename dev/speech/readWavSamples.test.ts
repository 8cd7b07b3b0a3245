import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { expect, it, onTestFinished } from 'vitest'
import wavefile from 'wavefile'
import { readWavSamples } from './readWavSamples'

const SAMPLES = [1, -2, 3, -4]
const DATA_SIZE_OFFSET = 40

function createWav({
  channelCount = 1,
  sampleRate = 16_000,
  bitDepth = '16',
} = {}) {
  const wav = new wavefile.WaveFile()
  wav.fromScratch(channelCount, sampleRate, bitDepth, SAMPLES)
  return wav
}

async function readBytesAsWav(bytes: Uint8Array) {
  const directory = await mkdtemp(join(tmpdir(), 'orbquill-wav-'))
  onTestFinished(() => rm(directory, { recursive: true }))
  const path = join(directory, 'clip.wav')
  await writeFile(path, bytes)
  return [...(await readWavSamples(path))]
}

it('ignores a metadata chunk', async () => {
  const wav = createWav()
  wav.setTag('ISFT', 'An audio editor')

  expect(await readBytesAsWav(wav.toBuffer())).toEqual(SAMPLES)
})

it('reads a streamed file, whose header states the maximum size', async () => {
  const bytes = createWav()
    .toBuffer()
    .fill(0xff, DATA_SIZE_OFFSET, DATA_SIZE_OFFSET + 4)

  expect(await readBytesAsWav(bytes)).toEqual(SAMPLES)
})

it('rejects a file whose header was never completed', async () => {
  const bytes = createWav()
    .toBuffer()
    .fill(0, DATA_SIZE_OFFSET, DATA_SIZE_OFFSET + 4)

  await expect(readBytesAsWav(bytes)).rejects.toThrow('data chunk is empty')
})

it.each([
  [{ sampleRate: 44_100 }, 'sample rate is 44100 Hz'],
  [{ channelCount: 2 }, 'channel count is 2'],
  [{ bitDepth: '24' }, 'bit depth is 24'],
])('names the cause for %o', async (format, expectedMessage) => {
  await expect(readBytesAsWav(createWav(format).toBuffer())).rejects.toThrow(
    expectedMessage
  )
})

it('names a file that is not WAV', async () => {
  await expect(
    readBytesAsWav(Buffer.from('ID3 not a WAV file'))
  ).rejects.toThrow(/cannot read .*clip.wav as WAV/)
})
