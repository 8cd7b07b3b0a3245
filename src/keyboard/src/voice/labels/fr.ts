import type { VoiceLabels } from './en'

export const fr: VoiceLabels = {
  insert: 'Insérer',
  replace: 'Remplacer',
  undo: 'Annuler',
  dismiss: 'Fermer',
  translate: 'Traduire',
  prompt: 'Parlez, puis touchez OK.',
  inserted: 'Texte inséré',
  statuses: {
    starting: 'Démarrage…',
    recording: 'Écoute',
    transcribing: 'Transcription…',
    translating: 'Traduction…',
  },
  notices: {
    noFullAccess:
      'Pour dicter, autorisez l’accès complet dans Réglages › Orbquill.',
    translationNeedsFullAccess:
      'Pour traduire, autorisez l’accès complet dans Réglages › Orbquill.',
    keyboardModeOff: 'Activez le mode clavier dans Orbquill pour dicter.',
    appStopped: 'Orbquill s’est arrêté. Ouvrez l’app pour continuer.',
    selectionChanged: 'La sélection a changé. Rien n’a été remplacé.',
    noSpeech: 'Aucune parole entendue. Touchez l’orbe pour réessayer.',
    noModel: 'Téléchargez un modèle dans Orbquill pour dicter.',
    microphoneDenied: 'Autorisez le micro pour Orbquill dans les réglages.',
    microphoneUnavailable: 'Le micro n’est pas disponible pour le moment.',
    microphoneBusy: 'Terminez d’abord l’enregistrement en cours dans Orbquill.',
    interrupted: 'Le micro s’est arrêté. Ouvrez Orbquill pour continuer.',
    storageFull: 'Le stockage est plein. Libérez de l’espace pour dicter.',
    modelCorrupt: 'Le modèle est endommagé. Retéléchargez-le dans Orbquill.',
    engineFailed: 'La transcription a échoué. Réessayez dans Orbquill.',
    privateAudioDiscarded:
      'Échec. Un champ privé ne conserve pas l’audio. Dictez à nouveau.',
    notEntitled: 'La traduction demande un abonnement dans Orbquill.',
    missingPacks: 'Téléchargez les langues dans Orbquill pour traduire.',
    tooLong: 'Trop long pour le clavier. Partagez la sélection avec Orbquill.',
    failed: 'La traduction a échoué. Réessayez.',
  },
}
