import { readdir } from 'node:fs/promises'
import { join } from 'node:path'
import { it } from 'vitest'
import { DICTATION_AUDIO_DIRECTORY } from '@/features/dictation/storage/dictationPaths'
import { dictateClip, getLatestResult, recordClip } from './support/dictateClip'
import { expect, openPhone } from './support/openPhone'

const MESSAGE_PATTERN =
  /running a little late,? so please start without me and save me a seat/i

it('First model download', async () => {
  const phone = await openPhone()
  await phone.pressButton('Dictate')
  await expect(phone.app.getByRole('heading', { name: 'Models' })).toBeVisible()
  await phone.pressButton('Download Micro')
  await phone.pressButton('Continue')
  const requestCount = phone.output.requests.length
  await phone.page.getByLabel('Airplane mode').check()
  await phone.restartApp()

  await dictateClip(phone, 'message.wav')

  await expect(getLatestResult(phone)).toHaveValue(MESSAGE_PATTERN)
  await expect(phone.getText(/1[56] words today/)).toBeVisible()
  expect(phone.output.requests.slice(requestCount)).toEqual([])
})

it('continues a dictation after a call', async () => {
  const phone = await openPhone({ installed: ['Micro'] })
  await recordClip(phone, 'call-kwan.wav')
  await phone.page.getByLabel('Incoming call').check()
  await expect(phone.getText('The microphone was interrupted')).toBeVisible()
  await phone.page.getByLabel('Incoming call').uncheck()

  await recordClip(phone, 'message.wav', 'Continue recording')
  await phone.pressButton('Stop')

  await expect(getLatestResult(phone)).toHaveValue(/^Call\b.*save me a seat/)
})

it('lets a free user finish a dictation after a force quit', async () => {
  const phone = await openPhone({ installed: ['Micro'] })
  await recordClip(phone, 'call-kwan.wav')
  await phone.restartApp()

  await phone.pressButton('Resume')
  await phone.pressButton('Finish now')

  await expect(getLatestResult(phone)).toHaveValue(/^Call/)
  expect(
    await readdir(join(phone.dataDirectory, DICTATION_AUDIO_DIRECTORY))
  ).toEqual([])
})

it('saves a subscriber’s edit of the result', async () => {
  const phone = await openPhone({
    subscription: 'active',
    installed: ['Micro'],
  })
  await dictateClip(phone, 'call-kwan.wav')

  await getLatestResult(phone).fill('Call Quan today.')
  await phone.pressButton('Save')
  await expect(phone.getText('Saved to History')).toBeVisible()
  await phone.restartApp()

  await expect(getLatestResult(phone)).toHaveValue('Call Quan today.')
})

it('explains a denied microphone, and records once it is allowed', async () => {
  const phone = await openPhone({
    permissions: {
      microphone: 'requestable',
      notifications: 'granted',
      location: 'requestable',
    },
    installed: ['Micro'],
  })
  await phone.pressButton('Dictate')
  await phone.answerDialog('Deny')

  await phone.pressButton('Open Settings')
  await phone.answerDialog('Allow')
  await phone.pressButton('Dictate')

  await expect(phone.getText('Listening…')).toBeVisible()
})
