import { fromByteArray, toByteArray } from 'react-native-quick-base64'
import {
  createCipheriv,
  createDecipheriv,
  pbkdf2,
  randomBytes,
} from 'react-native-quick-crypto'
import type { Cipher } from '../Cipher'
import { createCipher } from '../crypto/createCipher'
import { decodeUtf8 } from './decodeUtf8'

/** Metro loads a named import where it is first read, which keeps OpenSSL out of the launch. */
function loadCipher(): Cipher {
  return createCipher(
    { createCipheriv, createDecipheriv, pbkdf2, randomBytes },
    { encodeBase64: fromByteArray, decodeBase64: toByteArray, decodeUtf8 }
  )
}

export const nativeCipher: Cipher = {
  decodeUtf8,
  generateRandomBase64: (byteCount) =>
    loadCipher().generateRandomBase64(byteCount),
  createEncryptor: (options) => loadCipher().createEncryptor(options),
  createDecryptor: (options) => loadCipher().createDecryptor(options),
}
