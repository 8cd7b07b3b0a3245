import { CommonActions } from '@react-navigation/native'
import { useEffect, useEffectEvent, useRef } from 'react'
import { useTurnOnKeyboardMode } from '@/features/keyboardMode/hooks/useTurnOnKeyboardMode'
import { watchControlAction } from '@/features/keyboardMode/watchControlAction'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { AppNavigation } from '@/navigation/useAppNavigation'
import { useRuntime } from '@/runtime/RuntimeContext'
import { resolveLink } from './resolveLink'
import type { LinkTarget } from './resolveLink'
import { deleteExpiredSharedText } from './sharedText'

function isWidgetPaywallOpen(navigation: AppNavigation): boolean {
  const params = navigation.getState().routes.at(-1)?.params ?? {}
  return 'feature' in params && params.feature === 'widgets'
}

/** Follows `orbquill://` links and the control. It belongs inside the NavigationContainer. */
export function LinkHandler(): null {
  const { services, accessStore, widgetPublisher } = useRuntime()
  const navigation = useAppNavigation()
  const turnOnKeyboardMode = useTurnOnKeyboardMode()
  const unlockedTargetRef = useRef<LinkTarget>(undefined)

  const openTarget = useEffectEvent((target: LinkTarget) => {
    unlockedTargetRef.current = target.unlockedTarget
    navigation.dispatch(
      CommonActions.navigate(target.routeName, target.params, { pop: true })
    )
    if (target.shouldTurnOnKeyboardMode) turnOnKeyboardMode()
  })

  useEffect(() => {
    const { links, sharedContainer, errorReporter } = services
    const { reportError } = errorReporter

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

  useEffect(
    () =>
      accessStore.subscribe(({ isEntitled }) => {
        const target = unlockedTargetRef.current
        if (!isEntitled || !target || !isWidgetPaywallOpen(navigation)) return
        navigation.goBack()
        openTarget(target)
      }),
    [accessStore, navigation]
  )

  return null
}
