import { createBirpc } from 'birpc'
import type { BirpcReturn } from 'birpc'
import { CHANNEL_OPTIONS, HOST_PATH } from './codec'
import type { HostFunctions } from './openHostSession'

export type Host = BirpcReturn<HostFunctions, object>

/** Connects to the Node process that runs SQLite, files and the engines for the preview. */
export async function connectToHost(phoneId: string): Promise<Host> {
  const socket = new WebSocket(`ws://${location.host}${HOST_PATH}/${phoneId}`)
  socket.binaryType = 'arraybuffer'
  await new Promise((resolve, reject) => {
    socket.onopen = resolve
    socket.onerror = () =>
      reject(new Error(`could not connect to ${socket.url}`))
  })
  return createBirpc<HostFunctions, object>(
    {},
    {
      ...CHANNEL_OPTIONS,
      post: (bytes) => socket.send(bytes),
      on: (listener) =>
        socket.addEventListener('message', ({ data }) =>
          listener(new Uint8Array(data))
        ),
    }
  )
}
