export const en = {
  insert: 'Insert',
  replace: 'Replace',
  undo: 'Undo',
  dismiss: 'Dismiss',
  translate: 'Translate',
  prompt: 'Speak, then tap Done.',
  inserted: 'Text inserted',
  statuses: {
    starting: 'Starting…',
    recording: 'Listening',
    transcribing: 'Transcribing…',
    translating: 'Translating…',
  },
  /** Each must fit two lines of the bar on a narrow phone: about 70 characters. */
  notices: {
    noFullAccess:
      'Voice needs the app link. Allow Full Access in Settings › Orbquill.',
    translationNeedsFullAccess:
      'To translate, allow Full Access in Settings › Orbquill.',
    keyboardModeOff: 'Turn on Keyboard Mode in Orbquill to dictate.',
    appStopped: 'Orbquill stopped. Open it to continue.',
    selectionChanged: 'The selection changed, so nothing was replaced.',
    noSpeech: 'No speech was heard. Tap the orb to try again.',
    noModel: 'Download a speech model in Orbquill to dictate.',
    microphoneDenied: 'Allow Orbquill to use the microphone in Settings.',
    microphoneUnavailable: 'The microphone is not available right now.',
    microphoneBusy: 'Orbquill is already recording. Finish that first.',
    interrupted: 'The microphone stopped. Open Orbquill to continue.',
    storageFull: 'Your phone is out of storage. Free some to dictate.',
    modelCorrupt: 'The speech model is damaged. Download it again in Orbquill.',
    engineFailed: 'That could not be transcribed. Try again in Orbquill.',
    privateAudioDiscarded:
      'That dictation failed. Private fields keep no audio, so say it again.',
    notEntitled: 'Translation needs a subscription in Orbquill.',
    missingPacks: 'Download the languages in Orbquill to translate.',
    tooLong: 'Too long for the keyboard. Share the selection to Orbquill.',
    failed: 'That could not be translated. Try again.',
  },
}

export type VoiceLabels = typeof en
export type NoticeCode = keyof VoiceLabels['notices']
export type RequestStatus = keyof VoiceLabels['statuses']
