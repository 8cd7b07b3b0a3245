import type { Component, EngineContext } from '../engine/types'
import { resetLearnedWords } from '../typing/learnedWords'
import { CONFIRM_BUTTON_ID } from '../view/renderConfirmation'
import { listLanguageControls, listOptionTiles } from './listOptionControls'
import {
  DONE_BUTTON_ID,
  renderOptionsPanel,
  RESET_BUTTON_ID,
} from './renderOptionsPanel'
import type { ResetStep } from './renderOptionsPanel'

export function createOptionsPanel(
  context: EngineContext
): Component & { reset(): void } {
  const { state, labels, emitEffect } = context
  let resetStep: ResetStep = 'idle'

  return {
    render: () => [renderOptionsPanel(context, resetStep)],
    reset() {
      resetStep = 'idle'
    },
    activate(elementId) {
      resetStep = 'idle'
      if (elementId === DONE_BUTTON_ID) {
        state.mode = 'keys'
      } else if (elementId === RESET_BUTTON_ID) {
        resetStep = 'confirming'
        emitEffect({ type: 'announce', text: labels.options.resetQuestion })
      } else if (elementId === CONFIRM_BUTTON_ID) {
        resetStep = 'done'
        resetLearnedWords(context)
        emitEffect({ type: 'announce', text: labels.options.resetDone })
      } else {
        const controls = [
          ...listLanguageControls(context),
          ...listOptionTiles(context),
        ]
        controls.find(({ id }) => id === elementId)?.toggle()
      }
    },
  }
}
