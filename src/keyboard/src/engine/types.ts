import type { KeyboardLanguage } from '@orbquill/contracts/keyboardSettings'
import type { EditorModel } from '../editor/createEditorModel'
import type { Labels } from '../i18n/en'
import type { Metrics } from '../layout/computeMetrics'
import type { PreferenceStore } from '../options/createPreferenceStore'
import type { Predictor, ResourceReader } from '../prediction/types'
import type {
  Effect,
  Environment,
  Field,
  Frame,
  KeyboardEvent,
  ViewElement,
  ViewLayer,
} from '../protocol'
import type { Point } from '../utils/geometry'
import type { Theme } from '../view/themes'
import type { Timers } from './createTimers'

export type StartEvent = Extract<KeyboardEvent, { type: 'start' }>
export type ShowEvent = Extract<KeyboardEvent, { type: 'show' }>
export type HapticKind = Extract<Effect, { type: 'haptic' }>['kind']
export type SoundKind = Extract<Effect, { type: 'sound' }>['kind']

export type Mode = 'keys' | 'emoji' | 'emojiSearch' | 'options'

export interface EngineState {
  /** The time of the event that is being handled. */
  timeMs: number
  isVisible: boolean
  field: Field
  environment: Environment
  mode: Mode
  /** From the last valid `settings` document. */
  vocabularyPhrases: string[]
  /** Changes when learned words are removed, which invalidates the cached suggestions. */
  learnedWordsRevision: number
}

/** What every part of the engine shares. It lives from one `start` event to the next. */
export interface EngineContext {
  state: EngineState
  startEvent: StartEvent
  /** The language of `labels`: the first system language that the keyboard supports. */
  interfaceLanguage: KeyboardLanguage
  labels: Labels
  editor: EditorModel
  predictor: Predictor
  preferences: PreferenceStore
  timers: Timers
  readResource: ResourceReader
  /** Drops reads and writes of the shared container while `hasFullAccess` is false. */
  emitEffect(effect: Effect): void
  playHaptic(kind: HapticKind): void
  /** The haptic and the sound of a key press, as far as the options enable them. */
  playKeyFeedback(kind: SoundKind): void
  getTheme(): Theme
  getMetrics(): Metrics
}

export interface TouchPoint extends Point {
  timeMs: number
}

/** One finger, from touch down until `end` or `cancel`. */
export interface Gesture {
  /** A modifier stays active while other fingers type. */
  isModifier?: boolean
  move?(point: TouchPoint): void
  /** The finger lifted, or another finger landed. */
  end?(): void
  cancel?(): void
  /** Touch feedback, painted above every component. */
  render(): ViewElement[]
}

/** A region of the keyboard: the bar, the keys, a panel. */
export interface Component {
  render(): ViewLayer[]
  /** Performs the action of one of the component's accessible elements. */
  activate(elementId: string, isLongPress: boolean): void
  /** Null, or no method, treats the touch as a press on the nearest `button` element. */
  startGesture?(point: TouchPoint): Gesture | null
}

/** The engine's whole interface to dictation. */
export interface VoiceController {
  /** Receives every event, after `EngineContext` reflects it. */
  handleEvent(event: KeyboardEvent): void
  /**
   * Observed while the keyboard is visible and has full access. Each document is
   * read when its name joins the list, and again at every `show`.
   */
  getObservedDocuments(): string[]
  /** A tap on the orb (`orb`) or on one of the controller's own `button` elements. */
  activate(elementId: string): void
  /** Replaces the bar's content beside the orb. Null leaves the suggestions. */
  renderBar(frame: Frame): ViewElement[] | null
  /** Replaces the whole keyboard. Null leaves the keys. */
  renderPanel(frame: Frame): ViewLayer[] | null
}
