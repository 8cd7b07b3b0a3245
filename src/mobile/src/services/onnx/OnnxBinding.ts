import type { InferenceSession, Tensor } from 'onnxruntime-common'

/** What onnxruntime-react-native and onnxruntime-node both export. */
export interface OnnxBinding {
  InferenceSession: typeof InferenceSession
  Tensor: typeof Tensor
}
