import { Platform } from 'react-native'
import RNFS from 'react-native-fs'
import Share from 'react-native-share'
import { createId } from '@/utils/createId'
import type { ErrorReporter } from '../ErrorReporter'
import type { FileStore } from '../FileStore'
import type { ShareSheet } from '../ShareSheet'

// On Android, react-native-share can offer only files in the cache directory.
const OUTPUT_DIRECTORY = `${RNFS.CachesDirectoryPath}/shared`

// Android reports the chosen app before that app has read the file.
const DELETION_DELAY_MS = Platform.OS === 'android' ? 5 * 60_000 : 0

export function createNativeShareSheet(
  fileStore: FileStore,
  errorReporter: ErrorReporter
): ShareSheet {
  async function deleteDirectory(directory: string): Promise<void> {
    try {
      if (await RNFS.exists(directory)) await RNFS.unlink(directory)
    } catch (error) {
      errorReporter.reportError(error)
    }
  }

  const launchCleanup = deleteDirectory(OUTPUT_DIRECTORY)
  return {
    async shareText(text) {
      await Share.open({ message: text, failOnCancel: false })
    },
    async shareFile({ path, mimeType }) {
      await launchCleanup
      const directory = `${OUTPUT_DIRECTORY}/${createId()}`
      const fileName = path.slice(path.lastIndexOf('/') + 1)
      try {
        await RNFS.mkdir(directory)
        await RNFS.moveFile(
          fileStore.getAbsolutePath(path),
          `${directory}/${fileName}`
        )
        const { success } = await Share.open({
          url: `file://${directory}/${encodeURIComponent(fileName)}`,
          type: mimeType,
          failOnCancel: false,
        })
        return success
      } finally {
        await fileStore.deleteFile(path)
        setTimeout(() => void deleteDirectory(directory), DELETION_DELAY_MS)
      }
    },
  }
}
