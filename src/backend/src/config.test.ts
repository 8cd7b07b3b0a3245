import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { expect, it, onTestFinished } from 'vitest'
import { createCertificateChain } from '../test/createCertificateChain'
import { generatePrivateKey } from '../test/generatePrivateKey'
import { loadConfig } from './config'

const privateKey = generatePrivateKey()

function writeTemporaryFile(content: string | Buffer) {
  const directory = mkdtempSync(join(tmpdir(), 'orbquill-config-'))
  onTestFinished(() => rmSync(directory, { recursive: true }))
  const path = join(directory, 'file')
  writeFileSync(path, content)
  return path
}

function addBomAndCrlf(text: string) {
  return `\uFEFF${text.replaceAll('\n', '\r\n')}`
}

it('needs no variable', () => {
  expect(loadConfig({})).toEqual({
    host: '127.0.0.1',
    port: 8080,
    logLevel: 'info',
  })
})

it('treats an empty variable as unset', () => {
  expect(loadConfig({ PORT: '', APP_STORE_KEY_ID: '' })).toEqual(loadConfig({}))
})

it.each([
  ['PORT', 'eighty'],
  ['LOG_LEVEL', 'trace'],
  ['TRUSTED_PROXIES', '10.0.0.0/8, proxy'],
  ['MODEL_STORAGE_URL', 'http://cdn.example'],
  ['PLAY_SERVICE_ACCOUNT_FILE', 'missing.json'],
])('names %s when its value is %s', (name, value) => {
  expect(() => loadConfig({ [name]: value })).toThrow(name)
})

it('removes the trailing slash of the storage URL', () => {
  const config = loadConfig({
    MODEL_STORAGE_URL: 'https://cdn.example/models/',
  })

  expect(config.storageUrl).toBe('https://cdn.example/models')
})

it('names the App Store variables that are missing', () => {
  expect(() => loadConfig({ APP_STORE_KEY_ID: 'KEY' })).toThrow(
    'APP_STORE_ISSUER_ID'
  )
})

it('reads App Store credentials whose key was saved with a BOM and CRLF', async () => {
  const { rootCertificate } = await createCertificateChain('Apple Root CA - G3')

  const config = loadConfig({
    APP_STORE_APP_ID: '123',
    APP_STORE_ISSUER_ID: crypto.randomUUID(),
    APP_STORE_KEY_ID: 'KEY',
    APP_STORE_PRIVATE_KEY_FILE: writeTemporaryFile(addBomAndCrlf(privateKey)),
    APP_STORE_ROOT_CERTIFICATE_FILE: writeTemporaryFile(rootCertificate),
  })

  expect(config.appStore).toMatchObject({
    appId: 123,
    privateKey,
    rootCertificate,
  })
})

it('reads a service account that was saved with a BOM and CRLF', () => {
  const account = { client_email: 'play@example.com', private_key: privateKey }
  const path = writeTemporaryFile(
    addBomAndCrlf(JSON.stringify(account, null, 2))
  )

  const config = loadConfig({ PLAY_SERVICE_ACCOUNT_FILE: path })

  expect(config.play).toEqual({ clientEmail: 'play@example.com', privateKey })
})

it('refuses a root certificate that does not sign receipts', async () => {
  const { rootCertificate } = await createCertificateChain('Apple Root CA - G2')
  const path = writeTemporaryFile(rootCertificate)

  expect(() => loadConfig({ APP_STORE_ROOT_CERTIFICATE_FILE: path })).toThrow(
    'Apple Root CA - G3'
  )
})
