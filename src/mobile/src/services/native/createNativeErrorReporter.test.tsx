import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { text } from 'node:stream/consumers'
import * as Sentry from '@sentry/react-native'
import { expect, it, onTestFinished, vi } from 'vitest'
import { createNativeErrorReporter } from './createNativeErrorReporter'

const DICTATED_TEXT = 'Meet Zebulon\n    at Zebulon (Zebulon.js:10:30)'
const BUNDLE_PATH =
  '/var/containers/Bundle/Application/0A1B2C3D/Orbquill.app/main.jsbundle'

// vitest-native defines this global, from which Sentry would infer an Expo app.
vi.stubGlobal('expo', undefined)

/** An error with the stack that Hermes gives it in a release build. */
function createHermesError(message: string) {
  const error = new TypeError(message)
  error.stack = `TypeError: ${message}\n    at saveDictation (address at ${BUNDLE_PATH}:1:4321)`
  return error
}

async function startReporter() {
  const receiver = { isReachable: true, bodies: [] as string[] }
  const server = createServer(async (request, response) => {
    if (!receiver.isReachable) return void request.socket.destroy()
    receiver.bodies.push(await text(request))
    response.end('{}')
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  onTestFinished(() => void server.close())
  const { port } = server.address() as AddressInfo
  const reporter = createNativeErrorReporter({
    dsn: `http://key@127.0.0.1:${port}/1`,
    appVersion: '1.2.3',
  })

  async function reportError(error: unknown) {
    reporter.reportError(error)
    await Sentry.flush()
  }
  return { receiver, reportError }
}

it('does not start Sentry without a DSN', () => {
  const previousClient = Sentry.getClient()

  createNativeErrorReporter({ dsn: '', appVersion: '1.2.3' })

  expect(Sentry.getClient()).toBe(previousClient)
})

it('sends the stack trace and the release, and nothing else', async () => {
  const { receiver, reportError } = await startReporter()
  Sentry.setUser({ id: 'installation-id' })
  Sentry.setExtra('text', DICTATED_TEXT)
  Sentry.addBreadcrumb({ message: DICTATED_TEXT })

  await reportError(createHermesError(DICTATED_TEXT))

  const [header, itemHeader, event] = receiver.bodies[0]
    .split('\n')
    .map((line) => JSON.parse(line))
  expect(Object.keys(header)).toEqual(['event_id', 'sent_at', 'sdk'])
  expect(itemHeader).toEqual({ type: 'event' })
  expect(event).toEqual({
    event_id: expect.any(String),
    timestamp: expect.any(Number),
    level: 'error',
    platform: 'javascript',
    release: 'app.orbquill@1.2.3',
    environment: expect.any(String),
    sdk: expect.objectContaining({ settings: { infer_ip: 'never' } }),
    exception: {
      values: [
        {
          type: 'TypeError',
          mechanism: { type: 'generic', handled: true },
          stacktrace: {
            frames: [
              {
                filename: 'app:///main.jsbundle',
                function: 'saveDictation',
                lineno: 1,
                colno: 4321,
                in_app: true,
              },
            ],
          },
        },
      ],
    },
  })
})

it.each([
  ['a message', createHermesError(DICTATED_TEXT)],
  ['a cause', new Error('failed', { cause: new Error(DICTATED_TEXT) })],
  ['an error name', Object.assign(new Error('failed'), { name: 'Zebulon' })],
  ['a thrown string', DICTATED_TEXT],
  ['a thrown object', { Zebulon: DICTATED_TEXT }],
])('sends no dictated text from %s', async (_source, error) => {
  const { receiver, reportError } = await startReporter()

  await reportError(error)

  expect(receiver.bodies).toEqual([expect.not.stringContaining('Zebulon')])
})

it('drops a report that cannot be delivered', async () => {
  const { receiver, reportError } = await startReporter()
  receiver.isReachable = false
  await reportError(new RangeError('first'))

  receiver.isReachable = true
  await reportError(new SyntaxError('second'))

  expect(receiver.bodies).toEqual([expect.stringContaining('SyntaxError')])
})
