import { useEffect, useState } from 'react'
import type { ReactElement } from 'react'
import type { AppLoader } from '@/runtime/createAppLoader'
import { App } from '../../App'
import { TextSelectionApp } from '../../TextSelectionApp'
import { selectionChannel } from './selectionChannel'

/** Shows the app, or Android's second activity while it holds a selection. */
export function ActivitySwitch({
  loader,
}: {
  loader: AppLoader
}): ReactElement {
  const [text, setText] = useState<string | null>(null)
  useEffect(() => {
    selectionChannel.onmessage = ({ data }) => setText(data)
  }, [])

  function finishSelection(replacement: string | null): void {
    selectionChannel.postMessage(replacement)
    setText(null)
  }

  if (text === null) return <App loader={loader} />
  return (
    <TextSelectionApp
      isEditable
      loader={loader}
      text={text}
      onFinish={finishSelection}
    />
  )
}
