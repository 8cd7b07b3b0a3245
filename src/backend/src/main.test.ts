import { spawn } from 'node:child_process'
import { on, once } from 'node:events'
import { text } from 'node:stream/consumers'
import { fileURLToPath } from 'node:url'
import { PRODUCT_IDS } from '@orbquill/contracts/entitlement'
import { expect, it, onTestFinished } from 'vitest'
import { getCannedToken } from '../dev/cannedReceipts'

const MAIN_PATH = fileURLToPath(new URL('main.ts', import.meta.url))

function spawnBackend(env: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', MAIN_PATH], { env })
  onTestFinished(() => void child.kill('SIGKILL'))
  const exitCode = once(child, 'exit').then(([code]) => code)
  return { child, exitCode }
}

async function startBackend() {
  const backend = spawnBackend({ PORT: '0' })
  for await (const [chunk] of on(backend.child.stdout, 'data', {
    close: ['end'],
  })) {
    const url = String(chunk).match(/http:\/\/[\d.:]+/)?.[0]
    if (url) return { ...backend, url }
  }
  throw new Error('the backend exited before listening')
}

it('grants nothing for a canned receipt', async () => {
  const { url } = await startBackend()
  const token = getCannedToken('active', 'monthly')

  const response = await fetch(`${url}/entitlement`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({
      platform: 'android',
      productId: PRODUCT_IDS.monthly,
      token,
    }),
  })

  expect(response.status).toBe(503)
})

it('exits with code 0 on SIGTERM', async () => {
  const { child, exitCode } = await startBackend()

  child.kill('SIGTERM')

  expect(await exitCode).toBe(0)
})

it('refuses to start with an invalid variable, and names it', async () => {
  const { child, exitCode } = spawnBackend({ PORT: 'eighty' })

  expect(await text(child.stderr)).toContain('PORT')
  expect(await exitCode).toBe(1)
})
