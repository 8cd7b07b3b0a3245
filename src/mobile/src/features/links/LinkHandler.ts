import { CommonActions } from '@react-navigation/native'
import { useEffect, useEffectEvent } from 'react'
import { useTurnOnKeyboardMode } from '@/features/keyboardMode/hooks/useTurnOnKeyboardMode'
import { watchControlAction } from '@/features/keyboardMode/watchControlAction'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useRuntime } from '@/runtime/RuntimeContext'
import { resolveLink } from './resolveLink'
import type { LinkTarget } from './resolveLink'
import { deleteExpiredSharedText } from './sharedText'

/** Follows `orbquill://` links and the control. It belongs inside the NavigationContainer. */
export function LinkHandler(): null {
  const { services, accessStore, widgetPublisher } = useRuntime()
  const navigation = useAppNavigation()
  const turnOnKeyboardMode = useTurnOnKeyboardMode()

  const openTarget = useEffectEvent((target: LinkTarget) => {
    navigation.dispatch(
      CommonActions.navigate(target.routeName, target.params, { pop: true })
    )
    if (target.shouldTurnOnKeyboardMode) turnOnKeyboardMode()
  })

  useEffect(() => {
    const { links, sharedContainer, errorReporter } = services
    const reportError = (error: unknown): void =>
      errorReporter.reportError(error)

    async function openLink(url: string | null): Promise<void> {
      const target =
        url &&
        (await resolveLink(
          { sharedContainer, accessStore, widgetPublisher },
          url
        ))
      if (target) openTarget(target)
    }

    deleteExpiredSharedText(sharedContainer).catch(reportError)
    links.getInitialUrl().then(openLink).catch(reportError)
    return links.subscribe((url) => void openLink(url).catch(reportError))
  }, [services, accessStore, widgetPublisher])

  useEffect(
    () =>
      watchControlAction(services, 'turnOn', () =>
        openTarget({
          routeName: 'KeyboardModeReady',
          shouldTurnOnKeyboardMode: true,
        })
      ),
    [services]
  )

  return null
}
