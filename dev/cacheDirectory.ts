import { fileURLToPath } from 'node:url'

/** Downloads, compiled tools and preview data. Deleting it loses nothing. */
export const CACHE_DIRECTORY = fileURLToPath(
  new URL('../.cache', import.meta.url)
)
