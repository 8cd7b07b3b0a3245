import type { Links } from '@/services/Links'
import { linkChannel } from '../phone/phoneEvents'
import { phoneStore } from '../phone/phoneStore'
import { showSystemDialog } from '../phone/showSystemDialog'

export const previewLinks: Links = {
  getInitialUrl: async () => phoneStore.getState().launchUrl,
  subscribe(listener) {
    const handleMessage = ({ data }: MessageEvent<string>): void =>
      listener(data)
    linkChannel.addEventListener('message', handleMessage)
    return () => linkChannel.removeEventListener('message', handleMessage)
  },
  async openUrl(url) {
    await showSystemDialog({
      title: 'Open link',
      message: url,
      buttonLabels: ['Close'],
    })
  },
}
