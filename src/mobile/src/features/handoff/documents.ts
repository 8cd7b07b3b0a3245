import { parseJson } from '@orbquill/keyboard/utils/parseJson'
import type * as z from 'zod/mini'
import type { AppServices } from '@/services/AppServices'
import type { SharedContainer } from '@/services/SharedContainer'
import { createSerialQueue } from '@/utils/createSerialQueue'

/** How long a tap in the keyboard, the control or a share sheet stays valid. It covers a cold start. */
export const USER_ACTION_TIMEOUT_MS = 30_000

/** Null deletes the document. Resolves with whether the container changed, and never rejects. */
export type DocumentPublisher<Document> = (
  document: Document | null
) => Promise<boolean>

/** Null when the document is absent or malformed. */
export async function readDocument<Document>(
  sharedContainer: SharedContainer,
  name: string,
  schema: z.ZodMiniType<Document>
): Promise<Document | null> {
  return parseJson(schema, await sharedContainer.readDocument(name))
}

/** Writes only changes. While a write is in flight, only the newest document is kept. */
export function createDocumentPublisher<Document>(
  {
    sharedContainer,
    errorReporter,
  }: Pick<AppServices, 'sharedContainer' | 'errorReporter'>,
  name: string
): DocumentPublisher<Document> {
  const enqueue = createSerialQueue()
  let newestContent: string | null = null
  let storedContent: string | null | undefined
  let isFailing = false

  async function writeNewestContent(): Promise<boolean> {
    if (storedContent === undefined) {
      // An unreadable document is replaced like any other outdated one.
      storedContent = await sharedContainer.readDocument(name).catch(() => '')
    }
    const content = newestContent
    if (content === storedContent) return false
    await (content === null
      ? sharedContainer.deleteDocument(name)
      : sharedContainer.writeDocument(name, content))
    storedContent = content
    isFailing = false
    return true
  }

  return (document) => {
    newestContent = document === null ? null : JSON.stringify(document)
    return enqueue(writeNewestContent).catch((error) => {
      // On a full disk every heartbeat fails.
      if (!isFailing) errorReporter.reportError(error)
      isFailing = true
      return false
    })
  }
}
