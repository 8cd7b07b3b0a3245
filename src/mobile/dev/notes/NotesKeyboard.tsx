import { use, useLayoutEffect } from 'react'
import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import { KeyboardView } from '@/features/keyboardHost/components/KeyboardView'
import { createField } from '../../../keyboard/test/factories'
import { createPreviewKeyboard } from './createPreviewKeyboard'
import type { PreviewKeyboard } from './createPreviewKeyboard'
import { fetchKeyboardResources } from './fetchKeyboardResources'
import { NOTE_FIELDS } from './noteFields'

let keyboardPromise: Promise<PreviewKeyboard> | undefined

/** As on a phone, the keyboard starts when it is first needed and then outlives its fields. */
function loadKeyboard(): Promise<PreviewKeyboard> {
  keyboardPromise ??= fetchKeyboardResources().then(createPreviewKeyboard)
  return keyboardPromise
}

interface NotesKeyboardProps {
  /** Its `name` is a key of `NOTE_FIELDS`. */
  textArea: HTMLTextAreaElement
}

export function NotesKeyboard({ textArea }: NotesKeyboardProps): ReactElement {
  const keyboard = use(loadKeyboard())
  const { view } = useStore(keyboard.viewStore)

  useLayoutEffect(() => {
    textArea.focus()
    return keyboard.showKeyboard(
      textArea,
      createField({ id: textArea.name, ...NOTE_FIELDS[textArea.name] })
    )
  }, [keyboard, textArea])

  return (
    // A mouse press would otherwise take the focus, and the caret, from the text area.
    <div className="keyboard" onMouseDown={(event) => event.preventDefault()}>
      {view && <KeyboardView view={view} onEvent={keyboard.sendEvent} />}
    </div>
  )
}
