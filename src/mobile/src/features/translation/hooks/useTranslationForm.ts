import type { LanguagePair } from '@orbquill/contracts/languagePacks'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import { useStore } from 'zustand'
import type { Toast } from '@/components/createToasts'
import { useRuntime } from '@/runtime/RuntimeContext'
import { createId } from '@/utils/createId'
import { chooseDirection } from '../chooseDirection'
import { MAX_TEXT_LENGTH } from '../translateAlongRoute'
import { findRoute, isSamePair, reversePair } from '../languagePairs'
import { useTranslationRun } from './useTranslationRun'
import type { TranslationRequest, TranslationRun } from './useTranslationRun'

export interface TranslationForm {
  text: string
  pair: LanguagePair
  run: TranslationRun
  hasPacks: boolean
  canSubmit: boolean
  /** A submitted text that lacks its packs is translated as soon as they are installed. */
  isSubmitted: boolean
  editText(text: string): void
  clearText(): void
  /** Translates text that was pasted, dictated or sent from elsewhere, in the direction that suits it. */
  receiveText(text: string): void
  changePair(pair: LanguagePair): void
  /** A finished translation becomes the text to translate. */
  swapLanguages(): void
  submitText(): void
  cancelRun(): void
}

function isTranslatable(text: string): boolean {
  return text.length <= MAX_TEXT_LENGTH && text.trim() !== ''
}

export function useTranslationForm(): TranslationForm {
  const { t } = useTranslation(['translation', 'common'])
  const { translation, toasts } = useRuntime()
  const pair = useStore(translation.pairStore)
  const { installedEntries } = useStore(translation.packLibrary.store)
  const [text, setText] = useState('')
  const [request, setRequest] = useState<TranslationRequest | null>(null)
  const [undoToast, setUndoToast] = useState<Toast>()
  const hasPacks = findRoute(installedEntries, pair) !== null
  // Another screen can change the pair, which makes the request obsolete.
  const isSubmitted = request !== null && isSamePair(request.pair, pair)
  const run = useTranslationRun(isSubmitted && hasPacks ? request : null)

  function fillForm(newText: string, newPair: LanguagePair): void {
    // The Undo of an earlier change would overwrite `newText`.
    if (toasts.store.getState().toast === undoToast) toasts.dismissToast()
    setText(newText)
    setRequest(null)
    translation.pairStore.setState(newPair)
  }

  function submitForm(newText: string, newPair: LanguagePair): void {
    fillForm(newText, newPair)
    if (!isTranslatable(newText)) return
    Keyboard.dismiss()
    setRequest({ id: createId(), text: newText, pair: newPair })
  }

  function offerUndo(message: string): void {
    if (text.trim() === '') return
    const onPress = (): void => fillForm(text, pair)
    const toast = { message, action: { label: t('common:undo'), onPress } }
    setUndoToast(toast)
    toasts.showToast(toast)
  }

  function changePair(newPair: LanguagePair): void {
    if (isSubmitted) submitForm(text, newPair)
    else fillForm(text, newPair)
  }

  function replaceText(newText: string, newPair: LanguagePair): void {
    if (newText !== text) offerUndo(t('source.replaced'))
    submitForm(newText, newPair)
  }

  return {
    text,
    pair,
    run,
    hasPacks,
    isSubmitted,
    changePair,
    canSubmit: isTranslatable(text),
    editText: (newText) => fillForm(newText, pair),
    submitText: () => submitForm(text, pair),
    cancelRun: () => setRequest(null),
    receiveText: (newText) =>
      replaceText(newText, chooseDirection(newText, pair)),
    clearText() {
      offerUndo(t('source.cleared'))
      fillForm('', pair)
    },
    swapLanguages() {
      if (run.status === 'done') replaceText(run.text, reversePair(pair))
      else changePair(reversePair(pair))
    },
  }
}
