import { randomUUID } from 'node:crypto'
import type { Term } from '@/features/vocabulary/termSchema'

export function createTerm(overrides: Partial<Term> = {}): Term {
  return {
    id: randomUUID(),
    phrase: 'kwan',
    replacement: 'Quan',
    source: 'manual',
    createdAt: '2026-01-06T09:32:00.000Z',
    updatedAt: '2026-01-06T09:32:00.000Z',
    ...overrides,
  }
}
