import { useMutation } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { useRuntime } from '@/runtime/RuntimeContext'
import type { CenterResult } from '../createPlaces'

export interface CenterRequest {
  result: CenterResult | undefined
  isPending: boolean
  /** Only the system settings can allow location now. */
  isDenied: boolean
  startRequest(): void
  /** Forgets the result, and ignores one that is pending. */
  clearRequest(): void
}

export function useCenterRequest(): CenterRequest {
  const { places, services } = useRuntime()
  const [isDenied, setIsDenied] = useState(false)
  const { data, isPending, mutate, reset } = useMutation({
    mutationFn: places.requestCenter,
    // Android reveals a blocked permission only in the answer to a request.
    onSuccess: ({ status }) => setIsDenied(status === 'denied'),
    // Coordinates that are not saved leave memory with the screen.
    gcTime: 0,
  })

  useEffect(() => {
    function refreshPermission(): void {
      services.permissions.getStatus('location').then((status) => {
        if (status !== 'requestable') setIsDenied(status === 'blocked')
      }, services.errorReporter.reportError)
    }
    refreshPermission()
    return services.lifecycle.subscribeToForeground(refreshPermission)
  }, [services])

  return {
    result: data,
    isPending,
    isDenied,
    startRequest: mutate,
    clearRequest: reset,
  }
}
