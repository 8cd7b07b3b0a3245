import Fastify from 'fastify'
import { onTestFinished } from 'vitest'

/** Answers every GET with one response, and closes when the test ends. */
export async function startLoopbackServer(statusCode: number, body: unknown) {
  const requestUrls: string[] = []
  const server = Fastify({ forceCloseConnections: true })
  server.get('*', (request, reply) => {
    requestUrls.push(request.url)
    return reply.code(statusCode).send(body)
  })
  onTestFinished(() => server.close())
  const url = await server.listen({ host: '127.0.0.1', port: 0 })
  return { url, requestUrls }
}
