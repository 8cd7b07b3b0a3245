import type { Tone } from '@/components/colors'
import type { IconName } from '@/components/Icon'
import type { JobProgress } from '../processing/types'

export const PHASE_STYLES: Record<
  JobProgress['phase'],
  { icon: IconName; tone: Tone }
> = {
  queued: { icon: 'clock', tone: 'primary' },
  transcribing: { icon: 'audio-lines', tone: 'primary' },
  summarizing: { icon: 'list-checks', tone: 'primary' },
  paused: { icon: 'pause', tone: 'warning' },
  failed: { icon: 'triangle-alert', tone: 'danger' },
}
