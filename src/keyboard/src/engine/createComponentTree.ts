import { createBar } from '../bar/createBar'
import { createEmojiPanel } from '../emoji/createEmojiPanel'
import { createEmojiPicker } from '../emoji/createEmojiPicker'
import { createEmojiSearch } from '../emoji/createEmojiSearch'
import { createKeys } from '../keys/createKeys'
import { createOneHandedControls } from '../options/createOneHandedControls'
import { createOptionsPanel } from '../options/createOptionsPanel'
import { createChoicePopup } from '../touch/createChoicePopup'
import type { TypingController } from '../typing/createTypingController'
import type { Component, EngineContext, Mode, VoiceController } from './types'

export interface ComponentTree {
  /** The components on screen, bottom first. */
  getComponents(): Component[]
  /** Performs a screen reader's activation. Ignores an element that is no longer shown. */
  activate(elementId: string, isLongPress: boolean): void
  /** Passes the current languages and key positions to the predictor. */
  configurePredictor(): void
  /** Returns to the first page of keys. */
  reset(): void
}

function hasElement(component: Component, elementId: string): boolean {
  return component
    .render()
    .some((layer) => layer.elements.some(({ id }) => id === elementId))
}

export function createComponentTree(
  context: EngineContext,
  typing: TypingController,
  voice: VoiceController
): ComponentTree {
  const { state } = context
  const popup = createChoicePopup(context)
  const emojiPicker = createEmojiPicker(context, popup)
  const emojiSearch = createEmojiSearch(context, emojiPicker)
  const emojiPanel = createEmojiPanel(context, {
    picker: emojiPicker,
    typing,
    openSearch: emojiSearch.open,
  })
  const oneHandedControls = createOneHandedControls(context)
  const keys = createKeys(context, {
    typing,
    popup,
    openEmojiPanel: emojiPanel.open,
    getTarget: () => (state.mode === 'emojiSearch' ? emojiSearch : typing),
  })
  const optionsPanel = createOptionsPanel(context)
  const componentsByMode: Record<Mode, Component[]> = {
    keys: [createBar(context, typing, voice), keys, oneHandedControls, popup],
    emoji: [emojiPanel, popup],
    emojiSearch: [emojiSearch, keys, oneHandedControls, popup],
    options: [optionsPanel],
  }

  function getComponents(): Component[] {
    const voiceLayers = voice.renderPanel(context.getMetrics().frame)
    if (voiceLayers === null) return componentsByMode[state.mode]
    return [{ render: () => voiceLayers, activate: (id) => voice.activate(id) }]
  }

  return {
    getComponents,
    configurePredictor: keys.configurePredictor,
    activate(elementId, isLongPress) {
      const owner = getComponents().find((component) =>
        hasElement(component, elementId)
      )
      if (owner !== popup) popup.close()
      owner?.activate(elementId, isLongPress)
    },
    reset() {
      state.mode = 'keys'
      popup.close()
      keys.reset()
      optionsPanel.reset()
    },
  }
}
