import { languagePackListSchema } from '@orbquill/contracts/languagePacks'
import type { LanguagePack } from '@orbquill/contracts/languagePacks'
import type { AxiosInstance } from 'axios'

export async function fetchLanguagePacks(
  httpClient: AxiosInstance
): Promise<LanguagePack[]> {
  const response = await httpClient.get<unknown>('/language-packs')
  return languagePackListSchema.parse(response.data).packs
}
