import { createContext, useContext } from 'react'
import type { AppServices } from '@/services/AppServices'
import type { AppRuntime } from './AppRuntime'

export const RuntimeContext = createContext<AppRuntime | null>(null)

export function useRuntime(): AppRuntime {
  const runtime = useContext(RuntimeContext)
  if (runtime === null)
    throw new Error('useRuntime needs a RuntimeContext provider')
  return runtime
}

export function useServices(): AppServices {
  return useRuntime().services
}
