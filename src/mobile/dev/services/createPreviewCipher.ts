import type { Cipher } from '@/services/Cipher'
import type { Host } from '../host/connectToHost'
import { createRemoteObject } from '../host/createRemoteObject'

export function createPreviewCipher(host: Host): Cipher {
  return {
    generateRandomBase64: (byteCount) => host.generateRandomBase64(byteCount),
    createEncryptor: async (options) =>
      createRemoteObject(host, await host.createEncryptor(options)),
    createDecryptor: async (options) =>
      createRemoteObject(host, await host.createDecryptor(options)),
    decodeUtf8: (bytes) => new TextDecoder().decode(bytes),
  }
}
