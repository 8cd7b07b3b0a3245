import type { Device } from '@/services/Device'

interface StoreLinks {
  subscriptionsUrl: string
  termsUrl: string
}

export const STORE_LINKS: Record<Device['platform'], StoreLinks> = {
  ios: {
    subscriptionsUrl: 'https://apps.apple.com/account/subscriptions',
    termsUrl:
      'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
  },
  android: {
    subscriptionsUrl: 'https://play.google.com/store/account/subscriptions',
    termsUrl: 'https://play.google.com/about/play-terms/',
  },
}
