import { catalogSchema } from '@orbquill/contracts/catalog'
import type { SpeechModel } from '@orbquill/contracts/catalog'
import type { AxiosInstance } from 'axios'

export class MalformedCatalogError extends Error {
  override name = 'MalformedCatalogError'
}

export async function fetchCatalog(
  httpClient: AxiosInstance
): Promise<SpeechModel[]> {
  const response = await httpClient.get<unknown>('/catalog')
  const result = catalogSchema.safeParse(response.data)
  if (result.success) return result.data.models
  const path = ['catalog', ...result.error.issues[0].path].join('.')
  throw new MalformedCatalogError(`invalid value at ${path}`)
}
