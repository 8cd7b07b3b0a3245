import { randomUUID } from 'node:crypto'
import { statSync } from 'node:fs'
import { join } from 'node:path'
import { expect as playwrightExpect } from '@playwright/test'
import { inject, onTestFinished } from 'vitest'
import { SAMPLE_RATE } from '@/services/Microphone'
import { launchChromium } from '../../dev/launchChromium'
import { getCannedToken } from '../../src/backend/dev/cannedReceipts'
import { verifyCannedToken } from '../../src/backend/dev/verifyCannedToken'
import { PHONE_STORAGE_KEY } from '../../src/mobile/dev/phone/phoneState'
import type { PhoneState } from '../../src/mobile/dev/phone/phoneState'

const TIMEOUT_MS = Number(process.env.E2E_TIMEOUT_MS ?? 90_000)
const CLIP_MARGIN_MS = 1_000

export const expect = playwrightExpect.configure({ timeout: TIMEOUT_MS })

export type Phone = Awaited<ReturnType<typeof openPhone>>

interface PhoneOptions extends Partial<PhoneState> {
  colorScheme?: 'light' | 'dark'
  /** The state of the app's persisted stores, by key. */
  settings?: Record<string, object>
}

async function createDefaultSettings({ subscription }: Partial<PhoneState>) {
  const onboarding = { isCompleted: true }
  if (subscription !== 'active') return { onboarding }
  const entitlement = await verifyCannedToken(
    getCannedToken('active', 'yearly')
  )
  return {
    onboarding,
    subscription: { entitlement, lastCheckedAt: Date.now() },
  }
}

/** Opens a freshly installed app, past onboarding. An error that the app reports fails the test. */
export async function openPhone({
  colorScheme = 'light',
  settings,
  ...phoneState
}: PhoneOptions = {}) {
  const origin = inject('previewUrl')
  const state = {
    phoneId: randomUUID(),
    isKeyboardEnabled: true,
    permissions: {
      microphone: 'granted',
      notifications: 'granted',
      location: 'requestable',
    },
    ...phoneState,
  }
  const localStorage = [
    { name: PHONE_STORAGE_KEY, value: JSON.stringify({ state, version: 0 }) },
    ...Object.entries({
      ...(await createDefaultSettings(phoneState)),
      ...settings,
    }).map(([key, value]) => ({
      name: `settings/${key}`,
      value: JSON.stringify({ state: value, version: 1 }),
    })),
  ]

  const browser = await launchChromium()
  const page = await browser.newPage({
    colorScheme,
    reducedMotion: 'reduce',
    viewport: { width: 1280, height: 940 },
    permissions: ['clipboard-read', 'clipboard-write'],
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
  })
  const errors: Error[] = []
  page.on('pageerror', (error) => errors.push(error))
  page.setDefaultTimeout(TIMEOUT_MS)
  onTestFinished(async () => {
    await browser.close()
    if (errors.length > 0) throw errors[0]
  })
  await page.goto(origin)

  const appFrame = page.locator('iframe[title=Orbquill]')
  const notesFrame = page.locator('iframe[title=Notes]')
  const app = appFrame.contentFrame()
  return {
    /** The panel. */
    page,
    appFrame,
    notesFrame,
    app,
    notes: notesFrame.contentFrame(),
    dataDirectory: join(inject('outputDirectory'), 'phones', state.phoneId),
    openTab: (name: string) =>
      app.getByRole('tab', { name, exact: true }).click(),
    pressButton: (name: string | RegExp) =>
      app.getByRole('button', { name, exact: true }).click(),
    answerDialog: (name: string) =>
      app.locator('dialog').getByRole('button', { name, exact: true }).click(),
    /** Ignores the screens that the navigator keeps mounted out of sight. */
    getText: (text: string | RegExp) =>
      app
        .getByText(text)
        .filter({ visible: true })
        .and(app.locator(':not([aria-hidden=true] *)')),
    /** Resolves when the clip has played. */
    async playClip(fileName: string) {
      await page.getByRole('button', { name: `Play ${fileName}` }).click()
      const sampleCount =
        statSync(join('dev/speech/samples', fileName)).size / 2
      await page.waitForTimeout(
        (1000 * sampleCount) / SAMPLE_RATE + CLIP_MARGIN_MS
      )
    },
    async restartApp() {
      await page.getByRole('button', { name: 'Force quit' }).click()
      await page.getByRole('button', { name: 'Open Orbquill' }).click()
    },
    async openLink(url: string) {
      await page.getByLabel('Open a link').fill(url)
      await page.getByLabel('Open a link').press('Enter')
    },
  }
}
