import { Buffer } from 'buffer'
import * as z from 'zod/mini'
import type { Cipher, CipherOptions } from '@/services/Cipher'
import { BackupError } from '../BackupError'

/** A restore holds about seven times the file's size in memory. This fits about 150,000 records. */
export const MAX_FILE_BYTES = 100_000_000

/** Leaves room for the longer header of a later version, which must be recognized as such. */
export const MAX_PREAMBLE_BYTES = 4_096

const FORMAT_VERSION = 1
const KDF_ITERATIONS = 210_000
/** Key derivation cannot be interrupted, so a file may ask for a few seconds of it at most. */
const MAX_KDF_ITERATIONS = 10 * KDF_ITERATIONS
const SALT_BYTES = 16
const IV_BYTES = 12
const LENGTH_FIELD_BYTES = 4
const HEADER_PREFIX = '{"formatVersion":'

function createBase64Schema(byteCount: number): z.ZodMiniBase64 {
  return z
    .base64()
    .check(z.refine((text) => Buffer.byteLength(text, 'base64') === byteCount))
}

/** What every version has. The salt tells a backup from other JSON files with a version. */
const versionSchema = z.object({ formatVersion: z.int(), salt: z.string() })

const headerSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  salt: createBase64Schema(SALT_BYTES),
  iv: createBase64Schema(IV_BYTES),
  kdfIterations: z.number(),
})

const iterationsSchema = z
  .int()
  .check(z.gte(KDF_ITERATIONS), z.lte(MAX_KDF_ITERATIONS))

export interface Header extends z.infer<typeof headerSchema> {
  /** The fields as the file spells them, which the authentication tag covers. */
  json: string
}

/** What precedes the encrypted body: the header's line, then the body's length. */
export interface Preamble {
  header: Header
  bodyOffset: number
  bodyByteCount: number
}

export async function createHeader(cipher: Cipher): Promise<Header> {
  const fields = {
    formatVersion: FORMAT_VERSION,
    salt: await cipher.generateRandomBase64(SALT_BYTES),
    iv: await cipher.generateRandomBase64(IV_BYTES),
    kdfIterations: KDF_ITERATIONS,
  } as const
  return { ...fields, json: JSON.stringify(fields) }
}

export function getCipherOptions(
  { salt, iv, kdfIterations, json }: Header,
  password: string
): CipherOptions {
  return {
    // Keyboards differ in whether an accent is a separate code point.
    password: password.normalize('NFC'),
    salt,
    iv,
    kdfIterations,
    associatedData: Buffer.from(json),
  }
}

export function encodePreamble(
  header: Header,
  bodyByteCount: number
): Uint8Array {
  const lengthField = Buffer.alloc(LENGTH_FIELD_BYTES)
  lengthField.writeUInt32BE(bodyByteCount, 0)
  return Buffer.concat([Buffer.from(`${header.json}\n`), lengthField])
}

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json)
  } catch {
    throw new BackupError('damagedFile')
  }
}

function parseHeader(json: string): Header {
  const value = parseJson(json)
  const version = versionSchema.safeParse(value).data?.formatVersion
  if (version === undefined) throw new BackupError('foreignFile')
  if (version > FORMAT_VERSION) throw new BackupError('newerVersion')

  const fields = headerSchema.safeParse(value).data
  if (!fields) throw new BackupError('damagedFile')
  if (!iterationsSchema.safeParse(fields.kdfIterations).success)
    throw new BackupError('invalidIterations')
  return { ...fields, json }
}

/** `leadingBytes` are the file's first `MAX_PREAMBLE_BYTES`. */
export function parsePreamble(leadingBytes: Uint8Array): Preamble {
  const bytes = Buffer.from(leadingBytes)
  // `trim` also removes a byte order mark.
  const json = bytes.toString().split('\n')[0].trim()
  if (!json.startsWith(HEADER_PREFIX)) throw new BackupError('foreignFile')

  const lengthOffset = bytes.indexOf('\n') + 1
  const bodyOffset = lengthOffset + LENGTH_FIELD_BYTES
  if (lengthOffset === 0 || bodyOffset > bytes.length)
    throw new BackupError('truncatedFile')
  return {
    header: parseHeader(json),
    bodyOffset,
    bodyByteCount: bytes.readUInt32BE(lengthOffset),
  }
}
