import { phoneStore } from './phoneStore'

// Each carries a URL to the app's frame.
export const linkChannel = new BroadcastChannel('link')
export const clipChannel = new BroadcastChannel('clip')

export type ClipStatus = 'queued' | 'playing' | 'finished' | 'stopped'
/** Carries a `ClipStatus` back to the panel. */
export const clipStatusChannel = new BroadcastChannel('clipStatus')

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
