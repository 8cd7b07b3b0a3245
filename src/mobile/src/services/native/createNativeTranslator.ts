import RNFS from 'react-native-fs'
import { toByteArray } from 'react-native-quick-base64'
import { loadOnnxModel } from '@/services/onnx/loadOnnxModel'
import type { Translator } from '@/services/Translator'

export function createNativeTranslator(): Translator {
  return {
    loadModel: async (model) =>
      loadOnnxModel(
        {
          // Importing the package loads its native library, which would slow every launch.
          binding: await import('onnxruntime-react-native'),
          readBytes: async (path) =>
            toByteArray(await RNFS.readFile(path, 'base64')),
          readText: (path) => RNFS.readFile(path, 'utf8'),
        },
        model
      ),
  }
}
