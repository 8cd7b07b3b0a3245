// The format as docs/backup.md defines it, with none of the app's code.
import {
  createCipheriv,
  createDecipheriv,
  pbkdf2Sync,
  randomBytes,
} from 'node:crypto'

export function decryptFile(file: Buffer, password: string) {
  const header = file.subarray(0, file.indexOf('\n'))
  const { salt, iv, kdfIterations } = JSON.parse(header.toString())
  const key = pbkdf2Sync(
    password.normalize('NFC'),
    Buffer.from(salt, 'base64'),
    kdfIterations,
    32,
    'sha256'
  )
  const decipher = createDecipheriv(
    'aes-256-gcm',
    key,
    Buffer.from(iv, 'base64')
  )
  decipher.setAAD(header).setAuthTag(file.subarray(-16))
  const body = decipher.update(file.subarray(header.length + 5, -16))
  decipher.final()
  return JSON.parse(body.toString())
}

/** Builds authentic files with contents that the app would not export. */
export function encryptFile(elements: object[], password: string) {
  const salt = randomBytes(16)
  const iv = randomBytes(12)
  const header = JSON.stringify({
    formatVersion: 1,
    salt: salt.toString('base64'),
    iv: iv.toString('base64'),
    kdfIterations: 210_000,
  })
  const key = pbkdf2Sync(password, salt, 210_000, 32, 'sha256')
  const cipher = createCipheriv('aes-256-gcm', key, iv).setAAD(
    Buffer.from(header)
  )
  const lines = elements.map((element) => `${JSON.stringify(element)}\n`)
  const body = Buffer.concat([
    cipher.update(`[${lines.join(',')}]`),
    cipher.final(),
    cipher.getAuthTag(),
  ])
  const lengthField = Buffer.alloc(4)
  lengthField.writeUInt32BE(body.length)
  return Buffer.concat([Buffer.from(`${header}\n`), lengthField, body])
}
