import type { EngineContext } from '../../engine/types'
import { de } from './de'
import { en } from './en'
import type { VoiceLabels } from './en'
import { es } from './es'
import { fr } from './fr'

const VOICE_LABELS = { en, fr, de, es }

export function getVoiceLabels(context: EngineContext): VoiceLabels {
  return VOICE_LABELS[context.interfaceLanguage]
}
