import type { FileStore } from '@/services/FileStore'
import type { ShareSheet } from '@/services/ShareSheet'

export interface FakeShareSheet extends ShareSheet {
  isDismissed: boolean
  sharedBytes: Buffer | null
}

export function createFakeShareSheet(fileStore: FileStore): FakeShareSheet {
  const shareSheet: FakeShareSheet = {
    isDismissed: false,
    sharedBytes: null,
    async shareText() {},
    async shareFile({ path }) {
      const byteCount = (await fileStore.getFileSize(path)) ?? 0
      shareSheet.sharedBytes = Buffer.from(
        await fileStore.readBytes(path, 0, byteCount)
      )
      await fileStore.deleteFile(path)
      return !shareSheet.isDismissed
    },
  }
  return shareSheet
}
