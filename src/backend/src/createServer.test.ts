import { catalogSchema } from '@orbquill/contracts/catalog'
import { PRODUCT_IDS } from '@orbquill/contracts/entitlement'
import { languagePackListSchema } from '@orbquill/contracts/languagePacks'
import { describe, expect, it, onTestFinished } from 'vitest'
import { LANGUAGE_PACKS } from './catalog/languagePacks'
import { SPEECH_MODELS } from './catalog/speechModels'
import { createServer } from './createServer'
import type { ServerOptions } from './createServer'
import {
  BODY_LIMIT_BYTES,
  MAX_REQUESTS_PER_MINUTE,
} from './entitlement/entitlementRoute'
import { createEntitlement } from './entitlement/verifier'

const CLIENT_ADDRESS = '127.0.0.1'
const TOKEN = 'secret-token'
const RECEIPT = {
  platform: 'ios',
  productId: PRODUCT_IDS.monthly,
  token: TOKEN,
}

async function startServer(overrides: Partial<ServerOptions> = {}) {
  let log = ''
  const server = createServer({
    models: SPEECH_MODELS,
    listLanguagePacks: async () => LANGUAGE_PACKS,
    verifiers: { ios: async () => createEntitlement('expired') },
    logLevel: 'info',
    logStream: { write: (line) => (log += line) },
    ...overrides,
  })
  onTestFinished(() => server.close())
  const url = await server.listen({
    host: CLIENT_ADDRESS,
    port: 0,
    listenTextResolver: () => 'listening',
  })
  const postReceipt = (body: object | string = RECEIPT, headers = {}) =>
    fetch(`${url}/entitlement`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...headers },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    })
  const exhaustRateLimit = () =>
    Promise.all(
      Array.from({ length: MAX_REQUESTS_PER_MINUTE }, () => postReceipt())
    )
  return { url, postReceipt, exhaustRateLimit, getLog: () => log }
}

async function failVerification(token: string): Promise<never> {
  throw new Error(`request to /tokens/${token} failed`)
}

it('reports its health', async () => {
  const { url } = await startServer()

  const response = await fetch(`${url}/health`)

  expect(await response.json()).toEqual({ status: 'ok' })
})

it('serves a valid catalog whose free models are Micro, Mini and Ultra', async () => {
  const { url } = await startServer()

  const response = await fetch(`${url}/catalog`)

  const { models } = catalogSchema.parse(await response.json())
  const freeModels = models.filter(({ tier }) => tier === 'free')
  expect(freeModels.map(({ id }) => id)).toEqual(['micro', 'mini', 'ultra'])
})

it('serves French, German and Spanish packs with a model for each direction', async () => {
  const { url } = await startServer()

  const response = await fetch(`${url}/language-packs`)

  const { packs } = languagePackListSchema.parse(await response.json())
  expect(packs).toMatchObject(
    ['fr', 'de', 'es'].map((code) => ({
      code,
      models: [
        { sourceLanguage: 'en', targetLanguage: code },
        { sourceLanguage: code, targetLanguage: 'en' },
      ],
    }))
  )
})

describe('POST /entitlement', () => {
  it("returns the store's refusal as a 200 verdict", async () => {
    const { postReceipt } = await startServer()

    const response = await postReceipt()

    expect(response.status).toBe(200)
    expect(await response.json()).toMatchObject({
      active: false,
      status: 'expired',
    })
  })

  it('says why it grants nothing without store credentials', async () => {
    const { postReceipt } = await startServer({ verifiers: {} })

    const response = await postReceipt()

    expect(response.status).toBe(503)
    expect(await response.json()).toEqual({
      message: 'no store credentials are configured for platform ios',
    })
  })

  it('answers 502 when the store fails', async () => {
    const { postReceipt } = await startServer({
      verifiers: { ios: failVerification },
    })

    expect((await postReceipt()).status).toBe(502)
  })

  it('answers 504 when the store times out', async () => {
    const { postReceipt } = await startServer({
      verifiers: { ios: () => new Promise(() => {}) },
      storeTimeoutMs: 1,
    })

    expect((await postReceipt()).status).toBe(504)
  })

  it.each([
    ['malformed JSON', '{"token":'],
    ['an unknown platform', { ...RECEIPT, platform: 'web' }],
    ['an empty token', { ...RECEIPT, token: '' }],
  ])('answers 400 to %s', async (_description, payload) => {
    const { postReceipt } = await startServer()

    const response = await postReceipt(payload)

    expect(response.status).toBe(400)
  })

  it('refuses a body over the limit', async () => {
    const token = 'a'.repeat(BODY_LIMIT_BYTES)
    const { postReceipt } = await startServer()

    const response = await postReceipt({ ...RECEIPT, token })

    expect(response.status).toBe(413)
  })

  it('rate-limits an address whatever X-Forwarded-For claims', async () => {
    const { postReceipt, exhaustRateLimit } = await startServer()
    await exhaustRateLimit()

    const response = await postReceipt(RECEIPT, {
      'x-forwarded-for': '203.0.113.8',
    })

    expect(response.status).toBe(429)
  })

  it('rate-limits each client of a trusted proxy separately', async () => {
    const { postReceipt, exhaustRateLimit } = await startServer({
      trustedProxies: [CLIENT_ADDRESS],
    })
    await exhaustRateLimit()

    const response = await postReceipt(RECEIPT, {
      'x-forwarded-for': '203.0.113.8',
    })

    expect(response.status).toBe(200)
  })
})

describe('the log', () => {
  it('holds the route and not the address', async () => {
    const { postReceipt, getLog } = await startServer()

    await postReceipt()

    expect(getLog()).toContain('/entitlement')
    expect(getLog()).not.toContain(CLIENT_ADDRESS)
  })

  it('omits a receipt that a store error quotes', async () => {
    const { postReceipt, getLog } = await startServer({
      verifiers: { ios: failVerification },
    })

    await postReceipt()

    expect(getLog()).toContain('store request failed')
    expect(getLog()).not.toContain(TOKEN)
  })

  it('omits a body that fails to parse', async () => {
    const { postReceipt, getLog } = await startServer()

    await postReceipt(TOKEN)

    expect(getLog()).toContain('"statusCode":400')
    expect(getLog()).not.toContain(TOKEN)
  })

  it('omits an unknown URL', async () => {
    const { url, getLog } = await startServer()

    await fetch(`${url}/${TOKEN}`)

    expect(getLog()).toContain('"statusCode":404')
    expect(getLog()).not.toContain(TOKEN)
  })
})
