import type { VoiceLabels } from './en'

export const es: VoiceLabels = {
  insert: 'Insertar',
  replace: 'Sustituir',
  undo: 'Deshacer',
  dismiss: 'Cerrar',
  translate: 'Traducir',
  prompt: 'Habla y luego toca Listo.',
  inserted: 'Texto insertado',
  statuses: {
    starting: 'Iniciando…',
    recording: 'Grabando',
    transcribing: 'Transcribiendo…',
    translating: 'Traduciendo…',
  },
  notices: {
    noFullAccess: 'Para dictar, permite el acceso total en Ajustes › Orbquill.',
    translationNeedsFullAccess:
      'Para traducir, permite el acceso total en Ajustes › Orbquill.',
    keyboardModeOff: 'Activa el modo Teclado en Orbquill para dictar.',
    appStopped: 'Orbquill se ha detenido. Abre la app para continuar.',
    selectionChanged: 'La selección ha cambiado. No se ha sustituido nada.',
    noSpeech: 'No se ha oído ninguna voz. Toca el orbe para repetir.',
    noModel: 'Descarga un modelo de voz en Orbquill para dictar.',
    microphoneDenied: 'Permite que Orbquill use el micrófono en Ajustes.',
    microphoneUnavailable: 'El micrófono no está disponible ahora.',
    microphoneBusy: 'Termina primero la grabación en curso en Orbquill.',
    interrupted: 'El micrófono se ha detenido. Abre Orbquill para continuar.',
    storageFull: 'El almacenamiento está lleno. Libera espacio para dictar.',
    modelCorrupt: 'El modelo está dañado. Vuelve a descargarlo en Orbquill.',
    engineFailed: 'No se ha podido transcribir. Reinténtalo en Orbquill.',
    privateAudioDiscarded:
      'Ha fallado. Un campo privado no guarda audio. Vuelve a dictar.',
    notEntitled: 'La traducción requiere una suscripción en Orbquill.',
    missingPacks: 'Descarga los idiomas en Orbquill para traducir.',
    tooLong: 'Demasiado texto para el teclado. Compártelo con Orbquill.',
    failed: 'No se ha podido traducir. Inténtalo de nuevo.',
  },
}
