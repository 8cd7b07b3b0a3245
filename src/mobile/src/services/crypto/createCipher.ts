import type { Cipher, CipherOptions } from '../Cipher'

const ALGORITHM = 'aes-256-gcm'
const KEY_BYTES = 32

type GcmFactory<Methods> = (
  algorithm: typeof ALGORITHM,
  key: Uint8Array,
  iv: Uint8Array
) => Methods & { setAAD(data: Uint8Array): unknown; final(): unknown }

/** The part of node:crypto that react-native-quick-crypto also implements. */
interface CryptoModule {
  randomBytes(byteCount: number): Uint8Array
  pbkdf2(
    password: string,
    salt: Uint8Array,
    iterations: number,
    keyLength: number,
    digest: string,
    callback: (error: Error | null, key?: Uint8Array) => void
  ): void
  createCipheriv: GcmFactory<{
    update(text: string, encoding: 'utf8'): Uint8Array
    getAuthTag(): Uint8Array
  }>
  createDecipheriv: GcmFactory<{
    update(ciphertext: Uint8Array): Uint8Array
    setAuthTag(authTag: Uint8Array): unknown
  }>
}

interface Codecs {
  encodeBase64(bytes: Uint8Array): string
  decodeBase64(text: string): Uint8Array
  decodeUtf8(bytes: Uint8Array): string
}

export function createCipher(
  crypto: CryptoModule,
  { encodeBase64, decodeBase64, decodeUtf8 }: Codecs
): Cipher {
  function deriveKey({
    password,
    salt,
    kdfIterations,
  }: CipherOptions): Promise<Uint8Array> {
    return new Promise((resolve, reject) =>
      crypto.pbkdf2(
        password,
        decodeBase64(salt),
        kdfIterations,
        KEY_BYTES,
        'sha256',
        (error, key) => (key ? resolve(key) : reject(error))
      )
    )
  }

  return {
    decodeUtf8,
    generateRandomBase64: async (byteCount) =>
      encodeBase64(crypto.randomBytes(byteCount)),
    async createEncryptor(options) {
      const iv = decodeBase64(options.iv)
      const key = await deriveKey(options)
      const cipher = crypto.createCipheriv(ALGORITHM, key, iv)
      cipher.setAAD(options.associatedData)
      return {
        encryptChunk: async (text) => cipher.update(text, 'utf8'),
        async computeAuthTag() {
          // GCM buffers nothing, so `final` returns no bytes.
          cipher.final()
          return cipher.getAuthTag()
        },
      }
    },
    async createDecryptor(options) {
      const iv = decodeBase64(options.iv)
      const key = await deriveKey(options)
      const decipher = crypto.createDecipheriv(ALGORITHM, key, iv)
      decipher.setAAD(options.associatedData)
      return {
        decryptChunk: async (ciphertext) => decipher.update(ciphertext),
        async verifyAuthTag(authTag) {
          decipher.setAuthTag(authTag)
          try {
            decipher.final()
            return true
          } catch {
            // Neither module has an error code for a tag mismatch.
            return false
          }
        },
      }
    },
  }
}
