import { expect } from './openPhone'
import type { Phone } from './openPhone'

export function getKeyboardModeSwitch({ app }: Phone) {
  return app.getByRole('switch', { name: 'Keyboard Mode' })
}

/** Needs an installed model. Resolves when the microphone is open. */
export async function turnOnKeyboardMode(phone: Phone) {
  await getKeyboardModeSwitch(phone).click()
  await expect(phone.getText('Ready. Nothing is kept')).toBeVisible()
}

/** Reads a document of the shared container, as the keyboard and the widgets do. */
export async function readDocument({ page }: Phone, name: string) {
  const content = await page.evaluate(
    (key) => localStorage.getItem(key),
    `container/${name}`
  )
  return JSON.parse(content ?? 'null')
}

export function writeDocument({ page }: Phone, name: string, document: object) {
  return page.evaluate(
    ([key, content]) => localStorage.setItem(key, content),
    [`container/${name}`, JSON.stringify(document)]
  )
}
