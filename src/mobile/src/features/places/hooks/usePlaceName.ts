import { usePlaces } from './usePlaces'

export function usePlaceName(placeId: string | null): string | null {
  const { data: places } = usePlaces({ isEnabled: placeId !== null })
  return places?.find(({ id }) => id === placeId)?.name ?? null
}
