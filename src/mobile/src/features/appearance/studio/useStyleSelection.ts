import type { Appearance } from '@orbquill/contracts/appearance'
import { useMemo, useState } from 'react'
import { useStore } from 'zustand'
import { useIsEntitled } from '@/features/subscription/hooks/useIsEntitled'
import { useRequireEntitlement } from '@/features/subscription/hooks/useRequireEntitlement'
import { useRuntime } from '@/runtime/RuntimeContext'
import { getAvailableAppearance, isFreeStyle } from '../getAvailableAppearance'

interface StyleSelection {
  /** The saved appearance, with the locked style that is being previewed. */
  appearance: Appearance
  isLocked: boolean
  /** Saves an available style, and only previews a locked one. */
  selectStyle(style: Appearance['style']): void
  unlockStyle(): void
}

export function useStyleSelection(): StyleSelection {
  const { appearanceStore } = useRuntime()
  const savedAppearance = useStore(appearanceStore)
  const isEntitled = useIsEntitled()
  const requireEntitlement = useRequireEntitlement()
  const [selectedStyle, setSelectedStyle] = useState<
    Appearance['style'] | null
  >(null)
  const lockedStyle =
    selectedStyle && !isEntitled && !isFreeStyle(selectedStyle)
      ? selectedStyle
      : null
  const appearance = useMemo(
    () =>
      lockedStyle
        ? { ...savedAppearance, style: lockedStyle }
        : getAvailableAppearance(savedAppearance, isEntitled),
    [savedAppearance, lockedStyle, isEntitled]
  )

  return {
    appearance,
    isLocked: lockedStyle !== null,
    selectStyle(style) {
      setSelectedStyle(style)
      if (isEntitled || isFreeStyle(style)) appearanceStore.setState({ style })
    },
    unlockStyle: () =>
      requireEntitlement('designs', () =>
        appearanceStore.setState({ style: appearance.style })
      ),
  }
}
