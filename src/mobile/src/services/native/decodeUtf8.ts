import { bufferToString, toArrayBuffer } from 'react-native-quick-crypto'

export function decodeUtf8(bytes: Uint8Array): string {
  return bufferToString(toArrayBuffer(bytes), 'utf8')
}
