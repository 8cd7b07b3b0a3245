import type { Unsubscribe } from '@/utils/createEmitter'

export interface Network {
  isOnline(): boolean
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe
}
