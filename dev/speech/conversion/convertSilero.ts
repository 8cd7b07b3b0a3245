import { unzipSync } from 'fflate'
import { downloadBytes } from '../downloadBytes'
import { GGML_MAGIC, decodeFloat32s, encodeInt32s, encodeTensor } from './ggml'
import type { TensorType } from './ggml'

const WHEEL_URL =
  'https://files.pythonhosted.org/packages/9e/76/12cbd574562511a8914731436b6c584112186bb6bf149e9f952af4940146/silero_vad-6.2.0-py3-none-any.whl'

/** A TorchScript file is a zip archive with one numbered entry of raw floats per tensor. */
const TORCHSCRIPT_PATH = 'silero_vad/data/silero_vad.jit'
const STORAGE_DIRECTORY = 'VADr_v6_10_25_noths_re/data'

const MODEL_TYPE = 'silero-16k'

/** In the order of the ggml header. */
const HYPERPARAMETERS = {
  version: [6, 2, 0],
  windowSize: 512,
  contextSize: 64,
  encoderLayerCount: 4,
  // Input channels, output channels and kernel size.
  encoderLayers: [
    [129, 128, 3],
    [128, 64, 3],
    [64, 64, 3],
    [64, 128, 3],
  ],
  lstmSizes: [128, 128],
  finalConvolutionChannels: [128, 1],
}

type TensorRow = [entry: number, name: string, shape: number[], TensorType]

const TENSORS: TensorRow[] = [
  [3, 'encoder.0.reparam_conv.weight', [128, 129, 3], 'f16'],
  [4, 'encoder.0.reparam_conv.bias', [128], 'f32'],
  [5, 'encoder.1.reparam_conv.weight', [64, 128, 3], 'f16'],
  [6, 'encoder.1.reparam_conv.bias', [64], 'f32'],
  [7, 'encoder.2.reparam_conv.weight', [64, 64, 3], 'f16'],
  [8, 'encoder.2.reparam_conv.bias', [64], 'f32'],
  [9, 'encoder.3.reparam_conv.weight', [128, 64, 3], 'f16'],
  [10, 'encoder.3.reparam_conv.bias', [128], 'f32'],
  [11, 'decoder.rnn.weight_ih', [512, 128], 'f32'],
  [12, 'decoder.rnn.weight_hh', [512, 128], 'f32'],
  [13, 'decoder.rnn.bias_ih', [512], 'f32'],
  [14, 'decoder.rnn.bias_hh', [512], 'f32'],
  [15, 'decoder.decoder.2.weight', [128], 'f16'],
  [16, 'decoder.decoder.2.bias', [], 'f32'],
  [2, 'stft.forward_basis_buffer', [258, 1, 256], 'f16'],
]

/** Builds the ggml file of Silero VAD 6.2.0 from the Python package of its makers. */
export async function convertSilero(): Promise<Buffer> {
  const wheel = unzipSync(await downloadBytes(WHEEL_URL))
  const archive = unzipSync(wheel[TORCHSCRIPT_PATH])
  return Buffer.concat([
    encodeInt32s([GGML_MAGIC, MODEL_TYPE.length]),
    Buffer.from(MODEL_TYPE),
    encodeInt32s(Object.values(HYPERPARAMETERS).flat(2)),
    ...TENSORS.map(([entry, name, shape, type]) => {
      const values = decodeFloat32s(archive[`${STORAGE_DIRECTORY}/${entry}`])
      return encodeTensor({ name: `_model.${name}`, shape, values }, type)
    }),
  ])
}
