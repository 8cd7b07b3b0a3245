import { expect } from './openPhone'
import type { Phone } from './openPhone'

export function getLatestResult(phone: Phone) {
  return phone.app.getByRole('textbox', { name: 'Latest result' })
}

/** Leaves the recording running, with the clip on disk. */
export async function recordClip(
  phone: Phone,
  fileName: string,
  buttonName = 'Dictate'
) {
  const timer = phone.app.getByRole('timer')
  await phone.getButton(buttonName).waitFor()
  await phone.playClip(fileName, () => phone.pressButton(buttonName))
  // The timer counts the seconds that have been written.
  await expect(timer).not.toHaveText((await timer.textContent())!)
}

/** Starts on Home with a model installed, and ends there with the result shown. */
export async function dictateClip(phone: Phone, fileName: string) {
  await recordClip(phone, fileName)
  await phone.pressButton('Stop')
  await expect(getLatestResult(phone)).toBeVisible()
}
