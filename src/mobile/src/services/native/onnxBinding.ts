// Metro's development server cannot serve a dynamic import from outside the app's directory.
export { InferenceSession, Tensor } from 'onnxruntime-react-native'
