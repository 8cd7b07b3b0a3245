import * as z from 'zod/mini'
import type { EngineContext } from '../engine/types'
import { parseJson } from '../utils/parseJson'

const STORAGE_KEY = 'closed-requests'
/** The app holds one response at a time, so this only has to outlast delayed reads. */
const MAX_ID_COUNT = 16

/** The requests that were canceled or whose result was taken. They survive a restart. */
export interface ClosedRequests {
  getIds(): string[]
  add(requestId: string): void
}

export function createClosedRequests({
  startEvent,
  emitEffect,
}: EngineContext): ClosedRequests {
  let ids =
    parseJson(z.array(z.string()), startEvent.storage[STORAGE_KEY]) ?? []
  return {
    getIds: () => ids,
    add(requestId) {
      ids = [...ids, requestId].slice(-MAX_ID_COUNT)
      emitEffect({
        type: 'persist',
        key: STORAGE_KEY,
        content: JSON.stringify(ids),
      })
    },
  }
}
