import { getLastGrapheme } from '../src/editor/textBoundaries'
import type { Edit, EditorText } from '../src/protocol'

const MAX_REPORTED_LENGTH = 256

export interface EditorContent {
  textBefore: string
  selectedText: string
  textAfter: string
}

/** A text field. Assign to its content to change the text or the cursor from outside. */
export interface FakeEditor extends EditorContent {
  getText(): string
  getReport(): EditorText
  /** Returns false when a `replaceSuffix` edit did not find its suffix. */
  applyEdit(edit: Edit): boolean
}

export function createFakeEditor(
  content: Partial<EditorContent> = {}
): FakeEditor {
  function replaceBeforeCursor(length: number, text: string): void {
    editor.textBefore =
      editor.textBefore.slice(
        0,
        Math.max(0, editor.textBefore.length - length)
      ) + text
    editor.selectedText = ''
  }

  function moveCursor(offset: number): void {
    const text = editor.getText()
    const cursorIndex = Math.max(0, editor.textBefore.length + offset)
    editor.textBefore = text.slice(0, cursorIndex)
    editor.selectedText = ''
    editor.textAfter = text.slice(cursorIndex)
  }

  function applyEdit(edit: Edit): boolean {
    const hasSelection = editor.selectedText !== ''
    switch (edit.type) {
      case 'insert':
        replaceBeforeCursor(0, edit.text)
        return true
      case 'replaceSuffix': {
        const isVerified =
          !hasSelection && editor.textBefore.endsWith(edit.suffix)
        if (isVerified) replaceBeforeCursor(edit.suffix.length, edit.text)
        else replaceBeforeCursor(0, edit.fallbackText)
        return isVerified
      }
      case 'deleteBackward': {
        const length =
          edit.codeUnitCount ?? getLastGrapheme(editor.textBefore).length
        replaceBeforeCursor(hasSelection ? 0 : length, '')
        return true
      }
      case 'moveCursor':
        moveCursor(edit.offset)
        return true
      case 'performReturn':
        replaceBeforeCursor(0, '\n')
        return true
    }
  }

  const editor: FakeEditor = {
    textBefore: content.textBefore ?? '',
    selectedText: content.selectedText ?? '',
    textAfter: content.textAfter ?? '',
    applyEdit,
    getText: () => editor.textBefore + editor.selectedText + editor.textAfter,
    getReport: () => ({
      textBefore: editor.textBefore.slice(-MAX_REPORTED_LENGTH),
      textAfter: editor.textAfter.slice(0, MAX_REPORTED_LENGTH),
      selectedText: editor.selectedText,
    }),
  }
  return editor
}
