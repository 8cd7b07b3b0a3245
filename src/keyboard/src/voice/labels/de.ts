import type { VoiceLabels } from './en'

export const de: VoiceLabels = {
  insert: 'Einfügen',
  replace: 'Ersetzen',
  undo: 'Rückgängig',
  dismiss: 'Schließen',
  translate: 'Übersetzen',
  prompt: 'Sprich und tippe dann auf „Fertig“.',
  inserted: 'Text eingefügt',
  statuses: {
    starting: 'Startet…',
    recording: 'Hört zu',
    transcribing: 'Transkribiert…',
    translating: 'Übersetzt…',
  },
  notices: {
    noFullAccess:
      'Erlaube zum Diktieren vollen Zugriff: Einstellungen › Orbquill.',
    translationNeedsFullAccess:
      'Erlaube zum Übersetzen vollen Zugriff: Einstellungen › Orbquill.',
    keyboardModeOff: 'Schalte zum Diktieren in Orbquill den Tastaturmodus ein.',
    appStopped: 'Orbquill wurde beendet. Öffne die App, um fortzufahren.',
    selectionChanged: 'Die Auswahl hat sich geändert. Nichts wurde ersetzt.',
    noSpeech: 'Keine Sprache erkannt. Versuche es noch einmal.',
    noModel: 'Lade zum Diktieren in Orbquill ein Sprachmodell.',
    microphoneDenied:
      'Gib in den Einstellungen das Mikrofon für Orbquill frei.',
    microphoneUnavailable: 'Das Mikrofon ist gerade nicht verfügbar.',
    microphoneBusy: 'Beende zuerst die laufende Aufnahme in Orbquill.',
    interrupted: 'Das Mikrofon wurde gestoppt. Mach in Orbquill weiter.',
    storageFull: 'Der Speicher ist voll. Schaffe Platz, um zu diktieren.',
    modelCorrupt: 'Das Modell ist beschädigt. Lade es in Orbquill erneut.',
    engineFailed:
      'Transkription fehlgeschlagen. Versuche es in Orbquill erneut.',
    privateAudioDiscarded:
      'Fehlgeschlagen. Private Felder speichern kein Audio. Diktiere erneut.',
    notEntitled: 'Zum Übersetzen brauchst du ein Abo in Orbquill.',
    missingPacks: 'Lade zum Übersetzen die Sprachen in Orbquill.',
    tooLong: 'Zu lang für die Tastatur. Teile die Auswahl mit Orbquill.',
    failed: 'Übersetzung fehlgeschlagen. Versuche es noch einmal.',
  },
}
