export const AUTH_TAG_BYTES = 16

export interface CipherOptions {
  password: string
  /** Base64. */
  salt: string
  /** Base64. */
  iv: string
  kdfIterations: number
  /** Authenticated, but not encrypted. */
  associatedData: Uint8Array
}

export interface Encryptor {
  /** Encodes `text` as UTF-8. */
  encryptChunk(text: string): Promise<Uint8Array>
  /** Ends the encryption. */
  computeAuthTag(): Promise<Uint8Array>
}

export interface Decryptor {
  /** The result is unauthenticated until `verifyAuthTag` resolves with true. */
  decryptChunk(ciphertext: Uint8Array): Promise<Uint8Array>
  /** Ends the decryption. */
  verifyAuthTag(authTag: Uint8Array): Promise<boolean>
}

/** AES-256-GCM, with a key derived by PBKDF2-SHA256 off the JavaScript thread. */
export interface Cipher {
  generateRandomBase64(byteCount: number): Promise<string>
  createEncryptor(options: CipherOptions): Promise<Encryptor>
  createDecryptor(options: CipherOptions): Promise<Decryptor>
  /** Native on a phone, where decoding megabytes in JavaScript takes seconds. */
  decodeUtf8(bytes: Uint8Array): string
}
