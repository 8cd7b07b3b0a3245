import { decode, encode, ExtensionCodec } from '@msgpack/msgpack'

export const HOST_PATH = '/host'

// MessagePack would otherwise deliver audio as plain bytes.
const extensionCodec = new ExtensionCodec()
extensionCodec.register({
  type: 0,
  encode: (value) =>
    value instanceof Int16Array
      ? new Uint8Array(value.buffer, value.byteOffset, value.byteLength)
      : null,
  decode: (bytes) => new Int16Array(new Uint8Array(bytes).buffer),
})
extensionCodec.register({
  type: 1,
  encode: (value) => (value instanceof Error ? encode(value.message) : null),
  decode: (bytes) => new Error(decode(bytes) as string),
})

export const CHANNEL_OPTIONS = {
  serialize: (value: unknown): Uint8Array =>
    encode(value, { extensionCodec, ignoreUndefined: true }),
  deserialize: (bytes: Uint8Array): unknown =>
    decode(bytes, { extensionCodec }),
  // The first model load waits for the engine to compile.
  timeout: -1,
}
