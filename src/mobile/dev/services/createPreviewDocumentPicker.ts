import type { DocumentPicker } from '@/services/DocumentPicker'
import type { FileStore } from '@/services/FileStore'

// The host's WebSocket limits the size of one message.
const CHUNK_BYTES = 8_000_000

function chooseFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file' })
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0])
    input.click()
  })
}

export function createPreviewDocumentPicker(
  fileStore: FileStore
): DocumentPicker {
  return {
    async pickDocument({ destinationPath, maxByteCount }) {
      const file = await chooseFile()
      if (!file) return null
      const copiedByteCount = file.size > maxByteCount ? 0 : file.size
      for (let offset = 0; offset < copiedByteCount; offset += CHUNK_BYTES) {
        const chunk = file.slice(offset, offset + CHUNK_BYTES)
        await fileStore.appendBytes(
          destinationPath,
          new Uint8Array(await chunk.arrayBuffer())
        )
      }
      return { name: file.name, byteCount: file.size }
    },
  }
}
