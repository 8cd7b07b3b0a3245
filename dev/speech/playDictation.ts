import { openRecordingFile } from '@/features/audio/openRecordingFile'
import type { RecordingFile } from '@/features/audio/openRecordingFile'
import {
  DEFAULT_FORMATTING_SETTINGS,
  formatTranscript,
} from '@/features/formatting/formatTranscript'
import { createSpeechPipeline } from '@/features/speech/createSpeechPipeline'
import type { SpeechPipeline, Transcript } from '@/features/speech/types'
import { createNodeFileStore } from '../../src/mobile/dev/node/createNodeFileStore'
import { createFakeDevice } from '../../src/mobile/test/createFakeDevice'
import { createFakeLifecycle } from '../../src/mobile/test/createFakeLifecycle'
import { runInTemporaryDirectory } from '../benchmark/runInTemporaryDirectory'
import { createNodeTranscriber } from './createNodeTranscriber'
import { prepareSpeechModel } from './prepareSpeechModel'

interface PlaybackOptions {
  modelId: string
  language: string
  /** What the microphone delivers. The dictation stops after the last buffer. */
  buffers: AsyncIterable<Int16Array> | Iterable<Int16Array>
}

export interface PlayedDictation {
  text: string
  stopToTextMs: number
}

function formatText({ text, language }: Transcript): string {
  return formatTranscript(text, {
    ...DEFAULT_FORMATTING_SETTINGS,
    language,
    terms: [],
  })
}

async function recordAndTranscribe(
  pipeline: SpeechPipeline,
  file: RecordingFile,
  { modelId, language, buffers }: PlaybackOptions
): Promise<PlayedDictation> {
  const model = { modelId, ...(await prepareSpeechModel(modelId)) }
  await pipeline.preloadModel(model)
  // The app formats each partial text for display, so that work is measured too.
  const transcription = pipeline.startTranscription({
    model,
    language,
    source: file,
    onProgress: formatText,
  })
  for await (const buffer of buffers) {
    await file.appendSamples(buffer)
    transcription.advance(file.getSampleCount())
  }

  const stoppedAtMs = performance.now()
  const text = formatText(await transcription.finish(file.getSampleCount()))
  return { text, stopToTextMs: performance.now() - stoppedAtMs }
}

/** Runs one dictation through the app's recording file, pipeline and formatter, on a freshly loaded model. */
export async function playDictation(
  options: PlaybackOptions
): Promise<PlayedDictation> {
  const lifecycle = createFakeLifecycle()
  const pipeline = createSpeechPipeline({
    transcriber: await createNodeTranscriber(),
    fileStore: { getAbsolutePath: (path) => path },
    device: createFakeDevice(),
    lifecycle,
  })
  try {
    return await runInTemporaryDirectory(async (directory) => {
      const fileStore = createNodeFileStore(directory)
      const file = await openRecordingFile(fileStore, 'dictation.pcm')
      return recordAndTranscribe(pipeline, file, options)
    })
  } finally {
    // Releases the model, whose idle timer would keep the process alive.
    lifecycle.emitMemoryWarning()
  }
}
