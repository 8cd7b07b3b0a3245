import type { Edit, EditorText } from '@orbquill/keyboard'
import { createFakeEditor } from '../../../keyboard/test/createFakeEditor'
import type { FakeEditor } from '../../../keyboard/test/createFakeEditor'

function readTextArea({
  value,
  selectionStart,
  selectionEnd,
}: HTMLTextAreaElement): FakeEditor {
  return createFakeEditor({
    textBefore: value.slice(0, selectionStart),
    selectedText: value.slice(selectionStart, selectionEnd),
    textAfter: value.slice(selectionEnd),
  })
}

export function getEditorText(textArea: HTMLTextAreaElement): EditorText {
  return readTextArea(textArea).getReport()
}

export function applyEdits(textArea: HTMLTextAreaElement, edits: Edit[]): void {
  const editor = readTextArea(textArea)
  edits.forEach(editor.applyEdit)
  textArea.value = editor.getText()
  textArea.setSelectionRange(editor.textBefore.length, editor.textBefore.length)
  if (editor.textAfter === '') textArea.scrollTop = textArea.scrollHeight
}
