import { readFile } from 'node:fs/promises'
import { loadOnnxModel } from '@/services/onnx/loadOnnxModel'
import type { Translator } from '@/services/Translator'

/** The phone's tokenizer and decoding loop over the Node binding of the same runtime. */
export const nodeTranslator: Translator = {
  loadModel: async (model) =>
    loadOnnxModel(
      {
        binding: await import('onnxruntime-node'),
        readBytes: (path) => readFile(path),
        readText: (path) => readFile(path, 'utf8'),
      },
      model
    ),
}
