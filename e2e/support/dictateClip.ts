import { expect } from './openPhone'
import type { Phone } from './openPhone'

export function getLatestResult(phone: Phone) {
  return phone.app.getByRole('textbox', { name: 'Latest result' })
}

/** Presses the button that starts recording, and resolves when the microphone is open. */
export async function startRecording(phone: Phone, buttonName = 'Dictate') {
  await phone.pressButton(buttonName)
  await expect(phone.getButton('Stop')).toBeEnabled()
}

/** Leaves the recording running, with the clip on disk. */
export async function recordClip(phone: Phone, fileName: string) {
  const timer = phone.app.getByRole('timer')
  await startRecording(phone)
  await phone.playClip(fileName)
  // The timer counts the seconds that have been written.
  await expect(timer).not.toHaveText((await timer.textContent())!)
}

/** Starts on Home with a model installed, and ends there with the result shown. */
export async function dictateClip(phone: Phone, fileName: string) {
  await startRecording(phone)
  await phone.playClip(fileName)
  await phone.pressButton('Stop')
  await expect(getLatestResult(phone)).toBeVisible()
}
