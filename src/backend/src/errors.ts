import { STATUS_CODES } from 'node:http'
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify'

/** Its message is sent to the client, so it must not quote the request's token. */
export class HttpError extends Error {
  override name = 'HttpError'
  readonly statusCode: number

  constructor(statusCode: number, message: string) {
    super(message)
    this.statusCode = statusCode
  }
}

/** Replaces Fastify's handler, which logs and returns messages that can quote the body. */
export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply
): void {
  const statusCode = error.statusCode ?? 500
  const isExpected = error instanceof HttpError
  if (statusCode >= 500 && !isExpected) {
    request.log.error({ err: error }, 'request failed')
  }
  const message = isExpected ? error.message : STATUS_CODES[statusCode]
  reply.code(statusCode).send({ message })
}
