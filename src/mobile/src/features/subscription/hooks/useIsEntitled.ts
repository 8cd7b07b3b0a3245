import { useStore } from 'zustand'
import { useRuntime } from '@/runtime/RuntimeContext'

export function useIsEntitled(): boolean {
  return useStore(useRuntime().accessStore, (access) => access.isEntitled)
}
