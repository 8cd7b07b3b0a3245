import { existsSync } from 'node:fs'
import { join } from 'node:path'
import { PLANS, PRODUCT_IDS } from '@orbquill/contracts/entitlement'
import type { Page } from '@playwright/test'
import { inject } from 'vitest'
import {
  CANNED_STATUSES,
  getCannedToken,
} from '../../src/backend/dev/cannedReceipts'
import { HOST_PATH } from '../../src/mobile/dev/host/codec'

export interface RecordedRequest {
  method: string
  /** Relative to the backend when it goes there, and absolute otherwise. */
  url: string
  headerNames: string[]
  body: string | null
}

const GET_URL_PATTERN = /^\/(catalog|language-packs|files\/[0-9a-f]{64})$/
/** The app sets `accept`, `content-type` and `range`. The browser adds the others. */
const HEADER_NAME_PATTERN =
  /^(accept|content-type|range|accept-.+|origin|referer|sec-.+|user-agent)$/
/** Every receipt that the preview's store can issue. */
const RECEIPT_BODIES = ['ios', 'android'].flatMap((platform) =>
  PLANS.flatMap((plan) =>
    CANNED_STATUSES.map((status) =>
      JSON.stringify({
        platform,
        productId: PRODUCT_IDS[plan],
        token: getCannedToken(status, plan),
      })
    )
  )
)
/** Chromium writes these itself. */
const BROWSER_MESSAGE_PREFIXES = [
  'Failed to load resource: ',
  '[DOM] Password field is not contained in a form',
]

export function isAllowedRequest({
  method,
  url,
  headerNames,
  body,
}: RecordedRequest) {
  if (!headerNames.every((name) => HEADER_NAME_PATTERN.test(name))) return false
  return body === null
    ? method === 'GET' && GET_URL_PATTERN.test(url)
    : method === 'POST' &&
        url === '/entitlement' &&
        RECEIPT_BODIES.includes(body)
}

function isPreviewFile(url: string) {
  const { origin, pathname, search } = new URL(url)
  return (
    origin === inject('previewUrl') &&
    search === '' &&
    existsSync(join(inject('outputDirectory'), 'bundle', pathname))
  )
}

/** Records what every frame sends, logs and throws, except for the preview's own files and host socket. */
export function recordOutput(page: Page, phoneId: string) {
  const hostUrl = `ws://${new URL(inject('previewUrl')).host}${HOST_PATH}/${phoneId}`
  const requests: RecordedRequest[] = []
  const consoleMessages: string[] = []
  const errors: string[] = []

  page.context().on('request', (request) => {
    if (request.method() === 'GET' && isPreviewFile(request.url())) return
    requests.push({
      method: request.method(),
      url: request.url().replace(`${inject('backendUrl')}/`, '/'),
      headerNames: Object.keys(request.headers()),
      body: request.postData(),
    })
  })
  page.on('websocket', (socket) => {
    const url = socket.url()
    if (url !== hostUrl)
      requests.push({ method: 'GET', url, headerNames: [], body: null })
  })
  page.context().on('console', (message) => {
    const text = message.text()
    if (!BROWSER_MESSAGE_PREFIXES.some((prefix) => text.startsWith(prefix)))
      consoleMessages.push(text)
  })
  page.on('pageerror', (error) => errors.push(error.stack || error.message))
  return { requests, consoleMessages, errors }
}
