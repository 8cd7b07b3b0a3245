import { useEffect, useState } from 'react'
import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import { clipChannel, clipStatusChannel } from '../phone/phoneEvents'
import type { ClipStatus } from '../phone/phoneEvents'
import { phoneStore } from '../phone/phoneStore'

const CLIP_URLS = import.meta.glob<string>('./*.wav', {
  base: '../../../../dev/speech/samples',
  query: '?url',
  import: 'default',
  eager: true,
})

const STATUS_TEXTS = {
  idle: 'Start a dictation, then play a clip.',
  loading: 'Loading the clip…',
  queued: 'It plays when a dictation starts.',
  playing: 'Playing into the microphone…',
  finished: 'The clip has ended.',
  stopped: 'The clip was cut short.',
}

export function ClipButtons(): ReactElement {
  const [status, setStatus] = useState<keyof typeof STATUS_TEXTS>('idle')
  const isAppRunning = useStore(phoneStore, (phone) => phone.isAppRunning)
  if (status !== 'idle' && !isAppRunning) setStatus('idle')

  useEffect(() => {
    clipStatusChannel.onmessage = ({ data }: MessageEvent<ClipStatus>) =>
      setStatus(data)
  }, [])

  function playClip(url: string): void {
    setStatus('loading')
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
