import type { EventEmitter } from 'node:events'
import type { IncomingMessage } from 'node:http'
import { join } from 'node:path'
import type { Duplex } from 'node:stream'
import { createBirpc } from 'birpc'
import { WebSocketServer } from 'ws'
import { CHANNEL_OPTIONS, HOST_PATH } from './codec'
import { openHostSession } from './openHostSession'
import type { HostOptions } from './openHostSession'

const HOST_URL_PATTERN = new RegExp(`^${HOST_PATH}/([\\w-]+)$`)

interface AttachOptions extends HostOptions {
  allowedOrigin: string
  /** Holds one data directory for each simulated phone. */
  phonesDirectory: string
}

export function attachHost(
  httpServer: EventEmitter,
  options: AttachOptions
): void {
  const socketServer = new WebSocketServer({ noServer: true })
  httpServer.on(
    'upgrade',
    (request: IncomingMessage, stream: Duplex, head: Buffer) => {
      const phoneId = HOST_URL_PATTERN.exec(request.url ?? '')?.[1]
      if (phoneId === undefined) return
      if (request.headers.origin !== options.allowedOrigin) {
        stream.end('HTTP/1.1 403 Forbidden\r\n\r\n')
        return
      }
      socketServer.handleUpgrade(request, stream, head, (socket) => {
        const session = openHostSession(
          join(options.phonesDirectory, phoneId),
          options
        )
        socket.on('close', session.close)
        createBirpc(session.functions, {
          ...CHANNEL_OPTIONS,
          post: (bytes) => socket.send(bytes),
          on: (listener) => socket.on('message', (bytes) => listener(bytes)),
        })
      })
    }
  )
}
