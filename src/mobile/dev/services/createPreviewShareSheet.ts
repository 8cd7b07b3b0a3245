import type { FileStore } from '@/services/FileStore'
import type { ShareSheet } from '@/services/ShareSheet'
import { showSystemDialog } from '../phone/showSystemDialog'

export function createPreviewShareSheet(fileStore: FileStore): ShareSheet {
  return {
    async shareText(text) {
      await showSystemDialog({
        title: 'Share',
        message: text,
        buttonLabels: ['Close'],
      })
    },
    async shareFile({ path, mimeType }) {
      const fileName = path.slice(path.lastIndexOf('/') + 1)
      const bytes = await fileStore.readBytes(
        path,
        0,
        (await fileStore.getFileSize(path)) ?? 0
      )
      await fileStore.deleteFile(path)
      const answer = await showSystemDialog({
        title: 'Share',
        message: fileName,
        buttonLabels: ['Save to Files', 'Cancel'],
      })
      if (answer !== 'Save to Files') return false

      const href = URL.createObjectURL(
        new Blob([bytes.slice()], { type: mimeType })
      )
      Object.assign(document.createElement('a'), {
        href,
        download: fileName,
      }).click()
      return true
    },
  }
}
