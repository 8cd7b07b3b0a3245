import { formatTranscript } from '@/features/formatting/formatTranscript'
import type {
  FormattingOptions,
  FormattingSettings,
} from '@/features/formatting/formatTranscript'
import type { SelectedModel } from '@/features/models/types'
import { extractNotes } from '@/features/notes/extractNotes'
import { mapInBatches } from '@/features/notes/mapInBatches'
import { ModelLoadError } from '@/features/speech/types'
import type { Transcript, TranscriptSegment } from '@/features/speech/types'
import { EMPTY_NOTES } from '../meetingSchema'
import type { MeetingNotes } from '../meetingSchema'
import type { Job, JobResult } from '../storage/createJobRepository'
import { alignToSentences } from './alignToSentences'
import { ProcessingError } from './ProcessingError'
import { transcribeMeeting } from './transcribeMeeting'
import type { JobRun, ProcessorDependencies } from './types'

/** In a conversation, "period" and "new line" are ordinary words. */
const MEETING_FORMATTING: FormattingSettings = {
  spokenPunctuation: false,
  spokenLineBreaks: false,
  fillerRemoval: true,
}

/** Formatting hours of text in one task would freeze the screen. */
const FORMATTING_BATCH_SIZE = 10

async function formatSegments(
  segments: TranscriptSegment[],
  options: FormattingOptions
): Promise<TranscriptSegment[]> {
  const formattedSegments = await mapInBatches(
    segments,
    (segment) => ({
      ...segment,
      text: formatTranscript(segment.text, options),
    }),
    FORMATTING_BATCH_SIZE
  )
  return formattedSegments.filter(({ text }) => text !== '')
}

async function createNotes(
  sentences: TranscriptSegment[],
  language: string
): Promise<MeetingNotes> {
  const notes = await extractNotes({ sentences, language })
  const actionItems = notes.actionItems.map((item) => ({
    ...item,
    done: false,
  }))
  return { ...EMPTY_NOTES, ...notes, actionItems }
}

/** Uses the active model when the job names none, or one that is no longer usable. */
async function transcribeWithJobModel(
  dependencies: ProcessorDependencies,
  job: Job,
  run: JobRun
): Promise<Omit<Transcript, 'text'>> {
  const { jobRepository, modelLibrary } = dependencies
  const findUsableModel = (id: string | null): SelectedModel | undefined =>
    modelLibrary.listUsableModels().find(({ modelId }) => modelId === id)
  const model = findUsableModel(job.modelId) ?? modelLibrary.getActiveModel()
  if (!model) throw new ProcessingError('noModel')
  try {
    return await transcribeMeeting(dependencies, job, model, run)
  } catch (error) {
    if (!(error instanceof ModelLoadError)) throw error
    if (await modelLibrary.removeIfCorrupt(model.modelId))
      throw new ProcessingError('modelCorrupt')
    if (findUsableModel(model.modelId)) throw error

    // The model was deleted during the job. Another continues from the last checkpoint.
    const jobs = await jobRepository.listJobs()
    const storedJob = jobs.find(({ meetingId }) => meetingId === job.meetingId)
    if (!storedJob) throw error
    return transcribeWithJobModel(dependencies, storedJob, run)
  }
}

/** Computes the job's result without changing the meeting. */
export async function runJob(
  dependencies: ProcessorDependencies,
  job: Job,
  run: JobRun
): Promise<JobResult> {
  const transcript = await transcribeWithJobModel(dependencies, job, run)
  const { language } = transcript
  run.reportProgress({ phase: 'summarizing', fraction: 1 })
  const segments = await formatSegments(alignToSentences(transcript.segments), {
    ...MEETING_FORMATTING,
    language,
    terms: await dependencies.getTerms(),
  })
  const notes = job.shouldReplaceNotes
    ? await createNotes(segments, language)
    : null
  return { language, segments, notes }
}
