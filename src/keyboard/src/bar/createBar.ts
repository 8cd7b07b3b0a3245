import type { Appearance } from '@orbquill/contracts/appearance'
import { drawOrb } from '@orbquill/orb'
import type { Component, EngineContext, VoiceController } from '../engine/types'
import type { Frame, ViewElement, ViewLayer } from '../protocol'
import type { TypingController } from '../typing/createTypingController'
import { isSecretField } from '../typing/fieldRules'
import { removeLearnedWord } from '../typing/learnedWords'
import type { Suggestions } from '../typing/types'
import { insetFrame, splitColumns } from '../utils/geometry'
import { memoizeLast } from '../utils/memoizeLast'
import { renderIconButton } from '../view/elements'
import {
  CANCEL_BUTTON_ID,
  CONFIRM_BUTTON_ID,
  renderConfirmation,
} from '../view/renderConfirmation'
import { getSuggestionId, renderSuggestions } from './renderSuggestions'

const ORB_ID = 'orb'
const OPTIONS_BUTTON_ID = 'open-options'
const ORB_WIDTH = 52
const OPTIONS_BUTTON_WIDTH = 44

/** The row above the keys: the options button, the suggestions and the orb. */
export function createBar(
  context: EngineContext,
  typing: TypingController,
  voice: VoiceController
): Component {
  const { state, labels, preferences } = context
  /** The confirmation is shown only while `suggestions` is the current object. */
  let pendingRemoval: { word: string; suggestions: Suggestions } | null = null

  const splitBar = memoizeLast((frame: Frame) =>
    splitColumns(insetFrame(frame, 2, 0), ['fill', ORB_WIDTH])
  )

  const renderOrbLayer = memoizeLast(
    (frame: Frame, { style, colorHex }: Appearance): ViewLayer => {
      const orb: ViewElement = {
        id: ORB_ID,
        frame,
        cornerRadius: frame.height / 2,
        drawing: drawOrb({ style, colorHex, level: 0, timeMs: 0 }),
        accessibility: { label: labels.dictate, role: 'button' },
      }
      return { id: 'orb', frame, elements: [orb] }
    }
  )

  function renderContent(
    frame: Frame,
    suggestions: Suggestions
  ): ViewElement[] {
    if (pendingRemoval?.suggestions === suggestions) {
      return renderConfirmation(
        context,
        frame,
        labels.forgetWord(pendingRemoval.word)
      )
    }
    // Corrections and completions are long, so they also take the button's space.
    if (suggestions.word?.text)
      return renderSuggestions(context, frame, suggestions.items)
    const [buttonFrame, suggestionsFrame] = splitColumns(frame, [
      OPTIONS_BUTTON_WIDTH,
      'fill',
    ])
    return [
      ...renderIconButton(OPTIONS_BUTTON_ID, buttonFrame, {
        name: 'settings-2',
        label: labels.options.title,
        color: context.getTheme().textSecondary,
        size: 20,
      }),
      ...renderSuggestions(context, suggestionsFrame, suggestions.items),
    ]
  }

  const renderContentLayer = memoizeLast<
    [Frame, Suggestions, ...dependencies: unknown[]],
    ViewLayer
  >((frame, suggestions) => ({
    id: 'bar',
    frame,
    elements: renderContent(frame, suggestions),
  }))

  function activateSuggestion(word: string, isLongPress: boolean): void {
    if (!isLongPress) return typing.pickSuggestion(word)
    pendingRemoval = { word, suggestions: typing.getSuggestions() }
    context.emitEffect({ type: 'announce', text: labels.forgetWord(word) })
  }

  function answerRemoval(isConfirmed: boolean): void {
    if (isConfirmed && pendingRemoval)
      removeLearnedWord(context, pendingRemoval.word)
    pendingRemoval = null
  }

  return {
    render() {
      const [frame, orbFrame] = splitBar(context.getMetrics().barFrame)
      const voiceElements = voice.renderBar(frame)
      const contentLayer = voiceElements
        ? { id: 'bar', frame, elements: voiceElements }
        : renderContentLayer(
            frame,
            typing.getSuggestions(),
            context.getTheme(),
            pendingRemoval
          )
      if (isSecretField(state.field)) return [contentLayer]
      return [
        contentLayer,
        renderOrbLayer(orbFrame, preferences.get().appearance),
      ]
    },
    activate(elementId, isLongPress) {
      const suggestion = typing
        .getSuggestions()
        .items.find((_, rank) => getSuggestionId(rank) === elementId)
      if (suggestion) activateSuggestion(suggestion.word, isLongPress)
      else if (elementId === OPTIONS_BUTTON_ID) state.mode = 'options'
      else if (elementId === CONFIRM_BUTTON_ID) answerRemoval(true)
      else if (elementId === CANCEL_BUTTON_ID) answerRemoval(false)
      else voice.activate(elementId)
    },
  }
}
