import type {
  RecognitionOptions,
  SampleRange,
  Transcriber,
} from '@/services/Transcriber'

interface FakeTranscriberScript {
  /** The text of each decoded segment. A function may throw or stay pending. */
  transcript:
    | string
    | ((
        samples: Int16Array,
        options: RecognitionOptions
      ) => string | Promise<string>)
  /** What `auto` resolves to. */
  detectedLanguage: string | null
  /** False makes every sound a noise that only resembles speech. */
  isSpeechClear: boolean
  /** Runs as a recognizer loads. It may throw or stay pending. */
  onLoad(path: string): void | Promise<void>
}

export interface FakeTranscriber extends Transcriber, FakeTranscriberScript {
  /** Every call to a recognizer, in order. */
  requests: (RecognitionOptions & { samples: Int16Array; path: string })[]
  /** The recognizers that are in memory now. */
  loadedPaths: string[]
}

function findNonZeroRanges(samples: Int16Array) {
  const ranges: SampleRange[] = []
  for (let index = 0; index < samples.length; index++) {
    if (samples[index] === 0) continue
    const zeroIndex = samples.indexOf(0, index)
    const endSample = zeroIndex === -1 ? samples.length : zeroIndex
    ranges.push({ startSample: index, endSample })
    index = endSample
  }
  return ranges
}

/** Non-zero samples are speech and zeros are silence. The script can be reassigned during a test. */
export function createFakeTranscriber(
  overrides: Partial<FakeTranscriberScript> = {}
) {
  const transcriber: FakeTranscriber = {
    transcript: 'Hello world.',
    detectedLanguage: 'en',
    isSpeechClear: true,
    onLoad() {},
    ...overrides,
    requests: [],
    loadedPaths: [],

    async loadRecognizer(path) {
      const { requests, loadedPaths } = transcriber
      await transcriber.onLoad(path)
      loadedPaths.push(path)
      return {
        async transcribe(samples, options) {
          const { transcript, detectedLanguage } = transcriber
          requests.push({ ...options, samples, path })
          return {
            text:
              typeof transcript === 'string'
                ? transcript
                : await transcript(samples, options),
            language:
              options.language === 'auto' ? detectedLanguage : options.language,
          }
        },
        async release() {
          loadedPaths.splice(loadedPaths.indexOf(path), 1)
        },
      }
    },

    async loadVoiceDetector() {
      return {
        detectSpeech: async (samples) => findNonZeroRanges(samples),
        hasClearSpeech: async () => transcriber.isSpeechClear,
        async release() {},
      }
    },
  }
  return transcriber
}
