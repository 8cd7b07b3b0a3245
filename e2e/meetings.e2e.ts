import { execFileSync } from 'node:child_process'
import { it } from 'vitest'
import type { Meeting } from '@/features/meetings/meetingSchema'
import { createMeeting } from '../src/mobile/test/meetings/createMeeting'
import { openKeyboard } from './support/keyboard'
import { turnOnKeyboardMode } from './support/keyboardMode'
import { expect, openPhone } from './support/openPhone'
import type { Phone } from './support/openPhone'

const EXPECTED_SECTIONS = {
  Transcript: /payment page/i,
  Summary: /payment page|search screen|release|product images/i,
  'Key points': /Said at/,
  Decisions: /move the release/i,
  Actions: /compress the product images by Friday/i,
  Questions: 'None found',
}

async function openRecorder() {
  const phone = await openPhone({
    subscription: 'active',
    installed: ['Micro'],
  })
  await phone.openTab('Meetings')
  await phone.pressButton('Record a meeting')
  return phone
}

async function startMeeting(phone: Phone) {
  await phone.app.getByRole('checkbox', { name: /agreed/ }).click()
  await phone.pressButton('Start')
  await expect(phone.app.getByRole('timer')).toHaveText(/[1-9]/)
}

async function openReadyMeeting(overrides: Partial<Meeting> = {}) {
  const phone = await openPhone({
    subscription: 'active',
    records: { meetings: [createMeeting(overrides)] },
  })
  await phone.openTab('Meetings')
  await phone.pressButton(/^Launch planning/)
  return phone
}

it('Meeting consent and sections', async () => {
  const phone = await openRecorder()
  await expect(phone.getButton('Start')).toBeDisabled()

  await phone.playClip('stand-up.wav', () => startMeeting(phone))
  await expect(phone.app.getByRole('timer')).toHaveText(/0:[3-5]\d|[1-9]:\d\d/)
  await phone.pressButton('Stop')

  for (const [name, expectedText] of Object.entries(EXPECTED_SECTIONS)) {
    await phone.openTab(name)
    await expect(phone.getText(expectedText).first()).toBeVisible()
  }
})

it('PDF export', async () => {
  const phone = await openRecorder()
  await phone.playClip('message.wav', () => startMeeting(phone))
  await phone.pressButton('Stop')
  await phone.openTab('Transcript')
  const title = await phone.app.getByRole('heading').first().innerText()

  await phone.pressButton('Export PDF')
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.answerDialog('Save to Files'),
  ])

  const text = execFileSync('pdftotext', [await download.path(), '-'], {
    encoding: 'utf8',
  })
  expect(text.split('\n')).toEqual(
    expect.arrayContaining([
      title,
      ...Object.keys(EXPECTED_SECTIONS),
      expect.stringMatching(/running a little late/i),
    ])
  )
})

it('processes a meeting after a force quit', async () => {
  const phone = await openRecorder()
  await startMeeting(phone)

  await phone.restartApp()
  await phone.openTab('Meetings')
  await phone.pressButton(/Unfinished/)
  await phone.pressButton('Resume')

  await expect(phone.app.getByRole('tab', { name: 'Summary' })).toBeVisible()
})

it('says why the keyboard cannot dictate during a meeting', async () => {
  const phone = await openPhone({
    subscription: 'active',
    installed: ['Micro'],
  })
  await turnOnKeyboardMode(phone)
  await phone.openTab('Meetings')
  await phone.pressButton('Record a meeting')
  await startMeeting(phone)
  const keyboard = await openKeyboard(phone)

  await keyboard.getElement('orb').click()

  await expect(keyboard.getElement('voice-message')).toContainText(
    'already recording'
  )
})

it('links an item to its moment in a three-hour transcript', async () => {
  const segments = Array.from({ length: 1_080 }, (_, index) => ({
    text: `Passage ${index}. ${'We went on talking. '.repeat(index % 15)}`,
    startSec: index * 10,
    endSec: index * 10 + 9,
  }))
  const phone = await openReadyMeeting({
    segments,
    decisions: [{ text: 'Ship it.', startSec: 9_000 }],
  })

  await phone.openTab('Decisions')
  await phone.app.getByRole('link', { name: 'Said at 2:30:00' }).click()

  await expect(phone.getText('Passage 900.')).toBeInViewport()
})

it('adds an action that can be ticked', async () => {
  const phone = await openReadyMeeting()
  const checkbox = phone.app.getByRole('checkbox', { name: 'Book a room.' })

  await phone.openTab('Actions')
  await phone.pressButton('Add an action')
  await phone.app.getByRole('textbox').fill('Book a room.')
  await phone.pressButton('Save')
  await checkbox.click()

  await expect(checkbox).toBeChecked()
})

it('restores the summary when a refinement is undone', async () => {
  const phone = await openReadyMeeting({ summary: 'My own words.' })

  await phone.pressButton('Refine on this device')
  await expect(phone.getText('My own words.')).toBeHidden()
  await phone.pressButton('Undo')

  await expect(phone.getText('My own words.')).toBeVisible()
})

it('sends the open section to Translate', async () => {
  const phone = await openReadyMeeting({ summary: 'We launch in March.' })

  await phone.pressButton('Translate this section')

  await expect(phone.app.getByRole('textbox')).toHaveValue(
    'We launch in March.'
  )
})
