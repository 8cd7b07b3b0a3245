import RNFS from 'react-native-fs'
import { toByteArray } from 'react-native-quick-base64'
import { loadOnnxModel } from '@/services/onnx/loadOnnxModel'
import type { Translator } from '@/services/Translator'
import { decodeUtf8 } from './decodeUtf8'

async function readBytes(path: string): Promise<Uint8Array> {
  return toByteArray(await RNFS.readFile(path, 'base64'))
}

export function createNativeTranslator(): Translator {
  return {
    loadModel: async (model) =>
      loadOnnxModel(
        {
          // Importing the package loads its native library, which would slow every launch.
          binding: await import('./onnxBinding'),
          readBytes,
          // react-native-fs would decode the text in JavaScript, one byte at a time.
          readText: async (path) => decodeUtf8(await readBytes(path)),
        },
        model
      ),
  }
}
