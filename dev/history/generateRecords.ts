import type { Dictation } from '@/features/dictation/dictationSchema'
import type { Meeting } from '@/features/meetings/meetingSchema'
import { createDictation } from '../../src/mobile/test/dictation/createDictation'
import { createMeeting } from '../../src/mobile/test/meetings/createMeeting'

export const END_DATE = new Date('2027-01-31T20:00:00Z')
export const COMMON_APP = 'Messages'
export const RARE_APP = 'Bank'
/** Ends every transcript, where it is the most work to find an excerpt. */
export const CLOSING_WORD = 'adjourned'

const HISTORY_DURATION_MS = 2 * 365 * 24 * 3_600_000
const DICTATIONS_PER_MEETING = 250
const VOCABULARY_SIZE = 30_000
const COMMON_WORDS =
  'the to and a i you of that it in is for we this on with have be at they there can will then'.split(
    ' '
  )
const LETTERS = 'tasoiwcbphfmderlngu'
const SOURCE_APPS = [COMMON_APP, COMMON_APP, 'Mail', 'Notes', null]
const CHINESE_TEXT = '我们明天下午在北京的办公室开会，请把新的报告带来。'

let randomState = 1

/** The Park-Miller generator, so that every run measures the same records. */
function getRandomFraction(): number {
  randomState = (randomState * 48_271) % 2_147_483_647
  return randomState / 2_147_483_647
}

/** Frequencies follow Zipf's law. Past the common words, a word spells a multiple of its rank. */
function generateWord(): string {
  const rank = Math.floor(VOCABULARY_SIZE ** getRandomFraction()) - 1
  return (
    COMMON_WORDS.at(rank) ??
    Array.from(
      (rank * 7_919).toString(LETTERS.length),
      (digit) => LETTERS[parseInt(digit, LETTERS.length)]
    )
      .reverse()
      .join('')
  )
}

function generateSentence(wordCount: number): string {
  return `${Array.from({ length: wordCount }, generateWord).join(' ')}.`
}

function generateTimestamp(): string {
  return new Date(
    END_DATE.getTime() - getRandomFraction() * HISTORY_DURATION_MS
  ).toISOString()
}

function generateDictation(index: number): Dictation {
  const wordCount = 5 + Math.floor(getRandomFraction() * 40)
  return createDictation({
    text: index % 20 === 0 ? CHINESE_TEXT : generateSentence(wordCount),
    wordCount,
    createdAt: generateTimestamp(),
    sourceApp:
      index % 4_999 === 1 ? RARE_APP : SOURCE_APPS[index % SOURCE_APPS.length],
    status: index < 5 ? 'unfinished' : 'done',
  })
}

/** One hour of speech: 9,000 words. */
function generateMeeting(): Meeting {
  const texts = [
    ...Array.from({ length: 180 }, () => generateSentence(50)),
    CLOSING_WORD,
  ]
  return createMeeting({
    startedAt: generateTimestamp(),
    summary: generateSentence(80),
    segments: texts.map((text, index) => ({
      text,
      startSec: index * 20,
      endSec: (index + 1) * 20,
    })),
  })
}

/** The dates are in random order, as after merging backups. */
export function generateRecords(dictationCount: number): {
  dictations: Dictation[]
  meetings: Meeting[]
} {
  return {
    dictations: Array.from({ length: dictationCount }, (_, index) =>
      generateDictation(index)
    ),
    meetings: Array.from(
      { length: dictationCount / DICTATIONS_PER_MEETING },
      generateMeeting
    ),
  }
}
