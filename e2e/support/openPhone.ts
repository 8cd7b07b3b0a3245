import { expect as playwrightExpect } from '@playwright/test'
import type { Page } from '@playwright/test'
import { afterAll, inject, onTestFinished } from 'vitest'
import { launchChromium } from '../../dev/launchChromium'
import { isAllowedRequest, recordOutput } from './recordOutput'
import { seedPhone } from './seedPhone'
import type { PhoneSeed } from './seedPhone'

const TIMEOUT_MS = Number(process.env.E2E_TIMEOUT_MS ?? 90_000)

export const expect = playwrightExpect.configure({ timeout: TIMEOUT_MS })

export type Phone = Awaited<ReturnType<typeof openPhone>>

export interface PhoneOptions extends PhoneSeed {
  colorScheme?: 'light' | 'dark'
}

// Each test file has one browser, and each phone its own context.
const browser = await launchChromium()
afterAll(() => browser.close())

function createControls(page: Page) {
  const appFrame = page.locator('iframe[title=Orbquill]')
  const notesFrame = page.locator('iframe[title=Notes]')
  const app = appFrame.contentFrame()
  const getButton = (name: string | RegExp) =>
    app.getByRole('button', { name, exact: true })
  const openTab = (name: string) =>
    app.getByRole('tab', { name, exact: true }).click()
  const pressPanelButton = (name: string) =>
    page.getByRole('button', { name }).click()

  return {
    /** The panel. */
    page,
    appFrame,
    notesFrame,
    app,
    notes: notesFrame.contentFrame(),
    getButton,
    openTab,
    pressPanelButton,
    pressButton: (name: string | RegExp) => getButton(name).click(),
    answerDialog: (name: string) =>
      app.locator('dialog').getByRole('button', { name, exact: true }).click(),
    /** Ignores the screens that the navigator keeps mounted out of sight. */
    getText: (text: string | RegExp) =>
      app
        .getByText(text)
        .filter({ visible: true })
        .and(app.locator(':not([aria-hidden=true] *)')),
    async openSetting(name: string | RegExp) {
      await openTab('Settings')
      await getButton(name).click()
    },
    /**
     * Resolves when the microphone has delivered the clip's last sample. With `openMicrophone`,
     * the clip starts at the recording's first sample, so the engine hears the same on every run.
     */
    async playClip(fileName: string, openMicrophone?: () => Promise<void>) {
      const status = page.getByRole('status')
      await pressPanelButton(`Play ${fileName}`)
      if (openMicrophone) {
        await expect(status).toHaveText('It plays when a dictation starts.')
        await openMicrophone()
      }
      await expect(status).toHaveText('The clip has ended.')
    },
    async restartApp() {
      await pressPanelButton('Force quit')
      await pressPanelButton('Open Orbquill')
    },
    async openLink(url: string) {
      await page.getByLabel('Open a link').fill(url)
      await page.getByLabel('Open a link').press('Enter')
    },
  }
}

/**
 * Opens a freshly installed app, past onboarding. The test fails if the app or the keyboard
 * reports an error, writes to the console or makes a request that `isAllowedRequest` refuses.
 */
export async function openPhone({
  colorScheme = 'light',
  ...seed
}: PhoneOptions = {}) {
  const origin = inject('previewUrl')
  const { phoneId, dataDirectory, localStorage } = await seedPhone(seed)
  const page = await browser.newPage({
    colorScheme,
    reducedMotion: 'reduce',
    viewport: { width: 1280, height: 940 },
    permissions: ['clipboard-read', 'clipboard-write'],
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
  })
  page.setDefaultTimeout(TIMEOUT_MS)
  const output = recordOutput(page, phoneId)
  onTestFinished(async () => {
    await page.close()
    expect({
      ...output,
      requests: output.requests.filter((request) => !isAllowedRequest(request)),
    }).toEqual({ errors: [], consoleMessages: [], requests: [] })
  })
  await page.goto(origin)
  return { ...createControls(page), dataDirectory, output }
}
