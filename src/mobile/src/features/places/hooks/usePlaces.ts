import { useQuery } from '@tanstack/react-query'
import type { UseQueryResult } from '@tanstack/react-query'
import { RECORDS_QUERY_KEY } from '@/api/createQueryClient'
import { useRuntime } from '@/runtime/RuntimeContext'
import type { Place } from '../placeSchema'

export function usePlaces({ isEnabled = true } = {}): UseQueryResult<Place[]> {
  const { repository } = useRuntime().places
  return useQuery({
    queryKey: [RECORDS_QUERY_KEY, 'places'],
    queryFn: repository.listPlaces,
    enabled: isEnabled,
    // Every write invalidates it, so a list row that mounts need not read it again.
    staleTime: Infinity,
  })
}
