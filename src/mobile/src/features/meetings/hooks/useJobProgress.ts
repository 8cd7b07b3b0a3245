import { useStore } from 'zustand'
import { useRuntime } from '@/runtime/RuntimeContext'
import type { JobProgress } from '../processing/types'

/** Undefined when the meeting has no unfinished work. */
export function useJobProgress(meetingId: string): JobProgress | undefined {
  return useStore(useRuntime().meetings.processor.store, ({ progressById }) =>
    progressById.get(meetingId)
  )
}
