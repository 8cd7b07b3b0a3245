import { randomUUID } from 'node:crypto'
import type { Meeting } from '@/features/meetings/meetingSchema'

export function createMeeting(overrides: Partial<Meeting> = {}): Meeting {
  return {
    id: randomUUID(),
    title: 'Launch planning',
    startedAt: '2027-01-06T14:00:00.000Z',
    updatedAt: '2027-01-06T14:45:00.000Z',
    durationSec: 2520,
    consentConfirmed: true,
    language: 'en',
    status: 'ready',
    placeId: null,
    audioPath: null,
    segments: [
      {
        text: 'The samples arrived. We will launch in March.',
        startSec: 0,
        endSec: 6,
      },
      {
        text: 'Ana will send the quote by Friday.',
        startSec: 760,
        endSec: 764,
      },
    ],
    summary: 'The team planned the launch.',
    keyPoints: [{ text: 'The samples arrived.', startSec: 0 }],
    decisions: [{ text: 'We will launch in March.', startSec: 3 }],
    actionItems: [
      {
        text: 'Ana will send the quote by Friday.',
        startSec: 760,
        done: false,
      },
    ],
    openQuestions: [],
    refined: false,
    originalSummary: '',
    ...overrides,
  }
}
