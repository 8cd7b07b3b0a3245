import { useQuery } from '@tanstack/react-query'
import { useIsScreenVisible } from '@/navigation/useIsScreenVisible'
import { useServices } from '@/runtime/RuntimeContext'
import type { SystemKeyboardStatus } from '@/services/SystemKeyboard'

/** Android's keyboard picker opens over the app, and nothing reports the choice. */
const POLL_INTERVAL_MS = 1_000

/** Undefined until the first answer. It is read again whenever the screen returns to view. */
export function useKeyboardStatus(): SystemKeyboardStatus | undefined {
  const { systemKeyboard } = useServices()
  const isVisible = useIsScreenVisible()
  return useQuery({
    queryKey: ['systemKeyboard'],
    queryFn: () => systemKeyboard.getStatus(),
    enabled: isVisible,
    staleTime: 0,
    refetchInterval: ({ state }) => !state.data?.isSelected && POLL_INTERVAL_MS,
  }).data
}
