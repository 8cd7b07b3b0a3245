import type { Environment } from '@orbquill/keyboard'
import { phoneStore, subscribeToPhoneValue } from '../phone/phoneStore'

const MIN_TABLET_SIZE = 600
/** An iPhone this narrow has a home button, and no system globe key below the keyboard. */
const MAX_HOME_BUTTON_WIDTH = 375

const darkSchemeQuery = matchMedia('(prefers-color-scheme: dark)')

export function getEnvironment(): Environment {
  const { platform, hasFullAccess } = phoneStore.getState()
  const isTablet = Math.min(innerWidth, innerHeight) >= MIN_TABLET_SIZE
  return {
    width: innerWidth,
    isLandscape: innerWidth > innerHeight,
    isTablet,
    colorScheme: darkSchemeQuery.matches ? 'dark' : 'light',
    needsGlobeKey:
      platform === 'ios' && (isTablet || innerWidth <= MAX_HOME_BUTTON_WIDTH),
    hasFullAccess: platform === 'android' || hasFullAccess,
    isReducedMotionEnabled: matchMedia('(prefers-reduced-motion: reduce)')
      .matches,
    isScreenReaderEnabled: false,
  }
}

/** Calls `listener` at every change until `signal` aborts. */
export function observeEnvironment(
  listener: () => void,
  signal: AbortSignal
): void {
  addEventListener('resize', listener, { signal })
  darkSchemeQuery.addEventListener('change', listener, { signal })
  const unsubscribe = subscribeToPhoneValue(
    (phone) => phone.hasFullAccess,
    listener
  )
  signal.addEventListener('abort', unsubscribe)
}
