import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker'
import type { DocumentPickerResponse } from '@react-native-documents/picker'
import { Platform } from 'react-native'
import RNFS from 'react-native-fs'
import type { DocumentPicker } from '../DocumentPicker'
import type { FileStore } from '../FileStore'

function getDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/'))
}

async function showPicker(): Promise<DocumentPickerResponse | null> {
  try {
    const [document] = await pick({ mode: 'import' })
    return document
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED)
      return null
    throw error
  }
}

/** Also removes the directory that `keepLocalCopy` creates for each copy. */
async function moveLocalCopy(
  localUri: string,
  absolutePath: string
): Promise<void> {
  const localPath = decodeURIComponent(localUri.replace('file://', ''))
  try {
    await RNFS.mkdir(getDirectory(absolutePath))
    await RNFS.moveFile(localPath, absolutePath)
  } finally {
    await RNFS.unlink(getDirectory(localPath))
  }
}

export function createNativeDocumentPicker(
  fileStore: FileStore
): DocumentPicker {
  return {
    async pickDocument({ destinationPath, maxByteCount }) {
      const document = await showPicker()
      if (!document) return null
      const { uri, name, size } = document
      // iOS has copied the file already. Moving that copy is free, and lets the caller delete it.
      if (Platform.OS === 'android' && size !== null && size > maxByteCount)
        return { name, byteCount: size }

      const [copy] = await keepLocalCopy({
        files: [{ uri, fileName: 'document' }],
        destination: 'cachesDirectory',
      })
      if (copy.status === 'error') {
        // On Android, copying zero bytes is an error.
        if (size === 0) return { name, byteCount: 0 }
        throw new Error('keepLocalCopy failed for the picked document')
      }
      const absolutePath = fileStore.getAbsolutePath(destinationPath)
      await moveLocalCopy(copy.localUri, absolutePath)
      // A provider's `size` can be missing or stale.
      return { name, byteCount: (await RNFS.stat(absolutePath)).size }
    },
  }
}
