import type { FastifyRequest } from 'fastify'

interface LoggedError extends Error {
  code?: string
  /** Set by Google's client, and by Apple's signature verifier. */
  status?: number
  /** Set by Apple's client. */
  httpStatusCode?: number
}

/** An allowlist, since Fastify's serializer includes the address and the query. */
export function serializeRequest(request: FastifyRequest): {
  method: string
  route: string | undefined
} {
  return { method: request.method, route: request.routeOptions.url }
}

/** Omits the message: the store clients quote URLs in it, and those hold the receipt. */
export function serializeError(error: LoggedError): {
  type: string
  message: string
  stack: string
  code: string | undefined
  status: number | undefined
} {
  const lines = error.stack?.replace(error.message, '').split('\n') ?? []
  return {
    type: error.constructor.name,
    message: '[redacted]',
    stack: lines.filter((line) => line.startsWith('    at ')).join('\n'),
    code: error.code,
    status: error.httpStatusCode ?? error.status,
  }
}
