import { randomUUID } from 'node:crypto'
import type { Dictation } from '@/features/dictation/dictationSchema'

export function createDictation(overrides: Partial<Dictation> = {}): Dictation {
  return {
    id: randomUUID(),
    text: 'Buy oat milk.',
    createdAt: '2027-01-06T09:32:00.000Z',
    updatedAt: '2027-01-06T09:32:00.000Z',
    durationSec: 2,
    modelId: 'micro',
    language: 'en',
    sourceApp: null,
    status: 'done',
    audioPath: null,
    placeId: null,
    lat: null,
    lon: null,
    wordCount: 3,
    isSaved: true,
    ...overrides,
  }
}
