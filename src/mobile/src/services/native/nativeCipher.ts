import { fromByteArray, toByteArray } from 'react-native-quick-base64'
import QuickCrypto, {
  bufferToString,
  toArrayBuffer,
} from 'react-native-quick-crypto'
import { createCipher } from '../crypto/createCipher'

export const nativeCipher = createCipher(QuickCrypto, {
  encodeBase64: fromByteArray,
  decodeBase64: toByteArray,
  decodeUtf8: (bytes) => bufferToString(toArrayBuffer(bytes), 'utf8'),
})
