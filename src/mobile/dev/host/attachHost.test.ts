import { once } from 'node:events'
import { mkdtemp, rm } from 'node:fs/promises'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { expect, it, onTestFinished } from 'vitest'
import { WebSocket } from 'ws'
import { attachHost } from './attachHost'

const allowedOrigin = 'http://127.0.0.1:5180'

async function connectFrom(origin: string) {
  const phonesDirectory = await mkdtemp(join(tmpdir(), 'orbquill-'))
  const server = createServer().listen(0, '127.0.0.1')
  attachHost(server, { allowedOrigin, phonesDirectory })
  await once(server, 'listening')
  const { port } = server.address() as AddressInfo
  const socket = new WebSocket(`ws://127.0.0.1:${port}/host/default`, {
    origin,
  })
  onTestFinished(async () => {
    socket.close()
    await once(server.close(), 'close')
    await rm(phonesDirectory, { recursive: true })
  })
  await once(socket, 'open')
  return socket
}

it('accepts the preview', async () => {
  const socket = await connectFrom(allowedOrigin)

  expect(socket.readyState).toBe(WebSocket.OPEN)
})

it('refuses a page from another origin', async () => {
  await expect(connectFrom('https://example.com')).rejects.toThrow('403')
})
