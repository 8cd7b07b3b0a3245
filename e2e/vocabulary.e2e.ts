import { it } from 'vitest'
import { getLatestResult } from './support/dictateClip'
import { openKeyboard } from './support/keyboard'
import { expect, openPhone } from './support/openPhone'
import type { Phone, PhoneOptions } from './support/openPhone'

/** Micro mishears the name at about 3 of 10 offsets in a recording. */
const MAX_ATTEMPT_COUNT = 10

async function openVocabulary(options: PhoneOptions = {}) {
  const phone = await openPhone({ subscription: 'active', ...options })
  await phone.openSetting('Vocabulary')
  return phone
}

async function submitTerm(phone: Phone, phrase: string, replacement = '') {
  await phone.app.getByLabel('Word or phrase').fill(phrase)
  await phone.app.getByLabel('Replace with').fill(replacement)
  await phone.pressButton('Save')
}

async function addTerm(phone: Phone, phrase: string, replacement = '') {
  await phone.pressButton('Add a term')
  await submitTerm(phone, phrase, replacement)
  await expect(phone.app.getByLabel('Word or phrase')).toBeHidden()
}

/** Repeats only after a mishearing. A name that is heard but not replaced still fails the test. */
async function dictateCallKwan(phone: Phone) {
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    // With the microphone already open, each attempt starts the clip at another offset.
    await phone.pressButton('Dictate')
    await expect(phone.getButton('Stop')).toBeEnabled()
    await phone.playClip('call-kwan.wav')
    await phone.pressButton('Stop')
    const text = await getLatestResult(phone).inputValue()
    if (/^call (kwan|quan)\.?$/i.test(text)) return
  }
  throw new Error(`call-kwan.wav was misheard ${MAX_ATTEMPT_COUNT} times`)
}

it('Vocabulary replacement', async () => {
  const phone = await openVocabulary({ installed: ['Micro'] })
  await addTerm(phone, 'kwan', 'Quan')
  await phone.pressButton('Back')
  await phone.openTab('Home')

  await dictateCallKwan(phone)

  await expect(getLatestResult(phone)).toHaveValue(/^[Cc]all Quan\.?$/)
})

it('offers a correction that is saved on Home as a term', async () => {
  const phone = await openPhone({
    subscription: 'active',
    installed: ['Micro'],
  })
  await dictateCallKwan(phone)
  await getLatestResult(phone).fill('Call Quan')
  await phone.pressButton('Save')

  await phone.pressButton('Add Quan to Vocabulary')

  await phone.openSetting('Vocabulary')
  await expect(phone.getText('Replaces “Kwan”')).toBeVisible()
})

it('has the keyboard suggest an imported contact', async () => {
  const phone = await openVocabulary()
  await phone.pressButton('Import from contacts')
  await phone.answerDialog('Siobhán Okonkwo')
  await expect(phone.getText('1 name added')).toBeVisible()
  const keyboard = await openKeyboard(phone)

  await keyboard.typeText('ask okonk')
  await phone.notes
    .getByRole('button', { name: 'Okonkwo', exact: true })
    .click()

  await expect(keyboard.field).toHaveValue('Ask Okonkwo ')
})

it('has the keyboard leave a term uncorrected', async () => {
  const phone = await openVocabulary()
  await addTerm(phone, 'statoin')
  const keyboard = await openKeyboard(phone)

  await keyboard.typeText('at teh statoin ')

  await expect(keyboard.field).toHaveValue('At the statoin ')
})

it('merges a term that is edited into a duplicate', async () => {
  const phone = await openVocabulary()
  await addTerm(phone, 'kwan', 'Quan')
  await addTerm(phone, 'kwon')
  await phone.pressButton(/^kwon/)

  await submitTerm(phone, 'Kwan')

  await expect(phone.getText('Replaces “Kwan”')).toBeVisible()
  await expect(phone.getText('1 term')).toBeVisible()
})

it('restores a deleted term with Undo', async () => {
  const phone = await openVocabulary()
  await addTerm(phone, 'kwan', 'Quan')
  await phone.pressButton('Delete Quan')
  await expect(phone.getText('Teach Orbquill your words')).toBeVisible()

  await phone.pressButton('Undo')

  await expect(phone.getText('Replaces “kwan”')).toBeVisible()
})

it('explains why a phrase without a word is refused', async () => {
  const phone = await openVocabulary()
  await phone.pressButton('Add a term')

  await submitTerm(phone, '?!')

  await expect(phone.getText('Enter a word or phrase.')).toBeVisible()
})
