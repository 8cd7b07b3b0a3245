import clsx from 'clsx'
import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import { phoneStore } from '../phone/phoneStore'

// The area between the status bar and the home indicator.
const SCREEN_HEIGHTS: Record<number, number> = { 320: 568, 390: 763, 430: 839 }

export function PhoneFrames(): ReactElement {
  const phone = useStore(phoneStore)
  const size = {
    width: phone.screenWidth,
    height: SCREEN_HEIGHTS[phone.screenWidth],
  }
  // A phone restarts its apps when one of these changes.
  const configurationKey = [
    phone.platform,
    phone.languageTag,
    phone.hasLargeText,
  ].join()
  return (
    <>
      <div
        className={clsx(
          'phone',
          phone.foregroundApp === 'orbquill' && 'foreground'
        )}
        style={size}
      >
        {phone.isAppRunning ? (
          <iframe key={configurationKey} title="Orbquill" src="/app.html" />
        ) : (
          <button
            onClick={() =>
              phoneStore.setState({
                isAppRunning: true,
                foregroundApp: 'orbquill',
              })
            }
          >
            Open Orbquill
          </button>
        )}
      </div>
      <div
        className={clsx(
          'phone notes',
          phone.foregroundApp === 'notes' && 'foreground'
        )}
        style={size}
      >
        <iframe key={configurationKey} title="Notes" src="/notes/index.html" />
      </div>
    </>
  )
}
