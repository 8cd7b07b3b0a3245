import rateLimit from '@fastify/rate-limit'
import { receiptSchema } from '@orbquill/contracts/entitlement'
import type { FastifyInstance } from 'fastify'
import { HttpError } from '../errors'
import { STORE_TIMEOUT_MS } from './verifier'
import type { ReceiptVerifiers } from './verifier'

/** A signed transaction with its certificate chain is about 6 KB. */
export const BODY_LIMIT_BYTES = 16 * 1024

/** Per address. Carriers put many phones behind one, and each checks at launch. */
export const MAX_REQUESTS_PER_MINUTE = 60

export interface EntitlementOptions {
  verifiers: ReceiptVerifiers
  storeTimeoutMs?: number
}

export async function registerEntitlementRoute(
  server: FastifyInstance,
  { verifiers, storeTimeoutMs = STORE_TIMEOUT_MS }: EntitlementOptions
): Promise<void> {
  await server.register(rateLimit, { global: false })

  const routeOptions = {
    bodyLimit: BODY_LIMIT_BYTES,
    config: { rateLimit: { max: MAX_REQUESTS_PER_MINUTE, timeWindow: 60_000 } },
  }
  server.post('/entitlement', routeOptions, async (request) => {
    const { data: receipt } = receiptSchema.safeParse(request.body)
    if (!receipt) {
      throw new HttpError(
        400,
        'body must have platform (ios or android), productId and token'
      )
    }
    const verifyToken = verifiers[receipt.platform]
    if (!verifyToken) {
      throw new HttpError(
        503,
        `no store credentials are configured for platform ${receipt.platform}`
      )
    }
    const verdict = verifyToken(receipt.token).catch((error: unknown) => {
      request.log.error(
        { err: error, platform: receipt.platform },
        'store request failed'
      )
      throw new HttpError(502, 'the store did not verify the receipt')
    })
    return enforceTimeout(verdict, storeTimeoutMs)
  })
}

// Fastify's `handlerTimeout` does not fire once a request's body has been read.
function enforceTimeout<Result>(
  task: Promise<Result>,
  timeoutMs: number
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new HttpError(504, `the store did not answer in ${timeoutMs} ms`))
    }, timeoutMs)
    void task.then(resolve, reject).finally(() => clearTimeout(timer))
  })
}
