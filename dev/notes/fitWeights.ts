import { writeFileSync } from 'node:fs'
import { extractNotes } from '@/features/notes/extractNotes'
import { findActionCandidate } from '@/features/notes/sections/actionItems'
import { findDecisionCandidate } from '@/features/notes/sections/decisions'
import { findKeyPointCandidate } from '@/features/notes/sections/keyPoints'
import type {
  CandidateFinder,
  SectionWeights,
} from '@/features/notes/sections/types'
import { analyzeTranscript } from '@/features/notes/transcript/analyzeTranscript'
import type { Sentence } from '@/features/notes/transcript/types'
import { exitWithUsage } from '../exitWithUsage'
import { evaluateNotes, type MeetingResult } from './evaluateNotes'
import { fitLogisticRegression, type Example } from './fitLogisticRegression'
import { countOverlap, listNgrams } from './metrics'
import {
  getAbstract,
  listLabelledTimes,
  readMeetings,
  type Label,
  type LabelledMeeting,
} from './readMeetings'

type SectionExamples = Record<keyof SectionWeights, Example[]>
type TargetFunction = (sentence: Sentence) => number

const FOLD_COUNT = 5
const WEIGHTS_URL = new URL(
  '../../src/mobile/src/features/notes/sections/weights.json',
  import.meta.url
)
/** Bigram matches are rare, so they count more. The extractive label favors whole statements. */
const KEY_POINT_TARGET_WEIGHTS = {
  unigrams: 0.15,
  bigrams: 2,
  extractive: 0.1,
}

function createLabelTarget(
  meeting: LabelledMeeting,
  label: Label
): TargetFunction {
  const times = new Set(listLabelledTimes(meeting, label))
  return ({ startSec }) => Number(times.has(startSec))
}

/** The share of a sentence's n-grams that the meeting's abstract holds. */
function createPrecisionTarget(
  meeting: LabelledMeeting,
  order: number
): TargetFunction {
  const abstractNgrams = listNgrams(getAbstract(meeting), order)
  return ({ text }) => {
    const { matchCount, actualCount } = countOverlap(
      listNgrams(text, order),
      abstractNgrams
    )
    return matchCount / Math.max(1, actualCount)
  }
}

function createKeyPointTarget(meeting: LabelledMeeting): TargetFunction {
  const getUnigramPrecision = createPrecisionTarget(meeting, 1)
  const getBigramPrecision = createPrecisionTarget(meeting, 2)
  const getExtractiveLabel = createLabelTarget(meeting, 'extractiveSummary')
  const { unigrams, bigrams, extractive } = KEY_POINT_TARGET_WEIGHTS
  return (sentence) =>
    Math.min(
      1,
      unigrams * getUnigramPrecision(sentence) +
        bigrams * getBigramPrecision(sentence) +
        extractive * getExtractiveLabel(sentence)
    )
}

async function collectExamples(
  meeting: LabelledMeeting
): Promise<SectionExamples> {
  const transcript = await analyzeTranscript(meeting)
  const listExamples = (
    findCandidate: CandidateFinder,
    getTarget: TargetFunction
  ): Example[] =>
    transcript.sentences.flatMap((sentence, index) => {
      const candidate = findCandidate(transcript, index)
      return candidate
        ? { features: candidate.features, target: getTarget(sentence) }
        : []
    })
  return {
    keyPoints: listExamples(
      findKeyPointCandidate,
      createKeyPointTarget(meeting)
    ),
    decisions: listExamples(
      findDecisionCandidate,
      createLabelTarget(meeting, 'decision')
    ),
    actionItems: listExamples(
      findActionCandidate,
      createLabelTarget(meeting, 'actionItem')
    ),
  }
}

function fitSectionWeights(examples: SectionExamples[]): SectionWeights {
  return {
    keyPoints: fitLogisticRegression(
      examples.flatMap(({ keyPoints }) => keyPoints)
    ),
    decisions: fitLogisticRegression(
      examples.flatMap(({ decisions }) => decisions)
    ),
    actionItems: fitLogisticRegression(
      examples.flatMap(({ actionItems }) => actionItems)
    ),
  }
}

/** The meetings of a series share their speakers, so a series stays in one fold. */
async function crossValidateWeights(
  meetings: LabelledMeeting[],
  examples: SectionExamples[]
): Promise<MeetingResult[]> {
  const seriesNames = [...new Set(meetings.map(({ series }) => series))]
  const folds = meetings.map(
    ({ series }) => seriesNames.indexOf(series) % FOLD_COUNT
  )
  const results: MeetingResult[] = []
  for (let foldIndex = 0; foldIndex < FOLD_COUNT; foldIndex++) {
    const trainingExamples = examples.filter(
      (_examples, index) => folds[index] !== foldIndex
    )
    const testMeetings = meetings.filter(
      (_meeting, index) => folds[index] === foldIndex
    )
    const weights = fitSectionWeights(trainingExamples)
    for (const meeting of testMeetings) {
      results.push({ meeting, notes: await extractNotes(meeting, weights) })
    }
  }
  return results
}

const [trainDirectory] = process.argv.slice(2)
if (trainDirectory === undefined)
  exitWithUsage('npx tsx dev/notes/fitWeights.ts TRAIN_DIRECTORY')

const meetings = readMeetings(trainDirectory)
const examples = await Promise.all(meetings.map(collectExamples))
console.table(evaluateNotes(await crossValidateWeights(meetings, examples)))
writeFileSync(
  WEIGHTS_URL,
  `${JSON.stringify(fitSectionWeights(examples), null, 2)}\n`
)
