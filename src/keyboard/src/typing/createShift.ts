import type { EngineContext } from '../engine/types'
import { capitalizeWord, convertToUpperCase } from '../utils/letterCase'
import { memoizeLast } from '../utils/memoizeLast'
import { isProseField } from './fieldRules'
import { needsCapital } from './punctuation'

const DOUBLE_TAP_TIMEOUT_MS = 350

export type ShiftState = 'off' | 'on' | 'locked'

export interface Shift {
  getState(): ShiftState
  /** Capitalizes `text`, or converts all of it under caps lock. */
  apply(text: string): string
  /** Toggles shift for one character. A second tap in quick succession locks it. */
  tap(): void
  setLocked(isLocked: boolean): void
  /** While the key is held, shift outlasts the characters that other fingers type. */
  setHeld(isHeld: boolean): void
}

export function createShift({ editor, state }: EngineContext): Shift {
  const needsCachedCapital = memoizeLast(needsCapital)
  let isLocked = false
  let isHeld = false
  /** Overrides automatic capitals until the text or the cursor changes. */
  let lastTap: { isOn: boolean; revision: number; timeMs: number } | null = null

  function isAutomaticallyOn(): boolean {
    const { isKnown, textBefore } = editor.getSnapshot()
    if (state.mode !== 'keys' || !isProseField(state.field)) return false
    if (!isKnown && textBefore.trim() === '') return false
    return needsCachedCapital(textBefore, state.field.capitalization)
  }

  function getState(): ShiftState {
    if (isLocked) return 'locked'
    const isOn =
      lastTap?.revision === editor.getRevision()
        ? lastTap.isOn
        : isAutomaticallyOn()
    return isOn || isHeld ? 'on' : 'off'
  }

  return {
    getState,
    apply(text) {
      if (getState() === 'off') return text
      const isAllCaps = isLocked || state.field.capitalization === 'characters'
      return isAllCaps ? convertToUpperCase(text) : capitalizeWord(text)
    },
    tap() {
      const revision = editor.getRevision()
      const isDoubleTap =
        lastTap?.revision === revision &&
        state.timeMs - lastTap.timeMs <= DOUBLE_TAP_TIMEOUT_MS
      lastTap = { isOn: getState() === 'off', revision, timeMs: state.timeMs }
      isLocked = isDoubleTap && !isLocked
    },
    setLocked(value) {
      isLocked = value
    },
    setHeld(value) {
      isHeld = value
    },
  }
}
