import { useEffect, useState } from 'react'
import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import { clipChannel, clipEndChannel } from '../phone/phoneEvents'
import type { ClipEnd } from '../phone/phoneEvents'
import { phoneStore } from '../phone/phoneStore'

const CLIP_URLS = import.meta.glob<string>('./*.wav', {
  base: '../../../../dev/speech/samples',
  query: '?url',
  import: 'default',
  eager: true,
})

const STATUS_TEXTS = {
  idle: 'Start a dictation, then play a clip.',
  playing: 'Playing into the microphone…',
  finished: 'The clip has ended.',
  microphoneClosed: 'The microphone is closed.',
}

export function ClipButtons(): ReactElement {
  const [status, setStatus] = useState<keyof typeof STATUS_TEXTS>('idle')
  const isAppRunning = useStore(phoneStore, (phone) => phone.isAppRunning)
  if (status === 'playing' && !isAppRunning) setStatus('microphoneClosed')

  useEffect(() => {
    clipEndChannel.onmessage = ({ data }: MessageEvent<ClipEnd>) =>
      setStatus(data)
  }, [])

  function playClip(url: string): void {
    setStatus('playing')
    clipChannel.postMessage(url)
  }

  return (
    <>
      <p role="status">{STATUS_TEXTS[status]}</p>
      {Object.entries(CLIP_URLS).map(([path, url]) => (
        <button key={path} onClick={() => playClip(url)}>
          Play {path.split('/').at(-1)}
        </button>
      ))}
    </>
  )
}
