import { readFile } from 'node:fs/promises'
import wavefile from 'wavefile'
import { SAMPLE_RATE } from '@/services/Microphone'

interface WavFormat {
  sampleRate: number
  numChannels: number
}

function decodeWav(bytes: Uint8Array): Int16Array {
  const wav = new wavefile.WaveFile(bytes)
  const { sampleRate, numChannels } = wav.fmt as WavFormat
  if (sampleRate !== SAMPLE_RATE) {
    throw new Error(`sample rate is ${sampleRate} Hz; expected ${SAMPLE_RATE}`)
  }
  if (numChannels !== 1) {
    throw new Error(`channel count is ${numChannels}; expected 1`)
  }
  if (wav.bitDepth !== '16') {
    throw new Error(`bit depth is ${wav.bitDepth}; expected 16-bit PCM`)
  }
  const samples = new Int16Array(wav.getSamples(true))
  if (samples.length === 0) throw new Error('data chunk is empty')
  return samples
}

export async function readWavSamples(path: string): Promise<Int16Array> {
  try {
    return decodeWav(await readFile(path))
  } catch (cause) {
    throw new Error(`cannot read ${path} as WAV: ${(cause as Error).message}`, {
      cause,
    })
  }
}
