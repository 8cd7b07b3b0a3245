import { phoneStore } from './phoneStore'

// Each carries a URL to the app's frame.
export const linkChannel = new BroadcastChannel('link')
export const clipChannel = new BroadcastChannel('clip')

export type ClipEnd = 'finished' | 'microphoneClosed'
/** Carries a `ClipEnd` back to the panel. */
export const clipEndChannel = new BroadcastChannel('clipEnd')

export function openAppLink(url: string): void {
  if (phoneStore.getState().isAppRunning) {
    phoneStore.setState({ foregroundApp: 'orbquill' })
    linkChannel.postMessage(url)
  } else {
    phoneStore.setState({
      foregroundApp: 'orbquill',
      isAppRunning: true,
      launchUrl: url,
    })
  }
}
