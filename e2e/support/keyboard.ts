import { readDocument } from './keyboardMode'
import { expect } from './openPhone'
import type { Phone } from './openPhone'

const KEY_NAMES: Record<string, string> = {
  ' ': 'space',
  '\b': 'backspace',
  '\n': 'return',
}

/** Opens the keyboard in one of the notes app's fields, such as Note, Private or Password. */
export async function openKeyboard(phone: Phone, fieldName = 'Note') {
  const { notes } = phone
  const field = notes.getByRole('textbox', { name: fieldName })
  await notes.getByLabel('Field').selectOption(fieldName)
  await field.click()
  await notes.getByTestId('keyboard').waitFor()

  /** Finds an element of the view model by its id. */
  const getElement = (elementId: string) => notes.getByTestId(elementId)
  return {
    field,
    getElement,
    /** Taps keys of the current page. `\b` is backspace. */
    async typeText(text: string) {
      for (const character of text) {
        await getElement(`key-${KEY_NAMES[character] ?? character}`).click()
      }
    },
    async startDictation() {
      await getElement('orb').click()
      await expect(getElement('voice-status')).toContainText('Listening')
      // The keyboard shows that at the tap, before the app has read the request.
      await expect
        .poll(() => readDocument(phone, 'session'))
        .toMatchObject({ response: { status: 'recording' } })
    },
  }
}
