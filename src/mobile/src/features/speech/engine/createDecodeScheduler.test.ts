import { afterEach, beforeEach, expect, it, vi } from 'vitest'
import type { Device } from '@/services/Device'
import { waitForDelay } from '@/utils/timers'
import {
  createSentences,
  createSpeechFixture,
} from '../../../../test/speech/createSpeechFixture'
import {
  decodeSpeech,
  encodeSpeech,
} from '../../../../test/speech/encodedSpeech'

const SENTENCES = createSentences(50)
const DECODE_CPU_SECONDS = 6

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

async function dictateOnSlowPhone(
  platform: Device['platform'],
  state: 'foreground' | 'background'
) {
  const decodeTimesMs: number[] = []
  const { transcriber, lifecycle, dictateSamples } = createSpeechFixture({
    platform,
    getProcessCpuSeconds: async () => decodeTimesMs.length * DECODE_CPU_SECONDS,
  })
  lifecycle.setForeground(state === 'foreground')
  transcriber.transcript = async (samples) => {
    await waitForDelay(1_500)
    decodeTimesMs.push(Date.now())
    return decodeSpeech(samples)
  }

  const { text } = await dictateSamples(
    encodeSpeech(...SENTENCES.flatMap((sentence) => [sentence, 0.5]))
  )

  const decodesPerMinute = decodeTimesMs.map(
    (startMs) =>
      decodeTimesMs.filter(
        (timeMs) => timeMs >= startMs && timeMs < startMs + 60_000
      ).length
  )
  return {
    text,
    peakCpuSeconds: Math.max(...decodesPerMinute) * DECODE_CPU_SECONDS,
  }
}

it('stays under 40 CPU-seconds in any 60 s in the iOS background', async () => {
  const { peakCpuSeconds } = await dictateOnSlowPhone('ios', 'background')

  expect(peakCpuSeconds).toBeLessThan(40)
})

it('loses no word while it waits for the CPU budget', async () => {
  const { text } = await dictateOnSlowPhone('ios', 'background')

  expect(text).toBe(SENTENCES.join(' '))
})

it.each([
  ['ios', 'foreground'],
  ['android', 'background'],
] as const)(
  'applies no CPU budget on %s in the %s',
  async (platform, state) => {
    const { peakCpuSeconds } = await dictateOnSlowPhone(platform, state)

    expect(peakCpuSeconds).toBeGreaterThan(40)
  }
)
