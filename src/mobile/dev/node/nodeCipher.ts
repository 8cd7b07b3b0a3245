import crypto from 'node:crypto'
import { createCipher } from '@/services/crypto/createCipher'

export const nodeCipher = createCipher(crypto, {
  encodeBase64: (bytes) => Buffer.from(bytes).toString('base64'),
  decodeBase64: (text) => Buffer.from(text, 'base64'),
  decodeUtf8: (bytes) => new TextDecoder().decode(bytes),
})
