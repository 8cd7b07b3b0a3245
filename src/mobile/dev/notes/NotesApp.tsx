import { Suspense, useState } from 'react'
import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import { phoneStore } from '../phone/phoneStore'
import { SelectionMenu } from '../selection/SelectionMenu'
import { NOTE_FIELDS } from './noteFields'
import { NotesKeyboard } from './NotesKeyboard'

const FIELD_NAMES = Object.keys(NOTE_FIELDS)

/** Another app on the simulated phone, in which the keyboard types. */
export function NotesApp(): ReactElement {
  const { foregroundApp, isKeyboardEnabled } = useStore(phoneStore)
  const [fieldName, setFieldName] = useState(FIELD_NAMES[0])
  const [textArea, setTextArea] = useState<HTMLTextAreaElement | null>(null)
  const [isEditing, setIsEditing] = useState(true)
  const needsKeyboard = isEditing && foregroundApp === 'notes'

  return (
    <>
      <header>
        <select
          aria-label="Field"
          value={fieldName}
          onChange={({ target }) => setFieldName(target.value)}
        >
          {FIELD_NAMES.map((name) => (
            <option key={name}>{name}</option>
          ))}
        </select>
        <h1>Notes</h1>
        {needsKeyboard && (
          <button onClick={() => setIsEditing(false)}>Hide keyboard</button>
        )}
      </header>
      {FIELD_NAMES.map((name) => (
        <textarea
          key={name}
          name={name}
          ref={name === fieldName ? setTextArea : undefined}
          hidden={name !== fieldName}
          aria-label={name}
          placeholder="Tap here to type"
          inputMode="none"
          spellCheck={false}
          onClick={() => setIsEditing(true)}
        />
      ))}
      {textArea && <SelectionMenu textArea={textArea} />}
      {needsKeyboard && !isKeyboardEnabled && (
        <p>Enable the keyboard in Orbquill to type here.</p>
      )}
      {needsKeyboard && isKeyboardEnabled && textArea && (
        <Suspense>
          <NotesKeyboard textArea={textArea} />
        </Suspense>
      )}
    </>
  )
}
