import type { ResourceReader } from '@orbquill/keyboard'

const resourceUrls = import.meta.glob<string>(
  '../../../keyboard/resources/*.{lexicon,emoji}',
  {
    query: '?url',
    import: 'default',
    eager: true,
  }
)

/** The engine reads synchronously, so every resource is fetched first. */
export async function fetchKeyboardResources(): Promise<ResourceReader> {
  const entries = await Promise.all(
    Object.entries(resourceUrls).map(async ([path, url]) => {
      const response = await fetch(url)
      if (!response.ok)
        throw new Error(`GET ${url} returned ${response.status}`)
      return [
        path.split('/').pop(),
        new Uint8Array(await response.arrayBuffer()),
      ] as const
    })
  )
  const resources = new Map(entries)
  return (name) => resources.get(name) ?? null
}
