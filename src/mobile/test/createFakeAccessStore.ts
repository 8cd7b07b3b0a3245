import { createStore } from 'zustand/vanilla'
import type { AccessState } from '@/features/subscription/types'

export function createFakeAccessStore({ isEntitled = false } = {}) {
  return createStore<AccessState>(() => ({ isEntitled }))
}
