import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import { phoneStore } from '../phone/phoneStore'
import { selectionChannel } from './selectionChannel'

function sendSelection(textArea: HTMLTextAreaElement): void {
  const { value, selectionStart, selectionEnd } = textArea
  if (selectionStart === selectionEnd) return
  selectionChannel.onmessage = ({ data }: MessageEvent<string | null>) => {
    if (data !== null)
      textArea.setRangeText(data, selectionStart, selectionEnd, 'end')
    phoneStore.setState({ foregroundApp: 'notes' })
  }
  phoneStore.setState({ foregroundApp: 'orbquill' })
  selectionChannel.postMessage(value.slice(selectionStart, selectionEnd))
}

/** Stands in for Orbquill's item in Android's text selection menu. */
export function SelectionMenu({
  textArea,
}: {
  textArea: HTMLTextAreaElement
}): ReactElement | null {
  const { platform, isAppRunning } = useStore(phoneStore)
  if (platform !== 'android' || !isAppRunning) return null
  return (
    <button style={{ padding: 12 }} onClick={() => sendSelection(textArea)}>
      Translate selection with Orbquill
    </button>
  )
}
