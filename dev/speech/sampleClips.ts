import { fileURLToPath } from 'node:url'

export interface SampleClip {
  label: string
  /** The absolute path of a 16 kHz mono WAV file. */
  path: string
  text: string
}

function getSamplePath(fileName: string): string {
  return fileURLToPath(new URL(`samples/${fileName}`, import.meta.url))
}

export const SAMPLE_CLIPS = {
  message: {
    label: 'Message (5 s)',
    path: getSamplePath('message.wav'),
    text: 'I am running a little late, so please start without me and save me a seat.',
  },
  callKwan: {
    label: 'Call Kwan',
    path: getSamplePath('call-kwan.wav'),
    text: 'Call Kwan.',
  },
  standUp: {
    label: 'Stand-up (30 s)',
    path: getSamplePath('stand-up.wav'),
    text: [
      'Good morning everyone, this is our daily team meeting.',
      'Yesterday we finished the new payment page, and all of the tests are passing.',
      'Customers say that the search screen is still too slow on older phones.',
      'The main cause is the size of the product images.',
      'We decided to move the release to next Tuesday.',
      'Sarah will compress the product images by Friday.',
      'The support team has already been told about the new date.',
      'That is all for today.',
    ].join(' '),
  },
} satisfies Record<string, SampleClip>

export type SampleClipId = keyof typeof SAMPLE_CLIPS
