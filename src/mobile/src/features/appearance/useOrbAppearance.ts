import type { Appearance } from '@orbquill/contracts/appearance'
import { useStore } from 'zustand'
import { useIsEntitled } from '@/features/subscription/hooks/useIsEntitled'
import { useRuntime } from '@/runtime/RuntimeContext'
import { getAvailableAppearance } from './getAvailableAppearance'

export function useOrbAppearance(): Appearance {
  return getAvailableAppearance(
    useStore(useRuntime().appearanceStore),
    useIsEntitled()
  )
}
