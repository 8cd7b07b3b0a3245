import { isRecent } from '@orbquill/contracts/handoff'
import { sharedTextDocumentSchema } from '@orbquill/contracts/sharedText'
import {
  readDocument,
  USER_ACTION_TIMEOUT_MS,
} from '@/features/handoff/documents'
import type { SharedContainer } from '@/services/SharedContainer'

const DOCUMENT_NAME = 'shared-text'

async function readRecentText(
  sharedContainer: SharedContainer
): Promise<string | undefined> {
  const document = await readDocument(
    sharedContainer,
    DOCUMENT_NAME,
    sharedTextDocumentSchema
  )
  return document &&
    isRecent(document.createdAt, Date.now(), USER_ACTION_TIMEOUT_MS)
    ? document.text
    : undefined
}

/** Returns the text that was just shared for translation, and erases it from the container. */
export async function consumeSharedText(
  sharedContainer: SharedContainer
): Promise<string | undefined> {
  const text = await readRecentText(sharedContainer)
  await sharedContainer.deleteDocument(DOCUMENT_NAME)
  return text
}

/** Text stays behind when the system refuses to open the app for it. */
export async function deleteExpiredSharedText(
  sharedContainer: SharedContainer
): Promise<void> {
  if ((await readRecentText(sharedContainer)) === undefined) {
    await sharedContainer.deleteDocument(DOCUMENT_NAME)
  }
}
