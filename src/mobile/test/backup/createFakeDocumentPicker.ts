import type { DocumentPicker } from '@/services/DocumentPicker'
import type { FileStore } from '@/services/FileStore'

export interface FakeDocumentPicker extends DocumentPicker {
  /** The file that the user picks. Null dismisses the picker. */
  bytes: Uint8Array | null
}

export function createFakeDocumentPicker(
  fileStore: FileStore
): FakeDocumentPicker {
  const picker: FakeDocumentPicker = {
    bytes: null,
    async pickDocument({ destinationPath, maxByteCount }) {
      const { bytes } = picker
      if (!bytes) return null
      if (bytes.length > 0 && bytes.length <= maxByteCount)
        await fileStore.appendBytes(destinationPath, bytes)
      return { name: 'document', byteCount: bytes.length }
    },
  }
  return picker
}
